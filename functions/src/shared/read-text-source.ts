import { isUtf8 } from 'node:buffer';
import { readSource } from './read-source';

/** Reads an operator's text file or URL, without its byte order mark. */
export async function readTextSource(source: string, maxByteCount: number): Promise<string> {
  const bytes = await readSource(source, maxByteCount);
  if (!isUtf8(bytes)) throw new Error(`${source} is not UTF-8; save it as UTF-8 ("CSV UTF-8")`);
  return new TextDecoder().decode(bytes);
}
