import type { QueryClient } from '@tanstack/react-query';
import { openDatabase, type Database } from '../storage/database';
import { createChecklistStore, type ChecklistStore } from '../stores/checklist-store';
import { createSettingsStore, type SettingsStore } from '../stores/settings-store';
import { logError } from '../utils/log-error';
import { createApiClient, type ApiClient } from './api/api-client';
import type { AppServices } from './app-services';
import { guardWrites } from './guard-writes';
import { createInstallationTokenGetter } from './installation-token';
import { createQueryClient, restoreQueries } from './query-client';

/** The app's state between a launch and a delete-all. */
export interface Session {
  services: AppServices;
  database: Database;
  api: ApiClient;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  checklistStore: ChecklistStore;
  /** Restores the cached queries that the launch left out. Later calls share the first one. */
  restoreDeferredQueries(): Promise<void>;
  /** Aborted by `close`. */
  signal: AbortSignal;
  /** Aborts requests and rejects every later write, so that work in flight stores nothing. */
  close(): Promise<void>;
}

export async function openSession(unguardedServices: AppServices): Promise<Session> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const services = guardWrites(unguardedServices, signal);
  const database = await openDatabase(services.sqlDriver);
  const [queryClient, settingsStore, checklistStore] = await Promise.all([
    createQueryClient(database),
    createSettingsStore(database),
    createChecklistStore(database),
  ]);
  const api = createApiClient({
    apiUrl: services.addresses.apiUrl,
    getInstallationToken: createInstallationTokenGetter(services),
    signal,
  });

  let restoration: Promise<void> | undefined;
  function restoreDeferredQueries(): Promise<void> {
    restoration ??= restoreQueries(queryClient, database, 'deferred').catch(logError);
    return restoration;
  }

  async function close(): Promise<void> {
    if (signal.aborted) return;
    abortController.abort();
    queryClient.clear();
    await database.close();
  }

  return {
    services,
    database,
    api,
    queryClient,
    settingsStore,
    checklistStore,
    restoreDeferredQueries,
    signal,
    close,
  };
}
