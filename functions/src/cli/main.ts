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

// A closed pipe, as in `operator … | head`, must not interrupt a command that is writing.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

runMain().catch((error: Error) => {
  if (!(error instanceof CommanderError)) console.error(`error: ${error.message}`);
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
});
