import type { FormDraft } from '../../domain/forms/drafts';
import type { SqlExecutor } from '../database';

interface DraftRow {
  id: string;
  form_code: string;
  fields: string;
  step_id: string;
  updated_at: string;
}

/** The most recently edited first. */
export async function listDrafts(database: SqlExecutor): Promise<FormDraft[]> {
  const rows = await database.execute<DraftRow>(
    'SELECT * FROM form_drafts ORDER BY updated_at DESC',
  );
  return rows.map((row) => ({
    id: row.id,
    formCode: row.form_code,
    fields: JSON.parse(row.fields),
    stepId: row.step_id,
    updatedAt: row.updated_at,
  }));
}

export async function saveDraft(database: SqlExecutor, draft: FormDraft): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO form_drafts VALUES (?, ?, ?, ?, ?)', [
    draft.id,
    draft.formCode,
    JSON.stringify(draft.fields),
    draft.stepId,
    draft.updatedAt,
  ]);
}

export async function deleteDraft(database: SqlExecutor, draftId: string): Promise<void> {
  await database.execute('DELETE FROM form_drafts WHERE id = ?', [draftId]);
}
