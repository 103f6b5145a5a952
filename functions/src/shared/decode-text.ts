import { decodeBuffer } from 'encoding-sniffer';
import { isUtf8 } from 'node:buffer';

/**
 * Decodes by the BOM, then `charset`, then the document's own declaration. Without any, bytes that
 * are not valid UTF-8 are read as windows-1252, which spreadsheets and older sites export.
 */
export function decodeText(bytes: Buffer, charset?: string): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
}
