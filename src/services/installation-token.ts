import { encodeHex } from '../utils/bytes';
import type { AppServices } from './app-services';

const TOKEN_BYTE_COUNT = 32;

async function readOrCreateToken({ secureStorage, crypto }: AppServices): Promise<string> {
  const storedToken = await secureStorage.read('installationToken');
  if (storedToken) return storedToken;
  const token = encodeHex(crypto.createRandomBytes(TOKEN_BYTE_COUNT));
  await secureStorage.write('installationToken', token);
  return token;
}

/** Concurrent callers share one promise, so that a first launch creates one token. */
export function createInstallationTokenGetter(services: AppServices): () => Promise<string> {
  let pendingToken: Promise<string> | undefined;
  return () => {
    pendingToken ??= readOrCreateToken(services).catch((error: unknown) => {
      pendingToken = undefined;
      throw error;
    });
    return pendingToken;
  };
}
