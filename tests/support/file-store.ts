import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export function createTestFileStore(rootDirectory) {
  const resolvePath = (relativePath) => path.join(rootDirectory, relativePath);
  const remove = async (relativePath) =>
    rmSync(resolvePath(relativePath), { recursive: true, force: true });
  return {
    async write(relativePath, bytes) {
      mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
      writeFileSync(resolvePath(relativePath), bytes);
    },
    async read(relativePath) {
      const filePath = resolvePath(relativePath);
      return existsSync(filePath) ? new Uint8Array(readFileSync(filePath)) : null;
    },
    remove,
    removeDirectory: remove,
    async listFiles(relativePath) {
      if (!existsSync(resolvePath(relativePath))) return [];
      const entries = readdirSync(resolvePath(relativePath), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    getUri: async (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
  };
}
