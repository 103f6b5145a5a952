import { startBackend } from '../backend/start-backend';
import { exportPreview } from '../browser/preview';
import { runCommand, runScript } from './script';

const ISOLATED_PROJECTS = ['node', 'app'];

/** These share the emulators' data and the stand-ins, so their files run one at a time. */
const SHARED_STATE_PROJECTS = ['acceptance-ios', 'acceptance-android', 'browser'];

runScript(async () => {
  await Promise.all([startBackend(), exportPreview()]);
  await runCommand('jest', ['--selectProjects', ...ISOLATED_PROJECTS]);
  await runCommand('jest', ['--runInBand', '--selectProjects', ...SHARED_STATE_PROJECTS]);
});
