import { listDrafts } from '../../storage/reports/drafts';
import { listPhotoPaths } from '../../storage/reports/reports';
import type { Photo } from '../device/photos';
import type { Session } from '../session';

const PHOTO_DIRECTORY = 'reports';

/** Returns the path, which is relative to the document directory. */
export async function savePhotoFile({ services }: Session, photo: Photo): Promise<string> {
  const path = `${PHOTO_DIRECTORY}/${services.crypto.createUuid()}.jpg`;
  await services.documentFiles.write(path, photo.bytes);
  return path;
}

/** Must not run while a form is open, whose newest photo may not be in its draft yet. */
export async function removeUnusedPhotoFiles({ services, database }: Session): Promise<void> {
  const fileNames = await services.documentFiles.listFiles(PHOTO_DIRECTORY);
  if (fileNames.length === 0) return;
  // One transaction, so that a photo moving from a draft to a report is seen in one of them.
  const usedPaths = await database.runTransaction(async (transaction) => {
    const drafts = [...(await listDrafts(transaction)).values()];
    return new Set([
      ...drafts.map((draft) => draft.photoPath),
      ...(await listPhotoPaths(transaction)),
    ]);
  });
  for (const fileName of fileNames) {
    const path = `${PHOTO_DIRECTORY}/${fileName}`;
    if (!usedPaths.has(path)) await services.documentFiles.remove(path);
  }
}
