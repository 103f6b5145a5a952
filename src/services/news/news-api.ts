import { getChannelScope, type NewsChannel } from '@parvis/contract/news/channel';
import { newsItemSchema, newsListSchema, type NewsItem } from '@parvis/contract/news/schema';
import { applyFrenchSpacing } from '../../domain/news/articles';
import type { NewsPage } from '../../storage/news/lists';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';

const PAGE_SIZE = 25;

export interface NewsCursor {
  before?: string;
  beforeId?: string;
}

export const FIRST_PAGE_CURSOR: NewsCursor = {};

/** Undefined after the last page. */
export function getNextCursor({ articles }: NewsPage): NewsCursor | undefined {
  const lastArticle = articles.at(-1);
  if (!lastArticle || articles.length < PAGE_SIZE) return undefined;
  return { before: lastArticle.publishedAt, beforeId: lastArticle.id };
}

export async function fetchNewsPage(
  api: ApiClient,
  channel: NewsChannel,
  cursor: NewsCursor,
): Promise<NewsPage> {
  const scope = getChannelScope(channel);
  const departmentCode = scope === 'department' ? channel : undefined;
  const params = { scope, departmentCode, limit: PAGE_SIZE, ...cursor };
  const articles = await api.requestJson({ path: 'news', params }, newsListSchema);
  return { articles: articles.map(applyFrenchSpacing), fetchedAt: Date.now() };
}

/** Null if the API itself refuses `articleId`: it is withdrawn, unknown or malformed. */
export async function fetchArticle(api: ApiClient, articleId: string): Promise<NewsItem | null> {
  const path = `news/${encodeURIComponent(articleId)}`;
  try {
    return applyFrenchSpacing(await api.requestJson({ path }, newsItemSchema));
  } catch (error) {
    const { status, code } = error instanceof ApiError ? error.details : {};
    if (code && (status === 400 || status === 404)) return null;
    throw error;
  }
}
