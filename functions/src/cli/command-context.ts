import type { ServerContext } from '../context';

export interface CommandContext extends ServerContext {
  printLine(line: string): void;
}
