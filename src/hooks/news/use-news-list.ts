import type { NewsChannel } from '@parvis/contract/news/channel';
import type { NewsItem } from '@parvis/contract/news/schema';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { mergePages } from '../../domain/news/articles';
import { fetchNewsPage, FIRST_PAGE_CURSOR, getNextCursor } from '../../services/news/news-api';
import { connectNewsCache, getNewsListKey } from '../../services/news/news-cache';
import type { NewsPage } from '../../storage/news/lists';
import { useSession } from '../use-session';

interface NewsList {
  articles: NewsItem[];
  /** Epoch milliseconds of the last refresh. Loading an older page is not one. */
  updatedAt: number;
}

export type NewsListQuery = UseInfiniteQueryResult<NewsList>;

interface RefreshOptions {
  /** A younger list is not refreshed on mount, in the foreground or on reconnection. */
  staleTime: number;
  refetchInterval?: number | false;
}

function selectNewsList({ pages }: InfiniteData<NewsPage>): NewsList {
  return { articles: mergePages(pages), updatedAt: pages[0]?.fetchedAt ?? 0 };
}

/** Loads the saved list of `channel` into the query cache once, and returns whether it has. */
export function useIsNewsRestored(channel: NewsChannel): boolean {
  const session = useSession();
  return useQuery({
    queryKey: ['news', 'cache', channel],
    queryFn: () => connectNewsCache(session, channel).then(() => true),
    staleTime: 'static',
  }).isFetched;
}

/**
 * The saved list, then the server's. A refresh requests every loaded page again, which is how a
 * withdrawn article leaves the phone. `isEnabled` is false until the saved list has been read.
 */
export function useNewsList(channel: NewsChannel, options: RefreshOptions): NewsListQuery {
  const session = useSession();
  const isRestored = useIsNewsRestored(channel);
  return useInfiniteQuery({
    queryKey: getNewsListKey(channel),
    queryFn: ({ pageParam }) => fetchNewsPage(session.api, channel, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: getNextCursor,
    select: selectNewsList,
    enabled: isRestored,
    ...options,
  });
}
