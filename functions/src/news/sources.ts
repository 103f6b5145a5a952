import { NATIONAL_CHANNEL, type NewsChannel } from '@parvis/contract/news/channel';
import { webUrlSchema } from '@parvis/contract/primitives';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { listDepartments } from '../departments/repository';
import { readSettings } from '../shared/settings';
import type { Validators } from './feed/download';

export const NEWS_SOURCE_COLLECTION = 'newsSources';

export interface NewsSource {
  channel: NewsChannel;
  feedId: string;
  /** Undefined if `NEWS_FEED_URLS` does not define `feedId`. */
  url: string | undefined;
}

export interface SourceStatus {
  lastSuccess?: { at: string; url: string; validators: Validators; skippedCount: number };
  lastError?: { at: string; message: string };
}

const wordListSchema = z.string().transform((text) => text.split(/\s+/).filter(Boolean));

const feedUrlSchema = z
  .string()
  .regex(/^[^=]+=/, 'Expected ID=URL pairs separated by spaces')
  .transform((pair) => pair.split(/=(.*)/, 2))
  .pipe(z.tuple([z.string(), webUrlSchema]));

const settingsSchema = z.object({
  NEWS_FEED_URLS: wordListSchema.pipe(z.array(feedUrlSchema).min(1)),
  NEWS_NATIONAL_FEED_IDS: wordListSchema,
});

/** The national feeds, then the feed of each active department. */
export async function listSources(context: ServerContext): Promise<NewsSource[]> {
  const settings = readSettings(context.environment, settingsSchema);
  const urlsByFeedId = new Map(settings.NEWS_FEED_URLS);
  const departments = (await listDepartments(context)).filter(({ active }) => active);
  return [
    ...settings.NEWS_NATIONAL_FEED_IDS.map((feedId) => ({ channel: NATIONAL_CHANNEL, feedId })),
    ...departments.map(({ code, newsFeedId }) => ({ channel: code, feedId: newsFeedId })),
  ].map((source) => ({ ...source, url: urlsByFeedId.get(source.feedId) }));
}

function getReference({ firestore }: ServerContext, source: NewsSource): DocumentReference {
  const id = `${source.channel}-${encodeURIComponent(source.feedId)}`;
  return firestore.collection(NEWS_SOURCE_COLLECTION).doc(id);
}

export async function getSourceStatus(
  context: ServerContext,
  source: NewsSource,
): Promise<SourceStatus> {
  return (await getReference(context, source).get()).data() ?? {};
}

export async function updateSourceStatus(
  context: ServerContext,
  source: NewsSource,
  changes: SourceStatus,
): Promise<void> {
  await getReference(context, source).set(changes, { merge: true });
}
