import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { LineIcon } from './LineIcon';

export interface TimelineStep {
  title: string;
  detail?: string;
  isDone: boolean;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { timeline } = useStrings(commonStrings);
  return (
    <View role="list">
      {steps.map(({ title, detail, isDone }, index) => {
        const isLast = index === steps.length - 1;
        const label = [title, isDone ? timeline.done : timeline.pending, detail];
        return (
          <View
            key={title}
            accessible
            role="listitem"
            aria-label={label.filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={styles.markerColumn}>
              <LineIcon
                variant="bodyStrong"
                name={isDone ? 'check-circle' : 'radio-button-unchecked'}
                color={isDone ? tones.green.foreground : colors.inputBorder}
                size={26}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <AppText variant="bodyStrong">{title}</AppText>
              {detail ? (
                <AppText variant="detail" color="textMuted">
                  {detail}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
}));
