import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';
import { importForms } from './import-forms';

export function registerFormCommands(program: Command, context: CommandContext): void {
  program
    .command('forms')
    .description('manage the blank Cerfa forms')
    .command('import [directory]')
    .description('load cerfa-CODE-VV.pdf files from a directory, or else from FORM_SOURCE_URL')
    .action((directory?: string) => importForms(context, directory));
}
