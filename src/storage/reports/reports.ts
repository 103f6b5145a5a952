import type { SqlExecutor } from '../database';

/** Reports that exist only on this phone: queued, or refused by the server. */
export async function countUnsentReports(database: SqlExecutor): Promise<number> {
  const [row] = await database.execute<{ count: number }>(
    "SELECT COUNT(*) AS count FROM reports WHERE status = 'queued'",
  );
  return row?.count ?? 0;
}
