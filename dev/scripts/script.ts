import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

/** Keeps the Expo CLI off the network and out of the terminal's input. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const cleanupTasks: (() => Promise<unknown>)[] = [];

/** Runs `task` when the script ends, fails or is interrupted; the last registered runs first. */
export function registerCleanup(task: () => Promise<unknown>): void {
  cleanupTasks.unshift(task);
}

let pendingExit: Promise<never> | undefined;

function exitAfterCleanup(exitCode: number): void {
  pendingExit ??= (async () => {
    for (const task of cleanupTasks) await task().catch(console.error);
    return process.exit(exitCode);
  })();
}

/** Runs a script's body. A failure is one line on stderr and exit code 1. */
export function runScript(body: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitAfterCleanup(130));
  }
  body().then(
    () => exitAfterCleanup(0),
    (error: Error) => {
      if (!pendingExit) console.error(error.message);
      exitAfterCleanup(1);
    },
  );
}

/** Rejects unless the command exits with code 0. It is stopped if the script ends first. */
export async function runCommand(
  command: string,
  args: string[],
  options: Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> } = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  registerCleanup(async () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${command} ${args[0]} exited with code ${exitCode}`);
}

/** Imports each `.ts` file directly in `directory`, in name order, keyed by its base name. */
export async function importDirectory<Module>(directory: string): Promise<[string, Module][]> {
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.ts'));
  const modules: [string, Module][] = [];
  for (const fileName of fileNames.sort()) {
    modules.push([path.basename(fileName, '.ts'), await import(path.join(directory, fileName))]);
  }
  return modules;
}
