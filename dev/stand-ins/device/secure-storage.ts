import type { SecureStorage } from '../../../src/services/device/secure-storage';
import { PREVIEW_STORAGE_KEYS } from '../preview/preview-storage-keys';
import type { KeyValueStore } from './key-value-store';

export function createSecureStorageStandIn(store: KeyValueStore): SecureStorage {
  return {
    async read(key) {
      if (store.getItem(PREVIEW_STORAGE_KEYS.isKeychainUnavailable)) {
        throw new Error(`The keychain is unavailable, so ${key} cannot be read`);
      }
      return store.getItem(`secure:${key}`);
    },
    write: async (key, value) => store.setItem(`secure:${key}`, value),
    remove: async (key) => store.removeItem(`secure:${key}`),
  };
}
