import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless the text is very large. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChangeText, ref }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { search, clearSearch } = useStrings(commonStrings);
  const isCompact = useIsCompact();
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textMuted} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={isCompact ? search : label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
