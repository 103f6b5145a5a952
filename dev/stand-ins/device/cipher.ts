import type { Cipher } from '../../../src/services/device/vault/cipher';

const NONCE_BYTE_COUNT = 12;

/** AES-GCM on Web Crypto, with the byte layout of the device's cipher. */
export async function createWebCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const name = 'AES-GCM';
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', keyBytes.slice(), name, false, ['encrypt', 'decrypt']);
  return {
    async encrypt(plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const ciphertext = new Uint8Array(await subtle.encrypt({ name, iv }, key, plaintext.slice()));
      const sealedBytes = new Uint8Array(iv.length + ciphertext.length);
      sealedBytes.set(iv);
      sealedBytes.set(ciphertext, iv.length);
      return sealedBytes;
    },
    async decrypt(sealedBytes) {
      const iv = sealedBytes.slice(0, NONCE_BYTE_COUNT);
      const ciphertext = sealedBytes.slice(NONCE_BYTE_COUNT);
      return new Uint8Array(await subtle.decrypt({ name, iv }, key, ciphertext));
    },
  };
}
