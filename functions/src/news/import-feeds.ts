import type { NewsChannel } from '@parvis/contract/news/channel';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { isWebUrl, readSource } from '../shared/read-source';
import { downloadFeed, MAX_FEED_BYTE_COUNT } from './feed/download';
import { parseArticles, type FeedDocument } from './feed/parse-articles';
import { saveArticles, type SaveOutcome } from './repository';
import { getSourceStatus, listSources, updateSourceStatus, type NewsSource } from './sources';

const MAX_CONCURRENT_SOURCES = 8;

export interface ImportResult {
  outcomes: SaveOutcome[];
  /** One message per skipped item. */
  problems: string[];
}

async function importDocument(
  context: ServerContext,
  channel: NewsChannel,
  document: FeedDocument,
): Promise<ImportResult> {
  const { articles, problems } = parseArticles(document);
  return { outcomes: await saveArticles(context, channel, articles), problems };
}

/** Imports an operator's `FILE_OR_URL` argument. */
export async function importFeed(
  context: ServerContext,
  channel: NewsChannel,
  location: string,
): Promise<ImportResult> {
  const document = isWebUrl(location)
    ? await downloadFeed(location)
    : { bytes: await readSource(location, MAX_FEED_BYTE_COUNT) };
  if (!document) throw new Error(`${location} returned status 304 to an unconditional request`);
  return importDocument(context, channel, document);
}

async function refreshSource(context: ServerContext, source: NewsSource): Promise<void> {
  const { channel, feedId, url } = source;
  if (!url) throw new Error(`NEWS_FEED_URLS has no URL for feed id ${feedId}`);
  const { lastSuccess } = await getSourceStatus(context, source);
  const previous = lastSuccess?.url === url ? lastSuccess : undefined;
  const download = await downloadFeed(url, { validators: previous?.validators });
  const at = context.getNow().toISOString();

  if (!download) {
    if (!previous) throw new Error(`${url} returned status 304 to an unconditional request`);
    return updateSourceStatus(context, source, { lastSuccess: { ...previous, at } });
  }
  const { problems } = await importDocument(context, channel, download);
  for (const problem of problems) logger.warn('Skipped a feed item', { feedId, problem });
  // The validators are stored last: after a failed import, the next request is not answered by 304.
  return updateSourceStatus(context, source, {
    lastSuccess: { at, url, validators: download.validators, skippedCount: problems.length },
  });
}

/** Imports every source. A failure is recorded on its source, and affects no other. */
export async function refreshSources(context: ServerContext): Promise<void> {
  async function refreshOrRecordError(source: NewsSource): Promise<void> {
    try {
      await refreshSource(context, source);
    } catch (error) {
      const lastError = { at: context.getNow().toISOString(), message: (error as Error).message };
      logger.error('Feed refresh failed', { feedId: source.feedId, reason: lastError.message });
      await updateSourceStatus(context, source, { lastError });
    }
  }

  const limitConcurrency = pLimit(MAX_CONCURRENT_SOURCES);
  const sources = await listSources(context);
  await Promise.all(sources.map((source) => limitConcurrency(refreshOrRecordError, source)));
}
