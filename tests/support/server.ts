import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { startIsolatedServer } from '../../dev/backend/isolated-server';

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

/** The API and operator CLI on an empty Firestore project, stopped after the test. */
export async function startServer(settings = {}) {
  const server = await startIsolatedServer(settings);
  servers.push(server);
  return { ...server, http: supertest(server.url) };
}

export function createInstallationToken() {
  return randomBytes(32).toString('hex');
}
