import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const MAX_PHOTO_SIDE_PX = 1600;
export const THUMBNAIL_SIDE_PX = 320;
const JPEG_QUALITY = 0.8;
/** Where expo-image-picker writes, under the cache directory. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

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

/** The manipulator applies the EXIF orientation on load, and encodes the pixels alone. */
async function encodeJpeg(original: ImageRef, maxSide: number): Promise<Uint8Array> {
  const { width, height } = original;
  const context = ImageManipulator.manipulate(original);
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

/** After a kill with the camera open, Android also leaves the camera's own file in the directory. */
function deletePickerFiles(uri: string): void {
  const entries = [new File(uri), new Directory(Paths.cache, PICKER_DIRECTORY_NAME)];
  for (const entry of entries) {
    if (entry.exists) entry.delete();
  }
}

async function consumePickedFile(uri: string): Promise<Photo> {
  try {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    return {
      bytes: await encodeJpeg(original, MAX_PHOTO_SIDE_PX),
      thumbnailBytes: await encodeJpeg(original, THUMBNAIL_SIDE_PX),
    };
  } finally {
    deletePickerFiles(uri);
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
    try {
      const [asset] = (await launchPicker({ mediaTypes: 'images' })).assets ?? [];
      if (!asset) return { status: 'cancelled' };
      return { status: 'picked', photo: await consumePickedFile(asset.uri) };
    } catch (error) {
      // Before Android 10, the camera also asks for the storage permission.
      const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
      if (isDenied) return { status: 'denied' };
      throw error;
    }
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? consumePickedFile(asset.uri) : null;
  },
};
