import * as SecureStore from 'expo-secure-store';

/** A closed list, because the keychain cannot enumerate its keys for delete-all. */
export const SECURE_KEYS = ['installationToken', 'vaultKey'] as const;

type SecureKey = (typeof SECURE_KEYS)[number];

export interface SecureStorage {
  read(key: SecureKey): Promise<string | null>;
  write(key: SecureKey, value: string): Promise<void>;
  remove(key: SecureKey): Promise<void>;
}

export const deviceSecureStorage: SecureStorage = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
