import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';
import { publishProcedures } from './publish';

export function registerContentCommands(program: Command, context: CommandContext): void {
  program
    .command('content')
    .description('manage the procedures')
    .command('publish')
    .description('validate content/procedures and replace the published catalogue')
    .action(async () => {
      await publishProcedures(context, PROCEDURES);
      context.printLine(`Published ${PROCEDURES.length} procedures.`);
    });
}
