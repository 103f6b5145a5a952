import { SessionClosedError } from '../utils/session-closed-error';
import type { AppServices } from './app-services';

/** Returns `services` with the operations that persist data rejected once `signal` aborts. */
export function guardWrites(services: AppServices, signal: AbortSignal): AppServices {
  function guardWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ): (...parameters: Parameters) => Promise<void> {
    return (...parameters) =>
      signal.aborted ? Promise.reject(new SessionClosedError()) : write(...parameters);
  }

  const { documentFiles, cacheFiles, secureStorage, notifications } = services;
  return {
    ...services,
    documentFiles: { ...documentFiles, write: guardWrite(documentFiles.write) },
    cacheFiles: { ...cacheFiles, write: guardWrite(cacheFiles.write) },
    secureStorage: { ...secureStorage, write: guardWrite(secureStorage.write) },
    notifications: { ...notifications, schedule: guardWrite(notifications.schedule) },
  };
}
