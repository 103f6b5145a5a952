import { fromByteArray, toByteArray } from 'base64-js';
import type { AppServices } from '../app-services';
import type { Cipher } from '../device/vault/cipher';

const KEY_BYTE_COUNT = 32;
const KEY_ID_LENGTH = 16;

export interface VaultKey extends Cipher {
  /** A prefix of the key's SHA-256, which distinguishes a lost key from a damaged file. */
  id: string;
}

/** Both methods reject if the keychain is unavailable, and retry it on the next call. */
export interface Keyring {
  /** Null only if the keychain answered that it holds no key. */
  findKey(): Promise<VaultKey | null>;
  /** Callers must not overlap, or each could create a key. */
  findOrCreateKey(): Promise<VaultKey>;
}

export function createKeyring({ secureStorage, crypto, createCipher }: AppServices): Keyring {
  let cachedKey: VaultKey | null = null;

  async function importKey(keyBytes: Uint8Array): Promise<VaultKey> {
    const id = (await crypto.computeSha256(keyBytes)).slice(0, KEY_ID_LENGTH);
    cachedKey = { id, ...(await createCipher(keyBytes)) };
    return cachedKey;
  }

  async function findKey(): Promise<VaultKey | null> {
    if (cachedKey) return cachedKey;
    const encodedKey = await secureStorage.read('vaultKey');
    return encodedKey === null ? null : importKey(toByteArray(encodedKey));
  }

  async function createKey(): Promise<VaultKey> {
    const keyBytes = crypto.createRandomBytes(KEY_BYTE_COUNT);
    await secureStorage.write('vaultKey', fromByteArray(keyBytes));
    return importKey(keyBytes);
  }

  return { findKey, findOrCreateKey: async () => (await findKey()) ?? createKey() };
}

export function encryptJson(key: Cipher, value: unknown): Promise<Uint8Array> {
  return key.encrypt(new TextEncoder().encode(JSON.stringify(value)));
}

export async function decryptJson<Value>(key: Cipher, sealedBytes: Uint8Array): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await key.decrypt(sealedBytes)));
}
