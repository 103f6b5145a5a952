import type { SqlConnection, SqlDriver, SqlValue } from '../services/device/sql-driver';
import { SessionClosedError } from '../utils/session-closed-error';
import { createTaskQueue } from '../utils/task-queue';
import { MIGRATIONS } from './migrations';

/** What a repository needs: the database, or one of its transactions. */
export type SqlExecutor = Pick<SqlConnection, 'execute'>;

export interface Database extends SqlExecutor {
  /** `task` must use only its `transaction` parameter: other statements wait for it to end. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after a full disk, and then rejects ROLLBACK.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  for (const [index, sql] of migrations.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${sql}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Statements run one at a time, so that none joins another caller's transaction. */
export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  const connection = await driver.open();
  try {
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const runExclusive = createTaskQueue();
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new SessionClosedError()) : runExclusive(task);
  }

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueTask(() => connection.execute<Row>(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(() => runInTransaction(connection, () => task(connection))),
    close() {
      const closing = enqueueTask(() => connection.close());
      isClosed = true;
      return closing;
    },
  };
}
