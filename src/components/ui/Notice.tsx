import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { type IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  tone?: ToneName;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, tone = 'blue', title, text, action }: NoticeProps): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <LineIcon variant="detail" name={icon} color={foreground} size={22} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="detailStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail" tone={tone}>
          {text}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            hitSlop={spacing.sm}
            style={[styles.action, { borderColor: foreground }]}
          >
            <AppText variant="detailStrong" tone={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
