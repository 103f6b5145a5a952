export class SessionClosedError extends Error {
  constructor() {
    super('The session is closed');
    this.name = 'SessionClosedError';
  }
}

/** Logs an error that no screen can show. Work cut short by a closed session is expected. */
export function reportError(error: unknown): void {
  if (!(error instanceof SessionClosedError)) console.warn(error);
}
