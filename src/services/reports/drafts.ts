import {
  createDraftFromReport,
  createEmptyDraft,
  isDraftEmpty,
  NEW_DRAFT_KEY,
  type ReportDraft,
} from '../../domain/reports/report';
import { deleteDraft, listDrafts, saveDraft } from '../../storage/reports/drafts';
import { enqueueReport, findReport, type NewReport } from '../../storage/reports/reports';
import { logError } from '../../utils/log-error';
import type { Session } from '../session';
import { removeUnusedPhotoFiles, savePhotoFile } from './photo-files';

async function recoverPhotoPath(session: Session): Promise<string | null> {
  const photo = await session.services.photos.recoverPendingPhoto();
  return photo && savePhotoFile(session, photo);
}

/**
 * Runs once per launch, and returns whether the app was killed with a draft's picker open. Android's
 * pending photo may belong to the vault, so only such a draft asks for it, and only in this launch.
 */
export async function recoverDrafts(session: Session): Promise<boolean> {
  const drafts = [...(await listDrafts(session.database))];
  const interruptedDrafts = drafts.filter(([, draft]) => draft.isPickerOpen);
  for (const [key, draft] of interruptedDrafts) {
    const closedDraft = { ...draft, isPickerOpen: false };
    await storeDraft(session, key, closedDraft);
    const photoPath = await recoverPhotoPath(session).catch(logError);
    if (photoPath) await storeDraft(session, key, { ...closedDraft, photoPath });
  }
  await removeUnusedPhotoFiles(session).catch(logError);
  return interruptedDrafts.length > 0;
}

/** The saved draft, or else a fresh one. Null if `key` names no refused report. */
export async function openDraft(session: Session, key: string): Promise<ReportDraft | null> {
  const savedDraft = (await listDrafts(session.database)).get(key);
  if (savedDraft) return { ...savedDraft, isPickerOpen: false };
  if (key === NEW_DRAFT_KEY) return createEmptyDraft(session.services.crypto.createUuid());
  const report = await findReport(session.database, key);
  return report?.refusal ? createDraftFromReport(report) : null;
}

export function storeDraft({ database }: Session, key: string, draft: ReportDraft): Promise<void> {
  return isDraftEmpty(draft) ? deleteDraft(database, key) : saveDraft(database, key, draft);
}

export async function discardDraft(session: Session, key: string): Promise<void> {
  await deleteDraft(session.database, key);
  await removeUnusedPhotoFiles(session).catch(logError);
}

/** Turns the draft into a queued report in one transaction. */
export async function submitDraft(session: Session, key: string, report: NewReport): Promise<void> {
  await session.database.runTransaction(async (transaction) => {
    await enqueueReport(transaction, report);
    await deleteDraft(transaction, key);
  });
  await removeUnusedPhotoFiles(session).catch(logError);
}
