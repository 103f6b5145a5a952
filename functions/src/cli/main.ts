import { CommanderError } from 'commander';
import { createServerContext } from '../context';
import { runOperatorCommand } from './program';

async function runMain(): Promise<void> {
  const args = process.argv.slice(2);
  const isHelpRequest = args.length === 0 || args.includes('--help');
  if (!process.env.GOOGLE_CLOUD_PROJECT && !isHelpRequest) {
    throw new Error('GOOGLE_CLOUD_PROJECT is not set: name the Firebase project to operate on');
  }
  await runOperatorCommand({ ...createServerContext(), printLine: console.log }, args);
}

runMain().catch((error: Error) => {
  if (!(error instanceof CommanderError)) console.error(`error: ${error.message}`);
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
});
