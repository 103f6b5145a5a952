import type { Request, Response } from 'express';
import { gzipSync } from 'node:zlib';
import { computeSha256 } from '../shared/hash';
import { createMemoryCache } from '../shared/memory-cache';

interface EncodedJson {
  body: Buffer;
  gzippedBody: Buffer;
  etag: string;
}

function encodeJson(data: unknown): EncodedJson {
  const body = Buffer.from(JSON.stringify(data));
  return { body, gzippedBody: gzipSync(body), etag: `W/"${computeSha256(body).slice(0, 32)}"` };
}

function sendEncodedJson(request: Request, response: Response, json: EncodedJson): void {
  const isGzipAccepted = request.acceptsEncodings('gzip') === 'gzip';
  // `no-cache` lets the phone's HTTP cache revalidate with the ETag on every request.
  response.set({ ETag: json.etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding');
  if (isGzipAccepted) response.set('Content-Encoding', 'gzip');
  response.type('json').send(isGzipAccepted ? json.gzippedBody : json.body);
}

export type CachedJsonSender = (
  request: Request,
  response: Response,
  key: string,
  load: () => Promise<unknown>,
) => Promise<void>;

/** Sends what `load` returns with an ETag and gzip, and holds it in memory under `key`. */
export function createCachedJsonSender(): CachedJsonSender {
  const readCache = createMemoryCache<EncodedJson>();
  return async (request, response, key, load) => {
    sendEncodedJson(request, response, await readCache(key, async () => encodeJson(await load())));
  };
}
