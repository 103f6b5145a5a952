import { MAX_PHOTO_BYTE_COUNT } from '@parvis/contract/reports/constants';
import { imageSize } from 'image-size';
import { HttpError } from '../http/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Bounds the scan for the frame header, which follows the metadata segments. */
const MAX_HEADER_BYTE_COUNT = 256 * 1024;

function isJpeg(bytes: Buffer): boolean {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  try {
    const { type, width, height } = imageSize(bytes.subarray(0, MAX_HEADER_BYTE_COUNT));
    return type === 'jpg' && width > 0 && height > 0;
  } catch {
    return false;
  }
}

/** Throws a 413 for a photo over the limit, and a 400 for anything but a JPEG. */
export function decodePhoto(photoBase64: string): Buffer {
  const details = { field: 'photoBase64' };
  if (Buffer.byteLength(photoBase64, 'base64') > MAX_PHOTO_BYTE_COUNT) {
    const message = `The photo is larger than ${MAX_PHOTO_BYTE_COUNT} bytes`;
    throw new HttpError(413, 'payload_too_large', message, details);
  }
  const bytes = Buffer.from(photoBase64, 'base64');
  if (!isJpeg(bytes)) throw new HttpError(400, 'invalid_photo', 'The photo is not a JPEG', details);
  return bytes;
}
