import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects if `sealedBytes` were altered or sealed under another key. */
  decrypt(sealedBytes: Uint8Array): Promise<Uint8Array>;
}

export async function createDeviceCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    encrypt: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined(),
    decrypt: async (sealedBytes) => aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key),
  };
}
