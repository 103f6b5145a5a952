import { SessionClosedError } from './session-closed-error';

/** Logs an error that no screen can show. Work cut short by a closed session is expected. */
export function logError(error: unknown): void {
  if (!(error instanceof SessionClosedError)) console.warn(error);
}
