import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { assertPortsFree } from '../backend/prerequisites';
import { startBackend } from '../backend/start-backend';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../ports';
import { EXPO_ENVIRONMENT, runCommand, runScript } from './script';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

runScript(async () => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  const publicHost = values.lan ? findLanAddress() : LOOPBACK_HOST;
  await assertPortsFree({ metro: PORTS.metro });
  await startBackend({ bindHost: values.lan ? '0.0.0.0' : LOOPBACK_HOST, publicHost });

  console.log(`\nAPI               ${getFunctionsUrl(publicHost)}/api`);
  console.log(`Stand-in console  http://${LOOPBACK_HOST}:${PORTS.console}`);
  if (values['backend-only']) return new Promise(() => undefined);
  console.log(`Browser preview   http://localhost:${PORTS.metro}`);
  console.log(`Development build http://${publicHost}:${PORTS.metro}\nCtrl-C stops everything.\n`);

  const hostOption = values.lan ? '--lan' : '--localhost';
  // `--offline` excludes the host options, so the same mode is set through the environment.
  return runCommand('expo', ['start', 'dev', hostOption, '--port', String(PORTS.metro)], {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: publicHost, BROWSER: 'none' },
  });
});
