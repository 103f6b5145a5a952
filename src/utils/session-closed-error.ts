export class SessionClosedError extends Error {
  constructor() {
    super('The session is closed');
    this.name = 'SessionClosedError';
  }
}
