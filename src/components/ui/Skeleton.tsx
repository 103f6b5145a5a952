import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { radii, sizes, spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { ListGroup } from './ListGroup';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = radii.control,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useTheme().tones.grey.tint;
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

/** The shape of a `ListGroup` of `rowCount` rows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { loading } = useStrings(commonStrings);
  return (
    <View accessible role="progressbar" aria-label={loading}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock height={sizes.iconSquare} width={sizes.iconSquare} />
            <View style={styles.lines}>
              <SkeletonBlock height={14} width="75%" />
              <SkeletonBlock height={12} width="45%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
