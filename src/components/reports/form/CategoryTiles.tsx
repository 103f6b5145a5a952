import { REPORT_CATEGORIES, type ReportCategory } from '@parvis/contract/reports/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportStrings } from '../../../constants/i18n/reports';
import { spacing } from '../../../constants/theme';
import { useIsCompact, useTextWidth } from '../../../hooks/use-layout';
import { useStrings } from '../../../hooks/use-strings';
import { AppText } from '../../ui/AppText';
import { ChoiceTile } from '../../ui/ChoiceTile';
import { IconSquare } from '../../ui/IconSquare';
import { CATEGORY_APPEARANCES } from '../report-appearance';

/** Below this text width, the longest label no longer fits in a quarter of the row. */
const FOUR_COLUMN_WIDTH = 375;

interface CategoryTilesProps {
  label: string;
  value: ReportCategory | undefined;
  onChange: (category: ReportCategory) => void;
}

export function CategoryTiles({ label, value, onChange }: CategoryTilesProps): ReactElement {
  const { categories } = useStrings(reportStrings);
  const hasFourColumns = useTextWidth() >= FOUR_COLUMN_WIDTH;
  const isCompact = useIsCompact();
  const gridStyle = hasFourColumns ? styles.quarter : styles.third;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {REPORT_CATEGORIES.map((category) => (
        <ChoiceTile
          key={category}
          label={categories[category]}
          isChecked={category === value}
          onPress={() => onChange(category)}
          style={[styles.tile, isCompact ? styles.full : gridStyle]}
        >
          <IconSquare {...CATEGORY_APPEARANCES[category]} />
          <AppText variant="chip" isCentered={!isCompact} style={styles.label}>
            {categories[category]}
          </AppText>
        </ChoiceTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { gap: 6, paddingVertical: spacing.sm },
  quarter: { width: '22%', minHeight: 102 },
  third: { width: '30%', minHeight: 102, paddingHorizontal: spacing.xs },
  full: { width: '100%', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
