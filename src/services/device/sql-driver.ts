import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'parvis.db';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, which are none for most writes. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  open(): Promise<SqlConnection>;
  /** The connection must be closed first. */
  deleteDatabase(): Promise<void>;
}

export const deviceSqlDriver: SqlDriver = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      executeScript: (sql) => database.execAsync(sql),
      execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
