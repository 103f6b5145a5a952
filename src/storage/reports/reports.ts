import { computeDeadline, isLegalTransition } from '@parvis/contract/reports/rules';
import type { ReportContent, ReportProgress, ReportReceipt } from '@parvis/contract/reports/schema';
import type { Refusal, Report } from '../../domain/reports/report';
import type { SqlExecutor } from '../database';

const SELECT_REPORTS = `
  SELECT local_id AS localId, server_id AS serverId, department_code AS departmentCode, category,
    description, lat, lng, address, photo_path AS photoPath, status, created_at AS createdAt,
    sent_at AS sentAt, deadline_at AS deadlineAt, forwarded_at AS forwardedAt,
    forwarded_to AS forwardedTo, resolved_at AS resolvedAt, resolution_note AS resolutionNote,
    refusal
  FROM reports`;

export type NewReport = ReportContent &
  Pick<Report, 'localId' | 'departmentCode' | 'photoPath' | 'createdAt'>;

export async function findReport(database: SqlExecutor, localId: string): Promise<Report | null> {
  const [report] = await database.execute<Report>(`${SELECT_REPORTS} WHERE local_id = ?`, [
    localId,
  ]);
  return report ?? null;
}

/** Newest first. */
export function listLatestReports(database: SqlExecutor, maxCount: number): Promise<Report[]> {
  return database.execute(`${SELECT_REPORTS} ORDER BY created_at DESC LIMIT ?`, [maxCount]);
}

/** The queue without its refused reports, oldest first. */
export async function listSendableIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ local_id: string }>(
    "SELECT local_id FROM reports WHERE status = 'queued' AND refusal IS NULL ORDER BY created_at",
  );
  return rows.map((row) => row.local_id);
}

/** The reports accepted after `instant` whose status can still change. */
export async function listOpenIds(database: SqlExecutor, instant: string): Promise<string[]> {
  const rows = await database.execute<{ local_id: string }>(
    "SELECT local_id FROM reports WHERE status IN ('sent', 'received', 'forwarded') AND sent_at > ?",
    [instant],
  );
  return rows.map((row) => row.local_id);
}

/** Omits refused reports, which spent no quota. */
export async function listCreationTimes(database: SqlExecutor, after: string): Promise<string[]> {
  const rows = await database.execute<{ created_at: string }>(
    'SELECT created_at FROM reports WHERE created_at > ? AND refusal IS NULL',
    [after],
  );
  return rows.map((row) => row.created_at);
}

export async function listPhotoPaths(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ photo_path: string }>(
    'SELECT photo_path FROM reports WHERE photo_path IS NOT NULL',
  );
  return rows.map((row) => row.photo_path);
}

/** Reports that exist only on this phone: queued, or refused by the server. */
export async function countUnsentReports(database: SqlExecutor): Promise<number> {
  const [row] = await database.execute<{ count: number }>(
    "SELECT COUNT(*) AS count FROM reports WHERE status = 'queued'",
  );
  return row?.count ?? 0;
}

/** Replaces a refused report with the same `localId`, and leaves any other one unchanged. */
export async function enqueueReport(database: SqlExecutor, report: NewReport): Promise<void> {
  const { localId, departmentCode, category, description, lat, lng, address } = report;
  await database.execute('DELETE FROM reports WHERE local_id = ? AND refusal IS NOT NULL', [
    localId,
  ]);
  await database.execute(
    `INSERT INTO reports
      (local_id, department_code, category, description, lat, lng, address, photo_path, created_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [
      localId,
      departmentCode,
      category,
      description,
      lat,
      lng,
      address,
      report.photoPath,
      report.createdAt,
    ],
  );
}

export async function markSent(
  database: SqlExecutor,
  localId: string,
  { serverId, receivedAt }: ReportReceipt,
): Promise<void> {
  await database.execute(
    `UPDATE reports SET status = 'sent', server_id = ?, sent_at = ?, deadline_at = ?, retry_at = NULL
    WHERE local_id = ? AND status = 'queued'`,
    [serverId, receivedAt, computeDeadline(receivedAt), localId],
  );
}

export async function markRefused(
  database: SqlExecutor,
  localId: string,
  refusal: Refusal,
): Promise<void> {
  await database.execute('UPDATE reports SET refusal = ? WHERE local_id = ?', [refusal, localId]);
}

/** Records a `Retry-After` on the whole queue, so that it outlasts a restart and a deletion. */
export async function saveRetryTime(database: SqlExecutor, retryAt: string): Promise<void> {
  await database.execute("UPDATE reports SET retry_at = ? WHERE status = 'queued'", [retryAt]);
}

export async function findRetryTime(database: SqlExecutor): Promise<string | null> {
  const [row] = await database.execute<{ retry_at: string | null }>(
    "SELECT MAX(retry_at) AS retry_at FROM reports WHERE status = 'queued'",
  );
  return row?.retry_at ?? null;
}

/** Ignores `progress` unless it moves the status forwards. Returns whether the report changed. */
export async function applyProgress(
  transaction: SqlExecutor,
  progress: ReportProgress,
): Promise<boolean> {
  const { localId, status, forwardedAt, forwardedTo, resolvedAt, resolutionNote } = progress;
  const report = await findReport(transaction, localId);
  if (!report || !isLegalTransition(report.status, status)) return false;
  await transaction.execute(
    `UPDATE reports SET status = ?, forwarded_at = ?, forwarded_to = ?, resolved_at = ?,
      resolution_note = ? WHERE local_id = ?`,
    [status, forwardedAt, forwardedTo, resolvedAt, resolutionNote, localId],
  );
  return true;
}

export async function deleteReport(database: SqlExecutor, localId: string): Promise<void> {
  await database.execute('DELETE FROM reports WHERE local_id = ?', [localId]);
}
