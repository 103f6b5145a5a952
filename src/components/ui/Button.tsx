import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { alertColors, radii, sizes, spacing, type ToneName } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/use-layout';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** In a narrow window, a label this long needs the icon's room to stay on one line. */
const LONG_LABEL_LENGTH = 24;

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
  const isIconVisible = !useIsNarrow() || label.length < LONG_LABEL_LENGTH;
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
