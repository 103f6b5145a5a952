import type { Database } from '../../storage/database';
import { createTaskQueue, type TaskQueue } from '../../utils/task-queue';
import type { AppServices } from '../app-services';
import type { Session } from '../session';
import { createKeyring, type Keyring } from './keyring';

/** What every vault operation needs. It has no API client: the vault makes no request. */
export interface Vault {
  services: AppServices;
  database: Database;
  keyring: Keyring;
  /** Serialises the operations that write rows, files, the key or reminders. Not reentrant. */
  runExclusive: TaskQueue;
}

export function createVault({ services, database }: Pick<Session, 'services' | 'database'>): Vault {
  return {
    services,
    database,
    keyring: createKeyring(services),
    runExclusive: createTaskQueue(),
  };
}
