import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from './AppText';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.accent} />
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  accent: { width: 4, height: 18, borderRadius: 2, backgroundColor: colors.primary },
  title: { flexShrink: 1 },
}));
