import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { alertColors, radii, sizes, spacing, type ToneName } from '../../constants/theme';
import { useTextWidth } from '../../hooks/use-layout';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Estimates, in points at the default font scale, for whether a label fits beside its icon. */
const CHARACTER_WIDTH = 8.2;
const ICON_AND_MARGIN_WIDTH = 120;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger' | 'tinted' | 'text';
  /** The colour of the `tinted` and `text` variants. */
  tone?: ToneName;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'blue',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const isIconVisible = label.length * CHARACTER_WIDTH + ICON_AND_MARGIN_WIDTH <= useTextWidth();
  const { background, text } = {
    primary: { background: colors.primary, text: colors.onPrimary },
    danger: alertColors.red,
    tinted: { background: tones[tone].tint, text: tones[tone].foreground },
    text: { background: 'transparent', text: tones[tone].foreground },
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: background }, isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && isIconVisible && <Icon name={icon} color={text} size={20} />
      )}
      <AppText variant="bodyStrong" isCentered style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
