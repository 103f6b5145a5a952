import { computeDistanceKm, hasCoordinates, type Coordinates } from '@parvis/contract/distance';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { normalizeText } from '@parvis/contract/text';
import { parse } from 'csv-parse/sync';
import { CONTACT_COLUMNS, contactRowSchema } from './contact-row';

const DELIMITERS = [',', ';', '\t'];
/** Keeps the department's document under Firestore's 1 MiB limit. */
const MAX_CONTACT_COUNT = 1500;

interface Row {
  lineNumber: number;
  cells: string[];
}

interface ContactLine {
  lineNumber: number;
  contact: EmergencyContact;
}

function isHeader(cells: string[]): boolean {
  return CONTACT_COLUMNS.every((column) => cells.map(normalizeText).includes(column));
}

/** The header and the rows after it, split on the delimiter that the header uses. */
function readTable(text: string): { columns: string[]; rows: Row[] } {
  const lines = text.split(/\r\n|\r|\n/);
  for (const delimiter of DELIMITERS) {
    const headerIndex = lines.findIndex((line) => isHeader(line.split(delimiter)));
    if (headerIndex === -1) continue;
    const rows: Row[] = [];
    parse(lines.join('\n'), {
      delimiter,
      from_line: headerIndex + 1,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(record, { lines: lineNumber }) {
        const cells = record.map((cell) =>
          cell
            .normalize()
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
        );
        rows.push({ lineNumber, cells });
        return null;
      },
    });
    return { columns: rows[0]?.cells.map(normalizeText) ?? [], rows: rows.slice(1) };
  }
  throw new Error(`No header line has the columns ${CONTACT_COLUMNS.join(', ')}`);
}

/** Returns the row's contact, or a message that names the faulty cell. */
function convertRow(columns: string[], cells: string[]): EmergencyContact | string {
  if (cells.slice(columns.length).some(Boolean)) {
    return `${cells.length} cells for ${columns.length} columns; quote a cell that holds the delimiter`;
  }
  const values = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? '']));
  const { data, error } = contactRowSchema.safeParse(values);
  if (data) return data;
  return error.issues
    .map(({ path: [column], message }) =>
      column ? `${String(column)} "${values[String(column)]}": ${message}` : message,
    )
    .join('; ');
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

function isInMainlandFrance({ lat, lng }: Coordinates): boolean {
  return lat > 41 && lat < 51.5 && lng > -5.5 && lng < 10;
}

/** A misplaced centre would be offered as the nearest one. A poison centre serves a whole region. */
function findPositionErrors(lines: ContactLine[], maxDistanceKm: number): string[] {
  const centres = lines.map(({ contact }) => contact).filter(hasCoordinates);
  const median = {
    lat: getMedian(centres.map(({ lat }) => lat)),
    lng: getMedian(centres.map(({ lng }) => lng)),
  };
  return lines.flatMap(({ lineNumber, contact }) => {
    if (!hasCoordinates(contact)) return [];
    if (isInMainlandFrance({ lat: contact.lng, lng: contact.lat })) {
      return [`line ${lineNumber}: lat ${contact.lat} and lng ${contact.lng} are swapped`];
    }
    const distanceKm = Math.round(computeDistanceKm(median, contact));
    if (contact.kind === 'poison' || distanceKm <= maxDistanceKm) return [];
    return [
      `line ${lineNumber}: ${contact.name} is ${distanceKm} km from the median position; correct it or raise --max-distance`,
    ];
  });
}

/** Parses a CSV file of centres. Throws one error that lists every faulty line. */
export function parseContacts(text: string, maxDistanceKm: number): EmergencyContact[] {
  const { columns, rows } = readTable(text);
  if (rows.length === 0 || rows.length > MAX_CONTACT_COUNT) {
    throw new Error(`Expected 1 to ${MAX_CONTACT_COUNT} rows, found ${rows.length}`);
  }

  const errors: string[] = [];
  const linesById = new Map<string, ContactLine>();
  for (const { lineNumber, cells } of rows) {
    const contact = convertRow(columns, cells);
    if (typeof contact === 'string') {
      errors.push(`line ${lineNumber}: ${contact}`);
      continue;
    }
    const earlierLine = linesById.get(contact.id);
    if (earlierLine) errors.push(`line ${lineNumber}: duplicate of line ${earlierLine.lineNumber}`);
    else linesById.set(contact.id, { lineNumber, contact });
  }

  const lines = [...linesById.values()];
  errors.push(...findPositionErrors(lines, maxDistanceKm));
  if (errors.length > 0) throw new Error(`Nothing was imported:\n${errors.join('\n')}`);
  return lines.map(({ contact }) => contact);
}
