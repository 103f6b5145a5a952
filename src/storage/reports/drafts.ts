import type { ReportDraft } from '../../domain/reports/report';
import type { SqlExecutor } from '../database';

export async function listDrafts(database: SqlExecutor): Promise<Map<string, ReportDraft>> {
  const rows = await database.execute<{ id: string; draft: string }>('SELECT * FROM report_drafts');
  return new Map(rows.map(({ id, draft }) => [id, JSON.parse(draft)]));
}

export async function saveDraft(
  database: SqlExecutor,
  key: string,
  draft: ReportDraft,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO report_drafts VALUES (?, ?)', [
    key,
    JSON.stringify(draft),
  ]);
}

export async function deleteDraft(database: SqlExecutor, key: string): Promise<void> {
  await database.execute('DELETE FROM report_drafts WHERE id = ?', [key]);
}
