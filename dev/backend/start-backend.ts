import path from 'node:path';
import type { CommandContext } from '../../functions/src/cli/command-context';
import { createServerContext } from '../../functions/src/context';
import { LOOPBACK_HOST, PORTS } from '../ports';
import { importDirectory, registerCleanup, ROOT_DIRECTORY } from '../scripts/script';
import { startConsole } from '../stand-ins/console/start-console';
import type { Hosts, StandIn, StandInModule } from '../stand-ins/stand-in';
import { startEmulators } from './emulators';
import { DEV_SECRETS, EMULATOR_ENVIRONMENT } from './environment';
import { assertEmulatorPrerequisites, assertPortsFree, isPortFree } from './prerequisites';

interface SampleDataModule {
  loadSampleData(context: CommandContext): Promise<void>;
}

const LOOPBACK_HOSTS: Hosts = { bindHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST };

/** Starts each file of `stand-ins/servers/`. */
async function startStandIns(hosts: Hosts, context: CommandContext): Promise<Map<string, StandIn>> {
  const directory = path.join(ROOT_DIRECTORY, 'dev/stand-ins/servers');
  const standIns = new Map<string, StandIn>();
  for (const [name, { startStandIn }] of await importDirectory<StandInModule>(directory)) {
    const standIn = await startStandIn({ ...hosts, context });
    registerCleanup(() => standIn.stop());
    standIns.set(name, standIn);
  }
  return standIns;
}

/** Starts the stand-ins, the emulators and the console, and loads each file of `sample-data/`. */
export async function startBackend(hosts = LOOPBACK_HOSTS): Promise<void> {
  const { metro: _metroPort, ...backendPorts } = PORTS;
  assertEmulatorPrerequisites();
  await assertPortsFree(backendPorts);
  console.log('Starting the emulators and stand-ins…');

  Object.assign(process.env, EMULATOR_ENVIRONMENT, DEV_SECRETS);
  const context: CommandContext = { ...createServerContext(), printLine: () => undefined };
  const standIns = await startStandIns(hosts, context);
  const settings = Object.assign({}, ...[...standIns.values()].map((standIn) => standIn.settings));
  Object.assign(process.env, settings);
  await startEmulators(hosts.bindHost, settings);

  const directory = path.join(ROOT_DIRECTORY, 'dev/sample-data');
  for (const [, { loadSampleData }] of await importDirectory<SampleDataModule>(directory)) {
    await loadSampleData(context);
  }
  registerCleanup(await startConsole(standIns, settings));
}

/** Reuses the backend of a running `npm run dev`, and otherwise starts one. */
export async function ensureBackend(): Promise<void> {
  if (await isPortFree(PORTS.console)) return startBackend();
  Object.assign(process.env, EMULATOR_ENVIRONMENT, DEV_SECRETS, await fetchDevSettings());
}

/** The functions' settings, as the running backend has them. */
export async function fetchDevSettings(): Promise<Record<string, string>> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.console}/api/settings`).catch(
    () => {
      throw new Error(`Nothing answers on port ${PORTS.console}: start "npm run dev" first.`);
    },
  );
  return (await response.json()) as Record<string, string>;
}
