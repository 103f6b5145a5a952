import * as Crypto from 'expo-crypto';
import { encodeHex } from '../../utils/bytes';

export interface CryptoService {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  /** Lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export const deviceCrypto: CryptoService = {
  createUuid: () => Crypto.randomUUID(),
  createRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(bytes) {
    const digest = await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return encodeHex(new Uint8Array(digest));
  },
};
