import type { CaseAnswers } from '@parvis/contract/procedures/schema';
import type { SqlExecutor } from '../database';

export interface ChecklistState {
  procedureId: string;
  /** Document ids. Those that no longer apply are retained, in case an answer changes back. */
  doneDocs: string[];
  caseAnswers: CaseAnswers;
  updatedAt: string;
}

interface ChecklistRow {
  procedure_id: string;
  done_docs: string;
  case_answers: string;
  updated_at: string;
}

export async function listChecklists(database: SqlExecutor): Promise<ChecklistState[]> {
  const rows = await database.execute<ChecklistRow>('SELECT * FROM checklists');
  return rows.map((row) => ({
    procedureId: row.procedure_id,
    doneDocs: JSON.parse(row.done_docs),
    caseAnswers: JSON.parse(row.case_answers),
    updatedAt: row.updated_at,
  }));
}

export async function saveChecklist(database: SqlExecutor, state: ChecklistState): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO checklists VALUES (?, ?, ?, ?)', [
    state.procedureId,
    JSON.stringify(state.doneDocs),
    JSON.stringify(state.caseAnswers),
    state.updatedAt,
  ]);
}
