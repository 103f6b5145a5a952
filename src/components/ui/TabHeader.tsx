import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type ToneName } from '../../constants/theme';
import { useIsCompact, useIsNarrow } from '../../hooks/use-layout';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TabHeaderProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The tinted card that opens a tab. */
export function TabHeader({ icon, tone, title, subtitle, action }: TabHeaderProps): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const isIconVisible = !isCompact && !(isNarrow && action);
  return (
    <View
      style={[
        styles.header,
        isCompact && styles.stackedHeader,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      {isIconVisible && (
        <View style={[styles.circle, { backgroundColor: tones[tone].foreground }]}>
          <Icon name={icon} color={colors.surface} />
        </View>
      )}
      <View style={!isCompact && styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  stackedHeader: { flexDirection: 'column', alignItems: 'flex-start' },
  circle: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
