import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { limitImageCache } from '../../../src/services/device/news/image-cache';

jest.mock('expo-image', () => ({ Image: { configureCache: jest.fn() } }));

beforeEach(jest.clearAllMocks);
afterEach(jest.restoreAllMocks);

it('limits the disk cache on iOS', () => {
  limitImageCache();
  expect(Image.configureCache).toHaveBeenCalledWith({ maxDiskSize: 100_000_000 });
});

it('does not call the iOS-only function on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  limitImageCache();
  expect(Image.configureCache).not.toHaveBeenCalled();
});
