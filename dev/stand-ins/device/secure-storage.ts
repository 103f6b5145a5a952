import type { SecureStorage } from '../../../src/services/device/secure-storage';
import type { KeyValueStore } from './key-value-store';

export function createSecureStorageStandIn(store: KeyValueStore): SecureStorage {
  return {
    read: async (key) => store.getItem(`secure:${key}`),
    write: async (key, value) => store.setItem(`secure:${key}`, value),
    remove: async (key) => store.removeItem(`secure:${key}`),
  };
}
