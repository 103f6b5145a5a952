import type { SqlExecutor } from './database';

export interface CachedQuery {
  queryKey: readonly unknown[];
  data: unknown;
  /** Epoch milliseconds of the successful fetch. */
  updatedAt: number;
}

/** The queries whose key starts with one of `names`. */
export async function listCachedQueries(
  database: SqlExecutor,
  names: string[],
): Promise<CachedQuery[]> {
  const rows = await database.execute<{ key: string; data: string; updated_at: number }>(
    'SELECT key, data, updated_at FROM query_cache WHERE key ->> 0 IN (SELECT value FROM json_each(?))',
    [JSON.stringify(names)],
  );
  return rows.map((row) => ({
    queryKey: JSON.parse(row.key),
    data: JSON.parse(row.data),
    updatedAt: row.updated_at,
  }));
}

export async function saveCachedQuery(database: SqlExecutor, query: CachedQuery): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO query_cache VALUES (?, ?, ?)', [
    JSON.stringify(query.queryKey),
    JSON.stringify(query.data),
    query.updatedAt,
  ]);
}
