import type { AppServices } from './app-services';

const SHARED_DIRECTORY = 'shared';

/** Writes a file for another app and returns its URI. */
export async function writeSharedFile(
  { cacheFiles, crypto }: AppServices,
  filename: string,
  bytes: Uint8Array,
): Promise<string> {
  // A directory for each file: the receiving app may still be reading an earlier one.
  const path = `${SHARED_DIRECTORY}/${crypto.createUuid()}/${filename}`;
  await cacheFiles.write(path, bytes);
  return cacheFiles.getUri(path);
}

/** For the launch only: Android reads a shared file after the share sheet has closed. */
export function purgeSharedFiles({ cacheFiles }: AppServices): Promise<void> {
  return cacheFiles.removeDirectory(SHARED_DIRECTORY);
}
