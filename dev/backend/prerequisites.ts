import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '../ports';

export function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH: run "npm install -g firebase-tools@14".');
  }
  if (!findExecutable('java')) {
    throw new Error('Java is not on PATH: the Firestore emulator needs Java 17 or later.');
  }
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new Error(
      `Port ${port} (${name}) is in use: stop its process, or set EXPO_PUBLIC_PORT_OFFSET=100.`,
    );
  }
}
