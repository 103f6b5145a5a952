import path from 'node:path';
import { createReportSender } from '../../../src/services/reports/report-sender';
import { openDatabase } from '../../../src/storage/database';
import { createTestFileStore } from '../file-store';
import { createTestSqlDriver } from '../sql-driver';

/** One launch's sender on the files in `directory`. `createApi` receives the session's signal. */
export async function launchSender(directory, createApi, options = {}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const database = await openDatabase(createTestSqlDriver(path.join(directory, 'parvis.db')));
  const documentFiles = createTestFileStore(path.join(directory, 'documents'));
  const session = { database, signal, services: { documentFiles }, api: createApi(signal) };
  const sender = createReportSender(session, {
    isOnline: () => true,
    getNow: () => Date.now(),
    onReportChange: async () => undefined,
    ...options,
  });
  return {
    ...session,
    ...sender,
    async kill() {
      if (signal.aborted) return;
      abortController.abort();
      await database.close();
    },
  };
}
