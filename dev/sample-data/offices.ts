import type { OfficeService } from '@parvis/contract/procedures/constants';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CommandContext } from '../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../functions/src/cli/program';
import { parseHours } from '../../functions/src/offices/hours';
import { saveDirectoryEntries, type DirectoryEntry } from '../../functions/src/offices/repository';

const IDENTITY_BOOKING_URL = 'https://rendezvouspasseport.ants.gouv.fr/';

/** Invented, unlike the offices. */
const WAIT_MINUTES_BY_ID = { 'prefecture-38185-01': 15, 'mairie-38185-01': 25 };

export function readSampleOffices(): DirectoryEntry[] {
  const csv = readFileSync(path.join(__dirname, 'offices/isere.csv'));
  return parse<Record<keyof DirectoryEntry, string>>(csv, { columns: true }).map((row) => ({
    ...row,
    lat: Number(row.lat),
    lng: Number(row.lng),
    services: row.services.split(' ') as OfficeService[],
    hours: row.hours ? parseHours(row.hours) : [],
    hoursNote: row.hoursNote || null,
    accessibility: row.accessibility || null,
    phone: row.phone || null,
    websiteUrl: row.websiteUrl || null,
  }));
}

export async function loadSampleData(context: CommandContext): Promise<void> {
  const offices = readSampleOffices();
  await saveDirectoryEntries(context, '38', offices);
  const commands = [
    ...offices
      .filter(({ services }) => services.includes('identity_documents'))
      .map(({ id }) => ['update', id, '--booking-url', IDENTITY_BOOKING_URL]),
    ...Object.entries(WAIT_MINUTES_BY_ID).map(([id, minutes]) => ['set-wait', id, `${minutes}`]),
  ];
  await Promise.all(commands.map((args) => runOperatorCommand(context, ['offices', ...args])));
}
