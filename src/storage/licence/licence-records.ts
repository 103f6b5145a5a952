import type { LicenceStatus, PointsBalance } from '@parvis/contract/licence/schema';
import type { SqlExecutor } from '../database';

export interface LicenceLookup extends LicenceStatus {
  nephNumber: string;
}

/** The last balance and the last look-up; each is null until read, and once erased. */
export interface LicenceRecords {
  balance: PointsBalance | null;
  lookup: LicenceLookup | null;
}

export async function readLicenceRecords(database: SqlExecutor): Promise<LicenceRecords> {
  const [balance = null] = await database.execute<PointsBalance>(
    'SELECT points, checked_at AS checkedAt FROM licence_balance',
  );
  const [lookup = null] = await database.execute<LicenceLookup>(
    `SELECT neph_number AS nephNumber, exam_result AS examResult,
       production_status AS productionStatus, checked_at AS checkedAt
     FROM licence_lookup`,
  );
  return { balance, lookup };
}

export async function saveBalance(database: SqlExecutor, balance: PointsBalance): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO licence_balance VALUES (1, ?, ?)', [
    balance.points,
    balance.checkedAt,
  ]);
}

export async function deleteBalance(database: SqlExecutor): Promise<void> {
  await database.execute('DELETE FROM licence_balance');
}

export async function saveLookup(database: SqlExecutor, lookup: LicenceLookup): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO licence_lookup VALUES (1, ?, ?, ?, ?)', [
    lookup.nephNumber,
    lookup.examResult,
    lookup.productionStatus,
    lookup.checkedAt,
  ]);
}

export async function deleteLookup(database: SqlExecutor): Promise<void> {
  await database.execute('DELETE FROM licence_lookup');
}
