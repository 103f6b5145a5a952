import type { Database } from '../../storage/database';
import type { AppServices } from '../app-services';
import type { Session } from '../session';
import { createKeyring, type Keyring } from './keyring';

/** What every vault operation needs. It has no API client: the vault makes no request. */
export interface Vault {
  services: AppServices;
  database: Database;
  keyring: Keyring;
  /** Serialises the operations that write rows, files, the key or reminders. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createVault({ services, database }: Pick<Session, 'services' | 'database'>): Vault {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    services,
    database,
    keyring: createKeyring(services),
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
