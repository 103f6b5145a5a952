import type { SqlExecutor } from '../database';

export interface BlankFormRecord {
  code: string;
  version: string;
  sha256: string;
}

export async function findBlankFormRecord(
  database: SqlExecutor,
  code: string,
): Promise<BlankFormRecord | undefined> {
  const sql = 'SELECT * FROM blank_forms WHERE code = ?';
  return (await database.execute<BlankFormRecord>(sql, [code]))[0];
}

export async function saveBlankFormRecord(
  database: SqlExecutor,
  { code, version, sha256 }: BlankFormRecord,
): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO blank_forms VALUES (?, ?, ?)';
  await database.execute(sql, [code, version, sha256]);
}
