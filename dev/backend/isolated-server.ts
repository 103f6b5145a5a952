import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createApp } from '../../functions/src/app';
import type { CommandContext } from '../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../functions/src/cli/program';
import { createServerContext } from '../../functions/src/context';
import { LOOPBACK_HOST } from '../ports';
import { startHttpServer } from '../stand-ins/stand-in';
import { DEV_SECRETS, EMULATOR_ENVIRONMENT } from './environment';

export interface IsolatedServer {
  url: string;
  /** Assign `getNow` or an `environment` entry to change what the server sees. */
  context: CommandContext;
  /** Runs the operator CLI and returns what it printed. */
  runOperator(...args: string[]): Promise<string>;
  stop(): Promise<void>;
}

/** The Express app in this process, on an empty project of its own in the Firestore emulator. */
export async function startIsolatedServer(
  settings: Record<string, string> = {},
): Promise<IsolatedServer> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const firebaseApp = initializeApp({ projectId }, projectId);
  const context: CommandContext = {
    ...createServerContext(firebaseApp, { ...DEV_SECRETS, ...settings }),
    printLine: () => undefined,
  };
  const server = await startHttpServer(createApp(context), 0, LOOPBACK_HOST);

  return {
    url: `http://${LOOPBACK_HOST}:${server.port}`,
    context,
    async runOperator(...args) {
      const lines: string[] = [];
      await runOperatorCommand({ ...context, printLine: (line) => void lines.push(line) }, args);
      return lines.join('\n');
    },
    async stop() {
      await server.stop();
      await deleteApp(firebaseApp);
    },
  };
}
