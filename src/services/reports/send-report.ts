import { reportReceiptSchema, type ReportSubmission } from '@parvis/contract/reports/schema';
import { fromByteArray } from 'base64-js';
import type { Refusal, Report } from '../../domain/reports/report';
import { markRefused, markSent } from '../../storage/reports/reports';
import { ApiError } from '../api/api-error';
import type { Session } from '../session';

const BASE_TIMEOUT_MS = 20_000;
/** About 40 kbit/s: a photo must get through on a weak rural signal. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

/** The API's error codes that are not retried. Any other response, a proxy's 400 included, is retried. */
const REFUSALS_BY_CODE: Record<string, Refusal | undefined> = {
  invalid_request: 'content',
  invalid_photo: 'photo',
  payload_too_large: 'photo',
  unknown_department: 'department',
  inactive_department: 'department',
};

export type SendOutcome =
  { kind: 'accepted' | 'refused' | 'failed' } | { kind: 'deferred'; retryAfterMs: number };

async function createSubmission({ services }: Session, report: Report): Promise<ReportSubmission> {
  const { localId, departmentCode, category, description, lat, lng, address, createdAt } = report;
  // A report whose photo file is gone is still worth sending.
  const photo =
    report.photoPath === null ? null : await services.documentFiles.read(report.photoPath);
  const photoBase64 = photo && fromByteArray(photo);
  return {
    localId,
    departmentCode,
    category,
    description,
    lat,
    lng,
    address,
    createdAt,
    photoBase64,
  };
}

/** Makes one attempt and records an acceptance or a refusal. Rejects only if storage fails. */
export async function sendReport(session: Session, report: Report): Promise<SendOutcome> {
  const body = await createSubmission(session, report);
  const uploadDurationMs = Math.ceil((body.photoBase64?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
  try {
    const receipt = await session.api.requestJson(
      {
        method: 'POST',
        path: 'reports',
        body,
        timeoutMs: BASE_TIMEOUT_MS + uploadDurationMs,
        identifiesInstallation: true,
      },
      reportReceiptSchema,
    );
    await markSent(session.database, report.localId, receipt);
    return { kind: 'accepted' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code = '', retryAfterSeconds } = error.details;
    if (retryAfterSeconds) return { kind: 'deferred', retryAfterMs: retryAfterSeconds * 1000 };
    const refusal = REFUSALS_BY_CODE[code];
    if (!refusal) return { kind: 'failed' };
    await markRefused(session.database, report.localId, refusal);
    return { kind: 'refused' };
  }
}
