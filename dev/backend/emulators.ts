import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildFunctions } from '../../functions/build';
import { PORTS, PROJECT_ID } from '../ports';
import { BUILD_DIRECTORY, registerCleanup, ROOT_DIRECTORY } from '../scripts/script';
import { DEV_SECRETS } from './environment';

/** A Firebase project of its own, so that no development setting can reach a deploy. */
const PROJECT_DIRECTORY = path.join(BUILD_DIRECTORY, `emulators-${PORTS.functions}`);
const FUNCTIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions');
const EMULATOR_LOG_PATH = path.join(PROJECT_DIRECTORY, 'emulators.log');

function writeDotenvFile(fileName: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  writeFileSync(path.join(FUNCTIONS_DIRECTORY, fileName), lines.join('\n'));
}

function writeProjectFiles(host: string, settings: Record<string, string>): void {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: PORTS.auth },
      functions: { host, port: PORTS.functions },
      firestore: { port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
      hub: { port: PORTS.emulatorHub },
      logging: { port: PORTS.emulatorLogging },
      eventarc: { port: PORTS.eventarc },
      tasks: { port: PORTS.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(PROJECT_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(PROJECT_DIRECTORY, 'firestore.rules'),
  );
  writeDotenvFile('.env.local', settings);
  writeDotenvFile('.secret.local', DEV_SECRETS);
}

/** Resolves when the emulators are ready. The functions are rebuilt when their source changes. */
export async function startEmulators(
  host: string,
  settings: Record<string, string>,
): Promise<void> {
  const buildContext = await buildFunctions(FUNCTIONS_DIRECTORY);
  registerCleanup(() => buildContext.dispose());
  await buildContext.watch();
  writeProjectFiles(host, settings);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  // Detached, so that Ctrl-C reaches it once, from the cleanup: a second signal skips its own.
  const child = spawn('firebase', args, {
    cwd: PROJECT_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      npm_config_offline: 'true',
    },
  });
  const exit = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGINT');
    return exit;
  });
  const log = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(log);
  child.stderr.pipe(log);

  await new Promise<void>((resolve, reject) => {
    const fail = (): void => reject(new Error(`The emulators failed: see ${EMULATOR_LOG_PATH}.`));
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function definition')) fail();
      if (output.includes('All emulators ready')) resolve();
    });
    exit.then(fail, fail);
  });
}
