import type { NewsChannel } from '@parvis/contract/news/channel';
import { matchQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { readNewsPages, saveNewsPages, type NewsPage } from '../../storage/news/lists';
import { logError } from '../../utils/log-error';
import type { Session } from '../session';
import { FIRST_PAGE_CURSOR, getNextCursor } from './news-api';

export function getNewsListKey(channel: NewsChannel): QueryKey {
  return ['news', 'list', channel];
}

/**
 * Loads the saved list of `channel` into the query cache, then saves each fetched one for the rest
 * of the session. Unlike a persisted query, this bounds the number of saved pages.
 */
export async function connectNewsCache(
  { database, queryClient }: Session,
  channel: NewsChannel,
): Promise<void> {
  const queryKey = getNewsListKey(channel);
  queryClient.getQueryCache().subscribe((event) => {
    const isFetchResult =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (!isFetchResult || !matchQuery({ queryKey }, event.query)) return;
    const { pages }: InfiniteData<NewsPage> = event.query.state.data;
    saveNewsPages(database, channel, pages).catch(logError);
  });

  const pages = await readNewsPages(database, channel);
  if (!pages[0]) return;
  const pageParams = [FIRST_PAGE_CURSOR, ...pages.slice(0, -1).map(getNextCursor)];
  queryClient.setQueryData(queryKey, { pages, pageParams }, { updatedAt: pages[0].fetchedAt });
}
