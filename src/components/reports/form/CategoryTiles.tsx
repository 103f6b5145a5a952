import { REPORT_CATEGORIES, type ReportCategory } from '@parvis/contract/reports/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reportStrings } from '../../../constants/i18n/reports';
import { radii, spacing } from '../../../constants/theme';
import { useIsCompact, useTextWidth } from '../../../hooks/use-layout';
import { useServices } from '../../../hooks/use-session';
import { useStrings } from '../../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconSquare } from '../../ui/IconSquare';
import { Touchable } from '../../ui/Touchable';
import { CATEGORY_APPEARANCES } from '../report-appearance';

/** Below this text width, the longest label no longer fits in a quarter of the row. */
const FOUR_COLUMN_WIDTH = 375;

interface CategoryTilesProps {
  label: string;
  value: ReportCategory | undefined;
  onChange: (category: ReportCategory) => void;
}

export function CategoryTiles({ label, value, onChange }: CategoryTilesProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { system } = useServices();
  const { categories } = useStrings(reportStrings);
  const hasFourColumns = useTextWidth() >= FOUR_COLUMN_WIDTH;
  const isCompact = useIsCompact();
  const gridStyle = hasFourColumns ? styles.quarter : styles.third;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {REPORT_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={categories[category]}
            aria-checked={isSelected}
            onPress={() => {
              system.playSelectionHaptic();
              onChange(category);
            }}
            style={[
              styles.tile,
              isCompact ? styles.full : gridStyle,
              isSelected && styles.selected,
            ]}
          >
            <IconSquare {...CATEGORY_APPEARANCES[category]} />
            <AppText variant="chip" isCentered={!isCompact} style={styles.label}>
              {categories[category]}
            </AppText>
            {isSelected && (
              <View style={styles.check}>
                <Icon name="check-circle" color={colors.primary} size={20} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  quarter: { width: '22%', minHeight: 102 },
  third: { width: '30%', minHeight: 102, paddingHorizontal: spacing.xs },
  full: { width: '100%', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary },
  label: { flexShrink: 1 },
  check: {
    position: 'absolute',
    top: 2,
    right: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
