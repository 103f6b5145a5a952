import type { NewsChannel } from '@parvis/contract/news/channel';
import type { NewsItem } from '@parvis/contract/news/schema';
import { computeSha256 } from '../shared/hash';

export const MAX_TITLE_LENGTH = 300;
export const MAX_SUMMARY_LENGTH = 1000;
const ID_HASH_LENGTH = 20;

/** An article as its source gives it, before it is stored in a channel. */
export interface SourceArticle extends Pick<NewsItem, 'title' | 'summary' | 'imageUrl' | 'url'> {
  /** Identifies the article across imports. */
  key: string;
  /** Null if the source gives no date, as in RSS 0.91. */
  publishedAt: string | null;
}

export function createArticleId(channel: NewsChannel, key: string): string {
  return `${channel}-${computeSha256(key).slice(0, ID_HASH_LENGTH)}`;
}
