import type { NewsItem } from '@parvis/contract/news/schema';
import { useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { listIncomingArticles } from '../../domain/news/articles';

/** Within this scroll offset, the list counts as being at its top. */
const TOP_OFFSET_THRESHOLD = 24;

interface IncomingArticles {
  visibleArticles: NewsItem[];
  incomingCount: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  showIncoming(): void;
}

/** Withholds the articles that arrive while the list is scrolled, so that its rows do not move. */
export function useIncomingArticles(articles: NewsItem[]): IncomingArticles {
  // The articles at the time that the list left its top; empty while it is there.
  const [snapshot, setSnapshot] = useState<NewsItem[]>([]);
  const visibleArticles = useMemo(() => {
    const incomingArticles = listIncomingArticles(articles, snapshot);
    if (incomingArticles.length === 0) return articles;
    return articles.filter((article) => !incomingArticles.includes(article));
  }, [articles, snapshot]);

  return {
    visibleArticles,
    incomingCount: articles.length - visibleArticles.length,
    handleScroll({ nativeEvent }) {
      const isScrolled = nativeEvent.contentOffset.y > TOP_OFFSET_THRESHOLD;
      const hasSnapshot = snapshot.length > 0;
      if (isScrolled !== hasSnapshot) setSnapshot(isScrolled ? articles : []);
    },
    showIncoming: () => setSnapshot(articles),
  };
}
