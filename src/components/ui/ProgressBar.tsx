import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  tone?: ToneName;
}

export function ProgressBar({ value, max, label, tone = 'green' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${(100 * value) / max}%`, backgroundColor: tones[tone].foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radii.pill } });
