import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Chip({ label, tone = 'blue', icon }: ChipProps): ReactElement {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText variant="chip" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
