import { emailSchema } from '@parvis/contract/email';
import { textSchema, webUrlSchema } from '@parvis/contract/primitives';
import type { Command } from 'commander';
import { z } from 'zod';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { parseInput } from '../http/errors';
import {
  getDepartment,
  listDepartments,
  updateDepartment,
  type DepartmentRecord,
} from './repository';

const changesSchema = z
  .object({
    websiteUrl: webUrlSchema.optional(),
    newsFeedId: textSchema.optional(),
    dutyEmail: emailSchema.optional(),
  })
  .refine((changes) => Object.keys(changes).length > 0, 'Expected at least one option');

function formatDepartment(department: DepartmentRecord): string {
  const { code, name, active, websiteUrl, newsFeedId, dutyEmail = 'not set' } = department;
  const state = active ? 'active' : 'inactive';
  return `${code} ${name}: ${state}; website ${websiteUrl}; feed ${newsFeedId}; duty e-mail ${dutyEmail}`;
}

export function registerDepartmentCommands(program: Command, context: CommandContext): void {
  async function applyChanges(input: string, changes: Partial<DepartmentRecord>): Promise<void> {
    const code = parseDepartmentCode(input);
    await updateDepartment(context, code, changes);
    context.printLine(formatDepartment(await getDepartment(context, code)));
  }

  const departments = program.command('departments').description('open and configure departments');
  departments
    .command('list')
    .description('list the active departments')
    .action(async () => {
      for (const department of await listDepartments(context)) {
        if (department.active) context.printLine(formatDepartment(department));
      }
    });
  departments
    .command('activate <code>')
    .description('let residents choose a department')
    .action((code: string) => applyChanges(code, { active: true }));
  departments
    .command('deactivate <code>')
    .description('stop serving a department')
    .action((code: string) => applyChanges(code, { active: false }));
  departments
    .command('update <code>')
    .description('change the settings of a department')
    .option('--website-url <url>', 'the page that the Website tile opens')
    .option('--news-feed-id <id>', 'the id of its news feed')
    .option('--duty-email <address>', 'the address that receives citizen reports')
    .action((code: string, options: unknown) =>
      applyChanges(code, parseInput(changesSchema, options)),
    );
}
