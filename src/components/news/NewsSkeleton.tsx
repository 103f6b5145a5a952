import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/Skeleton';
import { THUMBNAIL_SIZE } from './ArticleCard';

/** The shape of a lead article, followed by `rowCount` rows. */
export function NewsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const { loading } = useStrings(commonStrings);
  return (
    <View accessible role="progressbar" aria-label={loading} style={styles.skeleton}>
      <Card>
        <SkeletonBlock height={160} />
        <SkeletonBlock height={12} width="30%" />
        <SkeletonBlock height={22} width="90%" />
        <SkeletonBlock height={14} width="70%" />
      </Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock height={THUMBNAIL_SIZE} width={THUMBNAIL_SIZE} />
          <View style={styles.lines}>
            <SkeletonBlock height={12} width="35%" />
            <SkeletonBlock height={14} width="95%" />
            <SkeletonBlock height={14} width="60%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
