import type { AppServices } from './app-services';

const SHARED_DIRECTORY = 'shared';

/** Writes a file for another app and returns its URI. `sourceId` names what it is a copy of. */
export async function writeSharedFile(
  { cacheFiles, crypto }: AppServices,
  sourceId: string,
  filename: string,
  bytes: Uint8Array,
): Promise<string> {
  // A directory for each file: the receiving app may still be reading an earlier one.
  const path = `${SHARED_DIRECTORY}/${sourceId}/${crypto.createUuid()}/${filename}`;
  await cacheFiles.write(path, bytes);
  return cacheFiles.getUri(path);
}

export function removeSharedFiles({ cacheFiles }: AppServices, sourceId: string): Promise<void> {
  return cacheFiles.removeDirectory(`${SHARED_DIRECTORY}/${sourceId}`);
}

/** For the launch only: Android reads a shared file after the share sheet has closed. */
export function purgeSharedFiles({ cacheFiles }: AppServices): Promise<void> {
  return cacheFiles.removeDirectory(SHARED_DIRECTORY);
}
