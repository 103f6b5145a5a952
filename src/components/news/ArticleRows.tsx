import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newsStrings } from '../../constants/i18n/news';
import { spacing } from '../../constants/theme';
import type { NewsRow } from '../../domain/news/rows';
import { useStrings } from '../../hooks/use-strings';
import { AppList, type AppListProps } from '../ui/AppList';
import { AppText } from '../ui/AppText';
import { ArticleCard } from './ArticleCard';
import { LeadArticleCard } from './LeadArticleCard';

const Row = memo(function Row({ row, now }: { row: NewsRow; now: Date }): ReactElement {
  const { periods } = useStrings(newsStrings);
  if (row.type === 'period') {
    return (
      <AppText variant="overline" color="textMuted" role="heading" style={styles.period}>
        {periods[row.period]}
      </AppText>
    );
  }
  const RowCard = row.type === 'lead' ? LeadArticleCard : ArticleCard;
  return (
    <View style={styles.card}>
      <RowCard article={row.article} now={now} />
    </View>
  );
});

interface ArticleRowsProps extends Omit<AppListProps<NewsRow>, 'data' | 'renderItem'> {
  rows: NewsRow[];
  now: Date;
}

/** The virtualised list behind both the news list and the search results. */
export function ArticleRows({ rows, now, ...listProps }: ArticleRowsProps): ReactElement {
  return (
    <AppList
      testID="article-rows"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <Row row={item} now={now} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  period: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
});
