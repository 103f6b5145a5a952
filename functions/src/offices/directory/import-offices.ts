import { OFFICE_SERVICES } from '@parvis/contract/procedures/constants';
import { z } from 'zod';
import type { CommandContext } from '../../cli/command-context';
import { listOffices, saveDirectoryEntries, type DirectoryEntry } from '../repository';
import { convertRecord } from './convert-record';
import { readDirectoryRecords } from './read-records';

interface ImportOptions {
  departmentCode: string;
  source: string;
  /** Deletes the stored offices that are absent from this import. */
  prune: boolean;
}

const recordLabelSchema = z.object({ nom: z.string().min(1) });

function convertRecords(
  { printLine }: CommandContext,
  records: unknown[],
  departmentCode: string,
): Map<string, DirectoryEntry> {
  const entriesById = new Map<string, DirectoryEntry>();
  records.forEach((record, index) => {
    const name = recordLabelSchema.safeParse(record).data?.nom;
    const label = `record ${index + 1}${name ? ` (${name})` : ''}`;
    const conversion = convertRecord(record, departmentCode);
    if ('skipReason' in conversion) return printLine(`Skipped ${label}: ${conversion.skipReason}`);
    const { entry, warnings } = conversion;
    if (entriesById.has(entry.id)) return printLine(`Skipped ${label}: duplicate id ${entry.id}`);
    for (const warning of warnings) printLine(`Warning for ${label}: ${warning}`);
    entriesById.set(entry.id, entry);
  });
  return entriesById;
}

async function printMissingServices(
  context: CommandContext,
  departmentCode: string,
): Promise<void> {
  const offices = await listOffices(context, departmentCode);
  const missingServices = OFFICE_SERVICES.filter(
    (service) => !offices.some(({ services }) => services.includes(service)),
  );
  if (missingServices.length === 0) return;
  context.printLine(
    `No office offers ${missingServices.join(', ')}; see "operator offices update --services".`,
  );
}

/** Reads the whole source before its one write, so a failure changes nothing. */
export async function importOffices(
  context: CommandContext,
  { departmentCode, source, prune }: ImportOptions,
): Promise<void> {
  const { records, totalCount } = await readDirectoryRecords(source, departmentCode);
  if (records.length < totalCount) {
    const message = `${source} holds only ${records.length} of ${totalCount} records`;
    if (prune) throw new Error(`${message}, so --prune would delete existing offices`);
    context.printLine(`Warning: ${message}`);
  }
  const entriesById = convertRecords(context, records, departmentCode);
  if (entriesById.size === 0) {
    throw new Error(`The source has no office of department ${departmentCode}; nothing changed`);
  }

  const storedOffices = await listOffices(context, departmentCode);
  const absentOffices = storedOffices.filter(({ id }) => !entriesById.has(id));
  const deletedIds = prune ? absentOffices.map(({ id }) => id) : [];
  await saveDirectoryEntries(context, departmentCode, [...entriesById.values()], deletedIds);

  for (const { id, name } of absentOffices) {
    context.printLine(`${prune ? 'Deleted' : 'Kept'} ${id} (${name}): not in this import`);
  }
  const newCount = entriesById.size - (storedOffices.length - absentOffices.length);
  const skippedCount = records.length - entriesById.size;
  context.printLine(
    `Department ${departmentCode}: ${entriesById.size} imported (${newCount} new), ${skippedCount} skipped.`,
  );
  await printMissingServices(context, departmentCode);
}
