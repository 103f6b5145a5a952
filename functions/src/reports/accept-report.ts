import {
  MAX_REPORT_COUNT_PER_WINDOW,
  REPORT_WINDOW_MS,
  RETENTION_MS,
} from '@parvis/contract/reports/constants';
import { computeDeadline } from '@parvis/contract/reports/rules';
import type { ReportReceipt, ReportSubmission } from '@parvis/contract/reports/schema';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../context';
import { getActiveDepartment } from '../departments/repository';
import type { Client } from '../http/client-identity';
import { HttpError } from '../http/errors';
import { consumeRateLimits, createHourlyLimit, type RateLimit } from '../shared/rate-limit';
import { readSettings } from '../shared/settings';
import { decodePhoto } from './photo';
import { discardPhoto, stagePhoto } from './photo-store';
import { computeServerId, getReportReference, type ReportRecord } from './repository';
import { reportSettingsSchema } from './settings';

/** Residents behind one address contend for that address's counter. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

type NewReport = Omit<ReportSubmission, 'photoBase64'> &
  Pick<ReportRecord, 'serverId' | 'photoParts' | 'expiresAt'>;

interface Acceptance {
  receipt: ReportReceipt;
  /** False if an earlier request with the same `localId` stored the report. */
  isNew: boolean;
}

function listRateLimits(context: ServerContext, { ownerId, network }: Client): RateLimit[] {
  const settings = readSettings(context.environment, reportSettingsSchema);
  return [
    {
      name: 'reports-owner',
      subject: ownerId,
      maxCount: MAX_REPORT_COUNT_PER_WINDOW,
      windowMs: REPORT_WINDOW_MS,
    },
    createHourlyLimit('reports-network', network, settings.REPORTS_PER_HOUR_PER_NETWORK),
  ];
}

/** Firestore refuses a string with a lone surrogate, such as half of a truncated emoji. */
function replaceLoneSurrogates(submission: ReportSubmission): ReportSubmission {
  const { description, address } = submission;
  return {
    ...submission,
    description: description.toWellFormed(),
    address: address && address.toWellFormed(),
  };
}

function replayAcceptance(snapshot: DocumentSnapshot, client: Client): Acceptance {
  const { serverId, ownerId, receivedAt } = snapshot.data() as ReportRecord;
  if (ownerId !== client.ownerId) {
    throw new HttpError(409, 'conflict', 'localId names the report of another installation');
  }
  return { receipt: { serverId, status: 'received', receivedAt }, isNew: false };
}

/** Creates the report and consumes the rate limits in one transaction. Fails if it exists. */
function commitReport(
  context: ServerContext,
  client: Client,
  fields: NewReport,
): Promise<Acceptance> {
  const reference = getReportReference(context, fields.serverId);
  return context.firestore.runTransaction<Acceptance>(
    async (transaction) => {
      const now = await consumeRateLimits(context, transaction, listRateLimits(context, client));
      const receivedAt = new Date(now).toISOString();
      const report: ReportRecord = {
        ...fields,
        ownerId: client.ownerId,
        status: 'received',
        receivedAt,
        deadlineAt: computeDeadline(receivedAt),
        forwardedAt: null,
        forwardedTo: null,
        resolvedAt: null,
        resolutionNote: null,
        mailDueAt: receivedAt,
        mailSentAt: null,
      };
      transaction.create(reference, report);
      return {
        receipt: { serverId: fields.serverId, status: 'received', receivedAt },
        isNew: true,
      };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
  );
}

/** Stores a report once per `localId`. It and its whole photo become visible in one commit. */
export async function acceptReport(
  context: ServerContext,
  client: Client,
  input: ReportSubmission,
): Promise<Acceptance> {
  const { photoBase64, ...submission } = replaceLoneSurrogates(input);
  const photo = photoBase64 === null ? null : decodePhoto(photoBase64);
  const serverId = computeServerId(client.ownerId, submission.localId);
  const reference = getReportReference(context, serverId);

  // A stored report keeps its receipt even if its department has been deactivated since.
  const snapshot = await reference.get();
  if (snapshot.exists) return replayAcceptance(snapshot, client);
  await getActiveDepartment(context, submission.departmentCode);

  const expiresAt = Timestamp.fromMillis(context.getNow().getTime() + RETENTION_MS);
  const photoParts = photo ? await stagePhoto(reference, photo, expiresAt.toDate()) : [];
  try {
    return await commitReport(context, client, { ...submission, serverId, photoParts, expiresAt });
  } catch (error) {
    // A concurrent copy of this request may have stored the report meanwhile.
    const latestSnapshot = await reference.get();
    // Unless it was refused, the commit may still succeed: TTL removes unused chunks.
    if (!latestSnapshot.exists && !(error instanceof HttpError)) throw error;
    const isPhotoUsed = isDeepStrictEqual(latestSnapshot.get('photoParts'), photoParts);
    if (!isPhotoUsed) await discardPhoto(reference, photoParts);
    if (latestSnapshot.exists) return replayAcceptance(latestSnapshot, client);
    throw error;
  }
}
