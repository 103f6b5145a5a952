import { Image } from 'expo-image';
import type { AppServices } from '../app-services';
import { SECURE_KEYS } from '../device/secure-storage';

/** The session must be closed. Every step is tried; the first failure is then thrown. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  const results = await Promise.allSettled([
    services.sqlDriver.deleteDatabase(),
    services.documentFiles.removeDirectory(''),
    services.cacheFiles.removeDirectory(''),
    services.notifications.clearAll(),
    ...SECURE_KEYS.map((key) => services.secureStorage.remove(key)),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
