import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { TAB_ROLE, Touchable } from './Touchable';

export interface SelectorProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Exclusive choices in a row that scrolls through the gutters, or wraps under very large text. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role={TAB_ROLE}
        aria-selected={isSelected}
        hitSlop={spacing.xs}
        onPress={() => onChange(option.value)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <AppText variant="detailStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {option.label}
        </AppText>
      </Touchable>
    );
  });

  if (isCompact)
    return (
      <View role="tablist" style={styles.wrapped}>
        {chips}
      </View>
    );
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.gutter,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: 40,
    paddingHorizontal: 13,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
