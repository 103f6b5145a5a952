import { deleteDraft } from '../../storage/reports/drafts';
import { deleteReport } from '../../storage/reports/reports';
import { logError } from '../../utils/log-error';
import type { Session } from '../session';
import { removeUnusedPhotoFiles } from './photo-files';

/** Deletes the phone's copy, with its photo and any draft that edits it. */
export async function discardReport(session: Session, localId: string): Promise<void> {
  await session.database.runTransaction(async (transaction) => {
    await deleteReport(transaction, localId);
    await deleteDraft(transaction, localId);
  });
  await removeUnusedPhotoFiles(session).catch(logError);
}
