import BetterSqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';

/** better-sqlite3's error class comes from the first test file's realm, which breaks `toThrow`. */
async function rethrowErrors(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message, { cause: error });
  }
}

export function createTestSqlDriver(databasePath) {
  return {
    async open() {
      const database = new BetterSqlite(databasePath);
      database.pragma('synchronous = OFF');
      return {
        executeScript: (sql) => rethrowErrors(() => void database.exec(sql)),
        execute: (sql, parameters = []) =>
          rethrowErrors(() => {
            const statement = database.prepare(sql);
            if (statement.reader) return statement.all(parameters).map((row) => ({ ...row }));
            statement.run(parameters);
            return [];
          }),
        close: async () => void database.close(),
      };
    },
    deleteDatabase: async () => rmSync(databasePath),
  };
}
