import type { SqlExecutor } from '../database';

/** The last push registration that the server acknowledged. Times are epoch milliseconds. */
export interface PushConfirmation {
  requestJson: string;
  confirmedAt: number;
  expiresAt: number;
  isDeliveryAvailable: boolean;
}

export async function findPushConfirmation(
  database: SqlExecutor,
): Promise<PushConfirmation | undefined> {
  const [row] = await database.execute<{
    request_json: string;
    confirmed_at: number;
    expires_at: number;
    is_delivery_available: number;
  }>('SELECT * FROM push_confirmation');
  return (
    row && {
      requestJson: row.request_json,
      confirmedAt: row.confirmed_at,
      expiresAt: row.expires_at,
      isDeliveryAvailable: row.is_delivery_available === 1,
    }
  );
}

export async function savePushConfirmation(
  database: SqlExecutor,
  { requestJson, confirmedAt, expiresAt, isDeliveryAvailable }: PushConfirmation,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO push_confirmation VALUES (1, ?, ?, ?, ?)', [
    requestJson,
    confirmedAt,
    expiresAt,
    Number(isDeliveryAvailable),
  ]);
}

export async function deletePushConfirmation(database: SqlExecutor): Promise<void> {
  await database.execute('DELETE FROM push_confirmation');
}
