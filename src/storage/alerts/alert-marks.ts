import { type AlertSeverity } from '@parvis/contract/alerts/constants';
import { DAY_MS } from '@parvis/contract/time';
import type { AlertRead, AlertReads } from '../../domain/alerts/alert-list';
import type { SqlExecutor } from '../database';

const RETENTION_MS = 365 * DAY_MS;

export async function listAlertReads(database: SqlExecutor): Promise<AlertReads> {
  const rows = await database.execute<AlertRead & { alertId: string }>(
    'SELECT alert_id AS alertId, severity, read_at AS readAt FROM alert_reads',
  );
  return Object.fromEntries(rows.map(({ alertId, ...read }) => [alertId, read]));
}

export async function saveAlertRead(
  database: SqlExecutor,
  alertId: string,
  { severity, readAt }: AlertRead,
): Promise<void> {
  await database.execute('DELETE FROM alert_reads WHERE read_at < ?', [readAt - RETENTION_MS]);
  await database.execute('INSERT OR REPLACE INTO alert_reads VALUES (?, ?, ?)', [
    alertId,
    severity,
    readAt,
  ]);
}

/** Resolves to false if this alert has already been notified at this severity. */
export async function recordAlertNotification(
  database: SqlExecutor,
  alertId: string,
  severity: AlertSeverity,
  now: number,
): Promise<boolean> {
  await database.execute('DELETE FROM alert_notifications WHERE shown_at < ?', [
    now - RETENTION_MS,
  ]);
  const insertedRows = await database.execute(
    'INSERT OR IGNORE INTO alert_notifications VALUES (?, ?, ?) RETURNING alert_id',
    [alertId, severity, now],
  );
  return insertedRows.length > 0;
}
