import { z } from 'zod';
import { decodeText } from '../../shared/decode-text';
import { isWebUrl, readSource } from '../../shared/read-source';
import { SERVICES_BY_TYPE } from './convert-record';
import { directoryRecordSchema } from './record-schema';

export const DIRECTORY_API_URL =
  'https://api-lannuaire.service-public.gouv.fr/api/explore/v2.1/catalog/datasets/api-lannuaire-administration/records';

/** The API refuses a larger `limit`, and an `offset` past `MAX_RECORD_COUNT`. */
const PAGE_SIZE = 100;
const MAX_RECORD_COUNT = 10_000;
const MAX_BYTE_COUNT = 50_000_000;

const pageSchema = z.union([
  z.object({ total_count: z.coerce.number().int().nullish(), results: z.array(z.unknown()) }),
  z.array(z.unknown()).transform((results) => ({ total_count: undefined, results })),
]);

export interface DirectoryRecords {
  records: unknown[];
  /** The count that the source announces, which is higher if a file holds only one page. */
  totalCount: number;
}

async function readPage(source: string): Promise<DirectoryRecords> {
  const name = source.split('?')[0];
  let json: unknown;
  try {
    json = JSON.parse(decodeText(await readSource(source, MAX_BYTE_COUNT)));
  } catch (error) {
    throw new Error(`Cannot read ${name} as JSON: ${(error as Error).message}`, { cause: error });
  }
  const page = pageSchema.safeParse(json).data;
  if (!page) {
    throw new Error(`${name} is not of the form {"total_count": number, "results": [records]}`);
  }
  return { records: page.results, totalCount: page.total_count ?? page.results.length };
}

/** Keeps a `where` filter that `source` already has. */
function createPageUrl(source: string, departmentCode: string, offset: number): string {
  const url = new URL(source);
  const typeFilter = [...SERVICES_BY_TYPE.keys()]
    .map((type) => `pivot LIKE "${type}"`)
    .join(' OR ');
  const parameters = {
    where:
      url.searchParams.get('where') ??
      `startswith(code_insee_commune, "${departmentCode}") AND (${typeFilter})`,
    select: Object.keys(directoryRecordSchema.shape).join(','),
    order_by: 'id',
    limit: String(PAGE_SIZE),
    offset: String(offset),
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}

/** Reads a file, or every page of a URL. Throws if a page is missing or malformed. */
export async function readDirectoryRecords(
  source: string,
  departmentCode: string,
): Promise<DirectoryRecords> {
  if (!isWebUrl(source)) return readPage(source);

  const { records, totalCount } = await readPage(createPageUrl(source, departmentCode, 0));
  if (totalCount > MAX_RECORD_COUNT) {
    throw new Error(`The query matches ${totalCount} records; the API serves ${MAX_RECORD_COUNT}`);
  }
  while (records.length < totalCount) {
    const page = await readPage(createPageUrl(source, departmentCode, records.length));
    if (page.records.length === 0) {
      throw new Error(`The source ended after ${records.length} of ${totalCount} records`);
    }
    records.push(...page.records);
  }
  return { records, totalCount };
}
