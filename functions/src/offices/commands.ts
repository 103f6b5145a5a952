import { officeIdSchema } from '@parvis/contract/offices/schema';
import { OFFICE_SERVICES } from '@parvis/contract/procedures/constants';
import { matchesQuery } from '@parvis/contract/text';
import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { parseInput } from '../http/errors';
import { importOffices } from './directory/import-offices';
import { DIRECTORY_API_URL } from './directory/read-records';
import { OVERRIDABLE_FIELDS, updateOptionsSchema, waitArgumentsSchema } from './override-options';
import {
  getOffice,
  listOffices,
  updateOfficeOverrides,
  type OfficeOverrides,
  type OfficeRecord,
} from './repository';

function formatOffice({ id, name, services, waitMinutes, bookingUrl }: OfficeRecord): string {
  const wait = waitMinutes === null ? 'none' : `${waitMinutes} min`;
  return `${id} ${name}: services ${services.join(',') || 'none'}; wait ${wait}; booking ${bookingUrl ?? 'none'}`;
}

export function registerOfficeCommands(program: Command, context: CommandContext): void {
  async function applyOverrides(
    input: string,
    overrides: OfficeOverrides,
    resetFields?: (keyof OfficeOverrides)[],
  ): Promise<void> {
    const id = parseInput(officeIdSchema, input);
    await updateOfficeOverrides(context, id, overrides, resetFields);
    context.printLine(formatOffice(await getOffice(context, id)));
  }

  const offices = program.command('offices').description('import and update offices');
  offices
    .command('import')
    .description('import offices from the national directory, keeping what the operator set')
    .argument('[file_or_url]', 'records in the format of the directory API', DIRECTORY_API_URL)
    .requiredOption('--department <code>', 'the department to import')
    .option('--prune', 'delete the offices that are absent from this import', false)
    .action((source: string, { department, prune }: { department: string; prune: boolean }) =>
      importOffices(context, { departmentCode: parseDepartmentCode(department), source, prune }),
    );
  offices
    .command('list')
    .description('list the offices of a department, with their ids')
    .argument('[query]', 'words of the name or address', '')
    .requiredOption('--department <code>', 'the department to list')
    .action(async (query: string, { department }: { department: string }) => {
      for (const office of await listOffices(context, parseDepartmentCode(department))) {
        const text = `${office.name} ${office.address}`;
        if (matchesQuery(text, query)) context.printLine(formatOffice(office));
      }
    });
  offices
    .command('set-wait <id> <minutes>')
    .description('set the current waiting time, or clear it with "none"')
    .action((id: string, minutes: string) => {
      const waitMinutes = parseInput(waitArgumentsSchema, { minutes }).minutes;
      const waitUpdatedAt = waitMinutes === null ? null : context.getNow().toISOString();
      return applyOverrides(id, { waitMinutes, waitUpdatedAt });
    });
  offices
    .command('update <id>')
    .description('set details that imports do not overwrite; the value "none" clears one')
    .option('--booking-url <url>', 'the page that Book online opens')
    .option('--accessibility <text>', 'notes for people with reduced mobility, in French')
    .option('--services <list>', `comma-separated, among ${OFFICE_SERVICES.join(', ')}`)
    .option('--phone <number>', 'the public line')
    .option('--hours <ranges>', 'such as "mon-fri 08:30-12:30 14:00-16:00; sat 09:00-12:00"')
    .option('--hours-note <text>', 'shown under the hours, in French')
    .option('--reset <list>', `return to the directory's ${OVERRIDABLE_FIELDS.join(', ')}`)
    .action((id: string, options: unknown) => {
      const { reset, ...overrides } = parseInput(updateOptionsSchema, options);
      return applyOverrides(id, overrides, reset);
    });
}
