import type { NewsItem } from '@parvis/contract/news/schema';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createNewsRows, type NewsRow } from '../../domain/news/rows';
import { useIncomingArticles } from '../../hooks/news/use-incoming-articles';
import type { NewsListQuery } from '../../hooks/news/use-news-list';
import { useNow } from '../../hooks/use-now';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import { AppRefreshControl } from '../ui/AppRefreshControl';
import { ArticleRows } from './ArticleRows';
import { IncomingPill } from './IncomingPill';
import { NewsSyncNotice } from './NewsSyncNotice';
import { OlderArticlesFooter } from './OlderArticlesFooter';

interface ArticleListProps {
  articles: NewsItem[];
  query: NewsListQuery;
}

export function ArticleList({ articles, query }: ArticleListProps): ReactElement {
  const now = useNow();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<NewsRow>>(null);
  const { visibleArticles, incomingCount, handleScroll, showIncoming } =
    useIncomingArticles(articles);
  const rows = useMemo(() => createNewsRows(visibleArticles, now), [visibleArticles, now]);

  async function loadOlderArticles(): Promise<void> {
    if (!query.hasNextPage) return;
    // A query runs one fetch at a time, so this first waits for the refresh in flight.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function scrollToIncoming(): void {
    showIncoming();
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  return (
    <View style={styles.list}>
      <ArticleRows
        ref={listRef}
        rows={rows}
        now={now}
        ListHeaderComponent={<NewsSyncNotice query={query} />}
        ListFooterComponent={<OlderArticlesFooter query={query} />}
        refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
        onScroll={handleScroll}
        onEndReached={loadOlderArticles}
        onEndReachedThreshold={1}
      />
      {incomingCount > 0 && <IncomingPill count={incomingCount} onPress={scrollToIncoming} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
