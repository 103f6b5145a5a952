import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => directories.forEach((name) => rmSync(name, { recursive: true, force: true })));

/** Deleted after the file's last test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'parvis-test-'));
  directories.push(directory);
  return directory;
}
