import type { CryptoService } from '../../../src/services/device/crypto';
import { encodeHex } from '../../../src/utils/bytes';

export const webCrypto: CryptoService = {
  createUuid: () => crypto.randomUUID(),
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) =>
    encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)))),
};
