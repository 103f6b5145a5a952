import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_DISK_BYTE_COUNT = 100_000_000;

/** The iOS disk cache has no size limit by default. Android's has a fixed one, and no setting. */
export function limitImageCache(): void {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_DISK_BYTE_COUNT });
}
