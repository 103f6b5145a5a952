import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const MAX_PHOTO_SIDE_PX = 1600;
const THUMBNAIL_SIDE_PX = 320;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** Upright JPEG bytes without metadata. No file of them remains on disk. */
export interface Photo {
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

export type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoService {
  /** Requests the permission that `source` needs, then opens it. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** The photo that was taken while Android had destroyed the activity, returned once. */
  recoverPendingPhoto(): Promise<Photo | null>;
}

async function encodeJpeg(uri: string, maxSide: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const file = new File(saved.uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

async function consumePickedFile(uri: string): Promise<Photo> {
  try {
    return {
      bytes: await encodeJpeg(uri, MAX_PHOTO_SIDE_PX),
      thumbnailBytes: await encodeJpeg(uri, THUMBNAIL_SIDE_PX),
    };
  } finally {
    new File(uri).delete();
  }
}

export const devicePhotos: PhotoService = {
  async pickPhoto(source) {
    // The system photo picker needs no permission on either platform.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const [asset] = (await launchPicker({ mediaTypes: 'images' })).assets ?? [];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', photo: await consumePickedFile(asset.uri) };
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? consumePickedFile(asset.uri) : null;
  },
};
