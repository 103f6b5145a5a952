import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import type { VaultRecord } from '../../domain/vault/document';
import type { SqlExecutor } from '../database';

interface DocumentRow {
  id: string;
  type: VaultDocumentType;
  key_id: string;
  sealed_details: string;
  front_path: string;
  front_sha256: string;
  thumbnail_path: string;
  thumbnail_sha256: string;
  back_path: string | null;
  back_sha256: string | null;
  expires_on: string | null;
  remind_days_before: number;
  notification_id: string | null;
  remind_at: string | null;
  created_at: string;
  updated_at: string;
}

function parseRow(row: DocumentRow): VaultRecord {
  return {
    id: row.id,
    type: row.type,
    keyId: row.key_id,
    sealedDetails: row.sealed_details,
    front: { path: row.front_path, sha256: row.front_sha256 },
    thumbnail: { path: row.thumbnail_path, sha256: row.thumbnail_sha256 },
    back: row.back_path ? { path: row.back_path, sha256: row.back_sha256 ?? '' } : null,
    expiresOn: row.expires_on,
    remindDaysBefore: row.remind_days_before,
    notificationId: row.notification_id,
    remindAt: row.remind_at,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export async function listRecords(database: SqlExecutor): Promise<VaultRecord[]> {
  const sql = 'SELECT * FROM vault_documents ORDER BY created_at DESC';
  return (await database.execute<DocumentRow>(sql)).map(parseRow);
}

export async function findRecord(database: SqlExecutor, id: string): Promise<VaultRecord | null> {
  const sql = 'SELECT * FROM vault_documents WHERE id = ?';
  const [row] = await database.execute<DocumentRow>(sql, [id]);
  return row ? parseRow(row) : null;
}

export async function saveRecord(database: SqlExecutor, record: VaultRecord): Promise<void> {
  const row: DocumentRow = {
    id: record.id,
    type: record.type,
    key_id: record.keyId,
    sealed_details: record.sealedDetails,
    front_path: record.front.path,
    front_sha256: record.front.sha256,
    thumbnail_path: record.thumbnail.path,
    thumbnail_sha256: record.thumbnail.sha256,
    back_path: record.back?.path ?? null,
    back_sha256: record.back?.sha256 ?? null,
    expires_on: record.expiresOn,
    remind_days_before: record.remindDaysBefore,
    notification_id: record.notificationId,
    remind_at: record.remindAt,
    created_at: record.createdAt,
    updated_at: record.updatedAt,
  };
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  await database.execute(
    `INSERT OR REPLACE INTO vault_documents (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

export async function deleteRecord(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM vault_documents WHERE id = ?', [id]);
}
