import {
  getArticleChannel,
  getChannelScope,
  type NewsChannel,
} from '@parvis/contract/news/channel';
import type { NewsItem, NewsPageQuery } from '@parvis/contract/news/schema';
import { HOUR_MS } from '@parvis/contract/time';
import {
  FieldPath,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createArticleId, type SourceArticle } from './article';

export const NEWS_CHANNEL_COLLECTION = 'newsChannels';
export const NEWS_ARTICLE_COLLECTION = 'newsArticles';

const ARTICLES_PER_TRANSACTION = 250;
const MAX_FUTURE_OFFSET_HOURS = 24;

type ArticleRecord = Omit<NewsItem, 'id' | 'scope'>;

export type SaveOutcome = 'added' | 'updated' | 'unchanged' | 'withdrawn';

function getCollection({ firestore }: ServerContext, channel: NewsChannel): CollectionReference {
  return firestore
    .collection(NEWS_CHANNEL_COLLECTION)
    .doc(channel)
    .collection(NEWS_ARTICLE_COLLECTION);
}

function getReference(context: ServerContext, articleId: string): DocumentReference {
  return getCollection(context, getArticleChannel(articleId)).doc(articleId);
}

/** A withdrawn article is a tombstone that holds only `withdrawnAt`. */
function isWithdrawn(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('withdrawnAt') !== undefined;
}

function convertToNewsItem(snapshot: DocumentSnapshot): NewsItem {
  const { title, summary, imageUrl, publishedAt, url } = snapshot.data() as ArticleRecord;
  const scope = getChannelScope(getArticleChannel(snapshot.id));
  return { id: snapshot.id, scope, title, summary, imageUrl, publishedAt, url };
}

function isTooFarAhead(publishedAt: string, now: Date): boolean {
  return Date.parse(publishedAt) > now.getTime() + MAX_FUTURE_OFFSET_HOURS * HOUR_MS;
}

/** `firstSeenAt` replaces a missing date, and a future one, which would pin the article first. */
function createRecord(article: SourceArticle, firstSeenAt: string, now: Date): ArticleRecord {
  const { title, summary, imageUrl, publishedAt, url } = article;
  const isDateUsable = publishedAt !== null && !isTooFarAhead(publishedAt, now);
  return { title, summary, imageUrl, publishedAt: isDateUsable ? publishedAt : firstSeenAt, url };
}

function createNotFoundError(articleId: string): HttpError {
  return new HttpError(404, 'unknown_article', `Article ${articleId} is not published`);
}

/** Newest first. Ordering by `publishedAt` leaves out the tombstones, which lack that field. */
export async function listArticles(
  context: ServerContext,
  channel: NewsChannel,
  { limit, before, beforeId }: NewsPageQuery,
): Promise<NewsItem[]> {
  const query = getCollection(context, channel)
    .orderBy('publishedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(limit);
  const cursor = [before, beforeId].filter(Boolean);
  const { docs } = await (before ? query.startAfter(...cursor) : query).get();
  return docs.map(convertToNewsItem);
}

/** Throws a 404 for an unknown or withdrawn article. */
export async function getArticle(context: ServerContext, articleId: string): Promise<NewsItem> {
  const snapshot = await getReference(context, articleId).get();
  if (!snapshot.exists || isWithdrawn(snapshot)) throw createNotFoundError(articleId);
  return convertToNewsItem(snapshot);
}

/** In a transaction, so that a concurrent withdrawal is not overwritten. */
function saveBatch(
  context: ServerContext,
  channel: NewsChannel,
  articles: SourceArticle[],
  now: Date,
): Promise<SaveOutcome[]> {
  const references = articles.map(({ key }) =>
    getReference(context, createArticleId(channel, key)),
  );
  return context.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    return articles.map((article, index): SaveOutcome => {
      const snapshot = snapshots[index] as DocumentSnapshot;
      if (isWithdrawn(snapshot)) return 'withdrawn';
      // One millisecond apart, so that undated articles keep their feed order.
      const firstSeenAt = snapshot.get('publishedAt') ?? new Date(+now - index).toISOString();
      const record = createRecord(article, firstSeenAt, now);
      if (isDeepStrictEqual({ ...snapshot.data() }, record)) return 'unchanged';
      transaction.set(snapshot.ref, record);
      return snapshot.exists ? 'updated' : 'added';
    });
  });
}

/** Writes the new and edited `articles`, and returns the outcome of each. */
export async function saveArticles(
  context: ServerContext,
  channel: NewsChannel,
  articles: SourceArticle[],
): Promise<SaveOutcome[]> {
  const now = context.getNow();
  const outcomes: SaveOutcome[] = [];
  for (let offset = 0; offset < articles.length; offset += ARTICLES_PER_TRANSACTION) {
    const batch = articles.slice(offset, offset + ARTICLES_PER_TRANSACTION);
    outcomes.push(...(await saveBatch(context, channel, batch, new Date(+now - offset))));
  }
  return outcomes;
}

/** Unlike an import, this replaces a tombstone and refuses a future date. Returns the id. */
export async function publishArticle(
  context: ServerContext,
  channel: NewsChannel,
  article: SourceArticle,
): Promise<string> {
  const now = context.getNow();
  if (article.publishedAt !== null && isTooFarAhead(article.publishedAt, now)) {
    const message = `publishedAt: Expected a time at most ${MAX_FUTURE_OFFSET_HOURS} hours ahead`;
    throw new HttpError(400, 'invalid_request', message, { field: 'publishedAt' });
  }
  const reference = getReference(context, createArticleId(channel, article.key));
  const firstSeenAt = (await reference.get()).get('publishedAt') ?? now.toISOString();
  await reference.set(createRecord(article, firstSeenAt, now));
  return reference.id;
}

/** Returns the article as it was. Throws a 404 unless it is published. */
export async function withdrawArticle(
  context: ServerContext,
  articleId: string,
): Promise<NewsItem> {
  const article = await getArticle(context, articleId);
  await getReference(context, articleId).set({ withdrawnAt: context.getNow().toISOString() });
  return article;
}
