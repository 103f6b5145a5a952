import { existsSync } from 'node:fs';
import path from 'node:path';
import { ensureBackend } from '../backend/start-backend';
import { runCommand, runScript } from './script';

runScript(async () => {
  const [directory, ...jestArgs] = process.argv.slice(2);
  if (!directory || !existsSync(directory)) {
    throw new Error('Usage: npm run test:reference -- DIRECTORY (an existing directory)');
  }
  await ensureBackend();
  await runCommand('jest', [...jestArgs, '--selectProjects', 'reference'], {
    env: { REFERENCE_DIRECTORY: path.resolve(directory) },
  });
});
