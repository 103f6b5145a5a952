import type { Office } from '@parvis/contract/offices/schema';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';

export const OFFICE_COLLECTION = 'offices';

export type OfficeRecord = Omit<Office, 'closedDates'>;

/** What an import knows about an office. */
export type DirectoryEntry = Omit<
  OfficeRecord,
  'departmentCode' | 'bookingUrl' | 'waitMinutes' | 'waitUpdatedAt'
>;

/** What the operator set. It takes precedence over the directory, and no import changes it. */
export type OfficeOverrides = Partial<Omit<OfficeRecord, 'id' | 'departmentCode'>>;

interface OfficeDocument {
  departmentCode: string;
  directory: DirectoryEntry;
  overrides?: OfficeOverrides;
}

const nameCollator = new Intl.Collator('fr');

function createRecord({ departmentCode, directory, overrides }: OfficeDocument): OfficeRecord {
  const operatorDefaults = { bookingUrl: null, waitMinutes: null, waitUpdatedAt: null };
  return { ...directory, ...operatorDefaults, ...overrides, departmentCode };
}

/** Prefectures first, then by name. */
function compareOffices(first: OfficeRecord, second: OfficeRecord): number {
  const getRank = ({ services }: OfficeRecord): number => (services.includes('prefecture') ? 0 : 1);
  return getRank(first) - getRank(second) || nameCollator.compare(first.name, second.name);
}

export async function listOffices(
  { firestore }: ServerContext,
  departmentCode: string,
): Promise<OfficeRecord[]> {
  const collection = firestore.collection(OFFICE_COLLECTION);
  const { docs } = await collection.where('departmentCode', '==', departmentCode).get();
  return docs
    .map((snapshot) => createRecord(snapshot.data() as OfficeDocument))
    .sort(compareOffices);
}

/** Throws a 404 for an unknown `id`. */
export async function getOffice({ firestore }: ServerContext, id: string): Promise<OfficeRecord> {
  const snapshot = await firestore.collection(OFFICE_COLLECTION).doc(id).get();
  if (snapshot.exists) return createRecord(snapshot.data() as OfficeDocument);
  const message = `Office ${id} does not exist; "operator offices list" prints the ids`;
  throw new HttpError(404, 'unknown_office', message);
}

/** Writes `entries` and deletes `deletedIds` atomically. */
export async function saveDirectoryEntries(
  { firestore }: ServerContext,
  departmentCode: string,
  entries: DirectoryEntry[],
  deletedIds: string[] = [],
): Promise<void> {
  const collection = firestore.collection(OFFICE_COLLECTION);
  const batch = firestore.batch();
  for (const directory of entries) {
    const document: OfficeDocument = { departmentCode, directory };
    batch.set(collection.doc(directory.id), document, { mergeFields: Object.keys(document) });
  }
  for (const id of deletedIds) batch.delete(collection.doc(id));
  await batch.commit();
}

/** Sets `overrides` and removes those named in `resetFields`. Throws a 404 for an unknown `id`. */
export async function updateOfficeOverrides(
  context: ServerContext,
  id: string,
  overrides: OfficeOverrides,
  resetFields: (keyof OfficeOverrides)[] = [],
): Promise<void> {
  await getOffice(context, id);
  const deletions = Object.fromEntries(resetFields.map((field) => [field, FieldValue.delete()]));
  await context.firestore
    .collection(OFFICE_COLLECTION)
    .doc(id)
    .set({ overrides: { ...deletions, ...overrides } }, { merge: true });
}
