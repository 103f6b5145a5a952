import { MAX_LISTED_REPORT_COUNT } from '@parvis/contract/reports/constants';
import type { ReportProgress, ReportSubmission } from '@parvis/contract/reports/schema';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { computeSha256 } from '../shared/hash';
import type { PhotoPart } from './photo-store';

export const REPORT_COLLECTION = 'reports';

const SERVER_ID_LENGTH = 16;

export interface ReportRecord extends Omit<ReportSubmission, 'photoBase64'>, ReportProgress {
  serverId: string;
  ownerId: string;
  receivedAt: string;
  deadlineAt: string;
  photoParts: PhotoPart[];
  /** When the e-mail to the duty address is next attempted; null once it is sent or cancelled. */
  mailDueAt: string | null;
  mailSentAt: string | null;
  expiresAt: Timestamp;
}

/** Derived from the owner too, so that another owner's use of `localId` names another document. */
export function computeServerId(ownerId: string, localId: string): string {
  return computeSha256(`${ownerId}/${localId}`).slice(0, SERVER_ID_LENGTH).toUpperCase();
}

export function getReportReference(context: ServerContext, serverId: string): DocumentReference {
  return context.firestore.collection(REPORT_COLLECTION).doc(serverId);
}

/** Null for a missing report, and for an expired one, which TTL may take a day to delete. */
export function readReport(
  context: ServerContext,
  snapshot: DocumentSnapshot,
): ReportRecord | null {
  const report = snapshot.data() as ReportRecord | undefined;
  return report && report.expiresAt.toDate() > context.getNow() ? report : null;
}

/** Throws a 404 for a missing or expired report. */
export function requireReport(context: ServerContext, snapshot: DocumentSnapshot): ReportRecord {
  const report = readReport(context, snapshot);
  if (report) return report;
  throw new HttpError(404, 'unknown_report', `Report ${snapshot.id} does not exist`);
}

function readReports(context: ServerContext, snapshots: DocumentSnapshot[]): ReportRecord[] {
  return snapshots.flatMap((snapshot) => readReport(context, snapshot) ?? []);
}

export async function listLatestOwnedReports(
  context: ServerContext,
  ownerId: string,
): Promise<ReportRecord[]> {
  const { docs } = await context.firestore
    .collection(REPORT_COLLECTION)
    .where('ownerId', '==', ownerId)
    .orderBy('receivedAt', 'desc')
    .limit(MAX_LISTED_REPORT_COUNT)
    .get();
  return readReports(context, docs);
}

export async function listOwnedReports(
  context: ServerContext,
  ownerId: string,
  localIds: string[],
): Promise<ReportRecord[]> {
  const snapshots = await context.firestore.getAll(
    ...localIds.map((localId) => getReportReference(context, computeServerId(ownerId, localId))),
  );
  return readReports(context, snapshots).filter((report) => report.ownerId === ownerId);
}

export async function listReports(
  context: ServerContext,
  filter: { departmentCode?: string; includesResolved: boolean },
): Promise<ReportRecord[]> {
  let query: Query = context.firestore.collection(REPORT_COLLECTION);
  if (filter.departmentCode) query = query.where('departmentCode', '==', filter.departmentCode);
  if (!filter.includesResolved) query = query.where('status', 'in', ['received', 'forwarded']);
  return readReports(context, (await query.get()).docs);
}

export async function listServerIdsWithDueMail(
  context: ServerContext,
  maxCount: number,
): Promise<string[]> {
  const { docs } = await context.firestore
    .collection(REPORT_COLLECTION)
    .where('mailDueAt', '<=', context.getNow().toISOString())
    .orderBy('mailDueAt')
    .limit(maxCount)
    .select()
    .get();
  return docs.map(({ id }) => id);
}
