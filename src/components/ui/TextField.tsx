import { useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
  /** Inside a `Sheet`, pass `BottomSheetTextInput`, which lifts the sheet over the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  error,
  Input = TextInput,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="detailStrong">{label}</AppText>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => {
  const thickBorder = { borderWidth: 2, paddingHorizontal: spacing.lg - 1 };
  return {
    field: { gap: 6 },
    input: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
    focused: { ...thickBorder, borderColor: colors.primary },
    invalid: { ...thickBorder, borderColor: tones.red.foreground },
  };
});
