import { CONTACT_KINDS } from '@parvis/contract/emergency/constants';
import type { Command } from 'commander';
import { z } from 'zod';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { parseInput } from '../http/errors';
import { decodeText } from '../shared/decode-text';
import { readSource } from '../shared/read-source';
import { CONTACT_COLUMNS } from './contact-row';
import { parseContacts } from './parse-contacts';
import { replaceContacts } from './repository';

const MAX_BYTE_COUNT = 2_000_000;

const importOptionsSchema = z.object({ maxDistance: z.coerce.number().positive() });

export function registerEmergencyCommands(program: Command, context: CommandContext): void {
  program
    .command('contacts')
    .description('manage the emergency centres')
    .command('import')
    .description('replace the centres of a department')
    .argument('<file_or_url>', `CSV with the columns ${CONTACT_COLUMNS.join(', ')}`)
    .requiredOption('--department <code>', 'the department to import')
    .option('--max-distance <km>', 'refuse a centre this far from the median position', '100')
    .action(async (source: string, options: { department: string }) => {
      const code = parseDepartmentCode(options.department);
      const { maxDistance } = parseInput(importOptionsSchema, options);
      const text = decodeText(await readSource(source, MAX_BYTE_COUNT));
      const contacts = parseContacts(text, maxDistance);
      await replaceContacts(context, code, contacts);
      const kindCounts = CONTACT_KINDS.map(
        (kind) => `${contacts.filter((contact) => contact.kind === kind).length} ${kind}`,
      );
      context.printLine(`Department ${code}: imported ${kindCounts.join(', ')}.`);
    });
}
