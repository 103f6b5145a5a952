import { readFile, stat } from 'node:fs/promises';

const REQUEST_TIMEOUT_MS = 20_000;

function createSizeError(source: string, maxByteCount: number): Error {
  return new Error(`${source} is larger than ${maxByteCount} bytes`);
}

export function isWebUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Stops the download as soon as the body passes `maxByteCount`. */
export async function readResponseBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw createSizeError(response.url, maxByteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads an operator's `FILE_OR_URL` argument. */
export async function readSource(source: string, maxByteCount: number): Promise<Buffer> {
  if (!isWebUrl(source)) {
    if ((await stat(source)).size > maxByteCount) throw createSizeError(source, maxByteCount);
    return readFile(source);
  }
  const response = await fetch(source, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${source} returned status ${response.status}`);
  return readResponseBody(response, maxByteCount);
}
