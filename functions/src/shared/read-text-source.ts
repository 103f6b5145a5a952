import { decodeBuffer } from 'encoding-sniffer';
import { isUtf8 } from 'node:buffer';
import { readSource } from './read-source';

/** Reads an operator's text file or URL. Spreadsheets export windows-1252 without a BOM. */
export async function readTextSource(source: string, maxByteCount: number): Promise<string> {
  const bytes = await readSource(source, maxByteCount);
  return decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' });
}
