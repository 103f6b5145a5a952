import { downloadUrl } from '../../shared/download';
import type { FeedDocument } from './parse-articles';

export const MAX_FEED_BYTE_COUNT = 5_000_000;
const FEED_TIMEOUT_MS = 15_000;

const REQUEST_HEADERS = {
  Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.1',
  'User-Agent': 'Parvis feed reader',
};

/** The response headers that make the next request conditional. */
export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export interface FeedDownload extends FeedDocument {
  validators: Validators;
}

interface DownloadOptions {
  validators?: Validators;
  timeoutMs?: number;
}

/** Returns null if the feed still matches `validators`. */
export async function downloadFeed(
  url: string,
  { validators, timeoutMs = FEED_TIMEOUT_MS }: DownloadOptions = {},
): Promise<FeedDownload | null> {
  const headers = new Headers(REQUEST_HEADERS);
  if (validators?.etag) headers.set('If-None-Match', validators.etag);
  if (validators?.lastModified) headers.set('If-Modified-Since', validators.lastModified);
  // Otherwise `fetch` adds `no-cache` to a conditional request, and some servers never send 304.
  headers.set('Cache-Control', 'max-age=0');

  const response = await downloadUrl(url, {
    maxByteCount: MAX_FEED_BYTE_COUNT,
    timeoutMs,
    headers,
    acceptedStatuses: [304],
  });
  if (response.status === 304) return null;
  return {
    bytes: response.bytes,
    url: response.url,
    charset: response.headers.get('Content-Type')?.match(/charset="?([\w-]+)/i)?.[1],
    validators: {
      etag: response.headers.get('ETag'),
      lastModified: response.headers.get('Last-Modified'),
    },
  };
}
