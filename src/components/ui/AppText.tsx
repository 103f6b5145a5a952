import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type ColorName, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
  isCentered?: boolean;
}

const variantStyles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        isCentered && variantStyles.centered,
        style,
      ]}
    />
  );
}
