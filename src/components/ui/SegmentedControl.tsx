import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { FilterChips, type SelectorProps } from './FilterChips';
import { getLabelFlex, SlidingPill } from './SlidingPill';
import { TAB_ROLE, Touchable } from './Touchable';

export function SegmentedControl<Value extends string>(props: SelectorProps<Value>): ReactElement {
  const { options, value, onChange } = props;
  const styles = useStyles();
  if (useIsCompact()) return <FilterChips {...props} />;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View style={styles.control}>
      <View style={styles.segments} role="tablist">
        <SlidingPill index={selectedIndex} labels={options.map(({ label }) => label)} />
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={index === selectedIndex}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flex: getLabelFlex(option.label) }]}
          >
            <AppText
              variant="detailStrong"
              color={index === selectedIndex ? 'onPrimary' : 'textMuted'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segments: { flexDirection: 'row' },
  segment: { minHeight: 40, paddingVertical: spacing.xs, justifyContent: 'center' },
}));
