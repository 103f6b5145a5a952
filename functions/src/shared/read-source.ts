import { readFile, stat } from 'node:fs/promises';
import { assertMaxSize, downloadUrl } from './download';

const DOWNLOAD_TIMEOUT_MS = 20_000;

export function isWebUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Reads an operator's `FILE_OR_URL` argument. */
export async function readSource(source: string, maxByteCount: number): Promise<Buffer> {
  if (isWebUrl(source)) {
    return (await downloadUrl(source, { maxByteCount, timeoutMs: DOWNLOAD_TIMEOUT_MS })).bytes;
  }
  assertMaxSize(source, (await stat(source)).size, maxByteCount);
  return readFile(source);
}
