import * as ImagePicker from 'expo-image-picker';
import { devicePhotos } from '../../../src/services/device/photos';

const PICKED_URI = 'cache/ImagePicker/picked.jpg';

/** Each file holds the size of its image. */
const mockFiles = new Map<string, { width: number; height: number }>();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  function createEntry(...segments) {
    const uri = segments.join('/');
    const listUris = () => [...mockFiles.keys()].filter((other) => other.startsWith(uri));
    return {
      get exists() {
        return listUris().length > 0;
      },
      delete: () => listUris().forEach((other) => mockFiles.delete(other)),
      bytes: async () => mockFiles.get(uri),
    };
  }
  return { File: createEntry, Directory: createEntry, Paths: { cache: 'cache' } };
});

jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    let { width, height } = typeof source === 'string' ? mockFiles.get(source) : source;
    return {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      async renderAsync() {
        if (width === 0) throw new Error('The image is corrupt');
        async function saveAsync() {
          mockFiles.set('cache/ImageManipulator/saved.jpg', { width, height });
          return { uri: 'cache/ImageManipulator/saved.jpg' };
        }
        return { width, height, saveAsync };
      },
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const picker = jest.mocked(ImagePicker);

function stubPickedImage(launcher, width = 4032, height = 3024) {
  mockFiles.set(PICKED_URI, { width, height });
  launcher.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
}

beforeEach(() => {
  mockFiles.clear();
  jest.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('encodes %i × %i as %j', async (width, height, expectedSize) => {
  stubPickedImage(picker.launchCameraAsync, width, height);
  expect(await devicePhotos.pickPhoto('camera')).toMatchObject({ photo: { bytes: expectedSize } });
});

it('leaves no file behind', async () => {
  stubPickedImage(picker.launchCameraAsync);
  await devicePhotos.pickPhoto('camera');
  expect(mockFiles.size).toBe(0);
});

it('leaves no file behind when decoding fails', async () => {
  stubPickedImage(picker.launchCameraAsync, 0, 0);
  await expect(devicePhotos.pickPhoto('camera')).rejects.toThrow('corrupt');
  expect(mockFiles.size).toBe(0);
});

it('opens the gallery without a permission request', async () => {
  stubPickedImage(picker.launchImageLibraryAsync);
  await devicePhotos.pickPhoto('library');
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devicePhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports the storage permission that Android 9 refuses', async () => {
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await devicePhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports a cancellation', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotos.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

it('recovers a pending photo', async () => {
  stubPickedImage(picker.getPendingResultAsync);
  expect(await devicePhotos.recoverPendingPhoto()).toMatchObject({ bytes: { width: 1600 } });
});

it('deletes the camera’s own file after a recovery', async () => {
  stubPickedImage(picker.getPendingResultAsync);
  mockFiles.set('cache/ImagePicker/camera.jpg', { width: 4032, height: 3024 });
  await devicePhotos.recoverPendingPhoto();
  expect(mockFiles.size).toBe(0);
});

it.each([null, { code: 'ERR', message: 'Failed' }])('recovers nothing from %j', async (result) => {
  picker.getPendingResultAsync.mockResolvedValue(result);
  expect(await devicePhotos.recoverPendingPhoto()).toBeNull();
});
