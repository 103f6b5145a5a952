import { NATIONAL_CHANNEL, type NewsChannel } from '@parvis/contract/news/channel';
import type { NewsItem } from '@parvis/contract/news/schema';
import type { SqlExecutor } from '../database';

const MAX_SAVED_PAGE_COUNT = 4;

export interface NewsPage {
  articles: NewsItem[];
  /** Epoch milliseconds. */
  fetchedAt: number;
}

/** Empty if `channel` was never fetched. */
export async function readNewsPages(
  database: SqlExecutor,
  channel: NewsChannel,
): Promise<NewsPage[]> {
  const [row] = await database.execute<{ pages: string }>(
    'SELECT pages FROM news_lists WHERE channel = ?',
    [channel],
  );
  return row ? JSON.parse(row.pages) : [];
}

/** Retains the newest pages of the national list and of one department's. */
export async function saveNewsPages(
  database: SqlExecutor,
  channel: NewsChannel,
  pages: NewsPage[],
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO news_lists VALUES (?, ?)', [
    channel,
    JSON.stringify(pages.slice(0, MAX_SAVED_PAGE_COUNT)),
  ]);
  if (channel === NATIONAL_CHANNEL) return;
  await database.execute('DELETE FROM news_lists WHERE channel NOT IN (?, ?)', [
    NATIONAL_CHANNEL,
    channel,
  ]);
}
