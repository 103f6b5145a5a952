import { webUrlSchema } from '@parvis/contract/primitives';
import { decodeText } from '../../shared/decode-text';
import { truncateText } from '../../shared/truncate-text';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH, type SourceArticle } from '../article';
import { parseFeedDate } from './date';
import { readFeedEntries, type FeedEntry } from './entries';
import { convertHtmlToText, listInlineImageUrls } from './html';

const MAX_URL_LENGTH = 2048;

export interface FeedDocument {
  bytes: Buffer;
  /** Where it was downloaded from, after redirects. */
  url?: string;
  /** The `charset` of its `Content-Type`. */
  charset?: string;
}

export interface ParsedFeed {
  /** In feed order. */
  articles: SourceArticle[];
  /** One message per skipped item. */
  problems: string[];
}

/** The absolute http(s) form of `reference`, if it has one. */
function resolveWebUrl(reference?: string, baseUrl?: string): string | undefined {
  if (!reference || !URL.canParse(reference, baseUrl)) return undefined;
  const { href } = new URL(reference, baseUrl);
  return href.length <= MAX_URL_LENGTH ? webUrlSchema.safeParse(href).data : undefined;
}

function findImageUrl(entry: FeedEntry, articleUrl: string): string | null {
  const references = [
    ...entry.imageUrls,
    ...listInlineImageUrls(entry.description),
    ...listInlineImageUrls(entry.content),
  ];
  const baseUrl = resolveWebUrl(entry.baseUrl, articleUrl) ?? articleUrl;
  return references.map((reference) => resolveWebUrl(reference, baseUrl)).find(Boolean) ?? null;
}

function createKey({ guid, date, title }: FeedEntry, url: string, isLinkShared: boolean): string {
  if (!guid) return isLinkShared ? `${url} ${date} ${title}` : url;
  // A guid such as `1234` is unique only on its own site, and a channel can merge several.
  return URL.canParse(guid) ? guid : `${new URL(url).hostname} ${guid}`;
}

/** Throws an error that names the invalid field. */
function convertEntry(
  entry: FeedEntry,
  feedBaseUrl: string | undefined,
  isLinkShared: boolean,
): SourceArticle {
  const url = resolveWebUrl(entry.link, resolveWebUrl(entry.baseUrl, feedBaseUrl) ?? feedBaseUrl);
  if (!url) throw new Error(`link "${entry.link ?? ''}" is not an http(s) URL`);
  const title = convertHtmlToText(entry.title).replace(/\n+/g, ' ');
  if (!title) throw new Error('title is empty');
  const publishedAt = entry.date ? parseFeedDate(entry.date) : null;
  if (entry.date && !publishedAt) {
    throw new Error(`date "${entry.date}" is neither RFC 822 nor ISO 8601`);
  }
  const summary = convertHtmlToText(entry.description) || convertHtmlToText(entry.content);
  return {
    key: createKey(entry, url, isLinkShared),
    title: truncateText(title, MAX_TITLE_LENGTH),
    summary: truncateText(summary, MAX_SUMMARY_LENGTH),
    imageUrl: findImageUrl(entry, url),
    publishedAt,
    url,
  };
}

/** The links of several different items, which therefore identify none of them. */
function findSharedLinks(entries: FeedEntry[]): Set<string | undefined> {
  const lastEntryByLink = new Map(entries.map((entry) => [entry.link, entry]));
  const sharingEntries = entries.filter(({ link, title, date }) => {
    const lastEntry = lastEntryByLink.get(link);
    return lastEntry?.title !== title || lastEntry?.date !== date;
  });
  return new Set(sharingEntries.map(({ link }) => link));
}

/** Skips invalid items. Throws if the document is not a feed, or if every item is invalid. */
export function parseArticles({ bytes, url, charset }: FeedDocument): ParsedFeed {
  const { entries, baseUrl } = readFeedEntries(decodeText(bytes, charset));
  const feedBaseUrl = resolveWebUrl(baseUrl, url) ?? url;
  const sharedLinks = findSharedLinks(entries);

  const articlesByKey = new Map<string, SourceArticle>();
  const problems: string[] = [];
  for (const [index, entry] of entries.entries()) {
    try {
      const article = convertEntry(entry, feedBaseUrl, sharedLinks.has(entry.link));
      if (articlesByKey.has(article.key)) throw new Error('duplicate of an earlier item');
      articlesByKey.set(article.key, article);
    } catch (error) {
      problems.push(`item ${index + 1}: ${(error as Error).message}`);
    }
  }
  if (articlesByKey.size === 0 && problems.length > 0) {
    throw new Error(`Every item of the feed is invalid; ${problems[0]}`);
  }
  return { articles: [...articlesByKey.values()], problems };
}
