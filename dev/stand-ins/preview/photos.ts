import {
  MAX_PHOTO_SIDE_PX,
  THUMBNAIL_SIDE_PX,
  type PhotoService,
} from '../../../src/services/device/photos';
import { createPermissionStandIn } from '../device/permission';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function encodeJpeg(image: ImageBitmap, maxSide: number): Promise<Uint8Array> {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
}

/** Both sources open the browser's file chooser. */
export const previewPhotos: PhotoService = {
  async pickPhoto(source) {
    const permission = await createPermissionStandIn(localStorage, source).requestPermission();
    if (permission !== 'granted') return { status: 'denied' };
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const image = await createImageBitmap(file);
    const photo = {
      bytes: await encodeJpeg(image, MAX_PHOTO_SIDE_PX),
      thumbnailBytes: await encodeJpeg(image, THUMBNAIL_SIDE_PX),
    };
    return { status: 'picked', photo };
  },
  recoverPendingPhoto: async () => null,
};
