import type { NewsItem } from '@parvis/contract/news/schema';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { newsStrings } from '../../constants/i18n/news';
import { spacing } from '../../constants/theme';
import { searchArticles } from '../../domain/news/articles';
import { groupRowsByPeriod } from '../../domain/news/rows';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ArticleRows } from './ArticleRows';

interface ArticleSearchResultsProps {
  articles: NewsItem[];
  searchText: string;
  onClose: () => void;
}

export function ArticleSearchResults({
  articles,
  searchText,
  onClose,
}: ArticleSearchResultsProps): ReactElement {
  const { search } = useStrings(newsStrings);
  const now = useNow();
  const results = useMemo(() => searchArticles(articles, searchText), [articles, searchText]);
  const rows = useMemo(() => groupRowsByPeriod(results, now), [results, now]);
  const resultCount = search.resultCount(results.length);
  useAnnouncement(resultCount);

  return (
    <ArticleRows
      rows={rows}
      now={now}
      ListHeaderComponent={
        results.length > 0 ? (
          <AppText variant="detailStrong" style={styles.count}>
            {resultCount}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icons={['search-off', 'newspaper', 'campaign']}
          tone="grey"
          title={search.emptyTitle}
          text={search.emptyText}
          action={{ label: search.showAll, variant: 'tinted', onPress: onClose }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ count: { paddingBottom: spacing.xs } });
