import { readFileSync } from 'node:fs';
import path from 'node:path';

export const JPEG_BYTES = readFileSync(path.join(__dirname, 'snow.jpg'));

/** What the photo service returns. */
export const PHOTO = {
  bytes: new Uint8Array(JPEG_BYTES),
  thumbnailBytes: new Uint8Array(JPEG_BYTES),
};

/** A JPEG followed by padding, which decoders ignore. */
export function createJpeg(byteCount: number) {
  return Buffer.concat([JPEG_BYTES, Buffer.alloc(byteCount - JPEG_BYTES.length, 'padding')]);
}
