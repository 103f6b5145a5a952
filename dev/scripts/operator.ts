import { DEV_SECRETS, EMULATOR_ENVIRONMENT } from '../backend/environment';
import { fetchDevSettings } from '../backend/start-backend';
import { runCommand, runScript } from './script';

runScript(async () => {
  await runCommand('tsx', ['functions/src/cli/main.ts', ...process.argv.slice(2)], {
    env: { ...EMULATOR_ENVIRONMENT, ...DEV_SECRETS, ...(await fetchDevSettings()) },
  });
});
