import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../context';
import { getDepartment } from '../departments/repository';
import { HttpError } from '../http/errors';
import { sendMail } from '../shared/mailer';
import { consumeRateLimits, HOUR_MS, refundRateLimits, type RateLimit } from '../shared/rate-limit';
import { readSettings } from '../shared/settings';
import { createDutyMessage } from './duty-message';
import { readPhoto } from './photo-store';
import {
  getReportReference,
  listServerIdsWithDueMail,
  readReport,
  type ReportRecord,
} from './repository';
import { reportSettingsSchema } from './settings';

/** How long a claim excludes other senders, and so the least delay before a retry. */
export const MAIL_LEASE_MS = 4 * 60_000;
const MAX_MAIL_COUNT_PER_RUN = 100;

interface MailClaim {
  report: ReportRecord;
  limit: RateLimit;
  timestamp: number;
}

/** The first attempt is due at once, even if the API's clock is ahead of this instance's. */
function isMailDue({ mailDueAt, receivedAt }: ReportRecord, now: number): boolean {
  return mailDueAt !== null && (mailDueAt === receivedAt || Date.parse(mailDueAt) <= now);
}

/** Null if the mail is not due, or is postponed because its department has reached the cap. */
function claimMail(context: ServerContext, serverId: string): Promise<MailClaim | null> {
  const reference = getReportReference(context, serverId);
  const settings = readSettings(context.environment, reportSettingsSchema);

  return context.firestore.runTransaction(async (transaction) => {
    const report = readReport(context, await transaction.get(reference));
    const now = context.getNow().getTime();
    if (!report || !isMailDue(report, now)) return null;

    const postponeMail = (delayMs: number): void =>
      void transaction.update(reference, { mailDueAt: new Date(now + delayMs).toISOString() });
    const limit: RateLimit = {
      name: 'report-mails',
      subject: report.departmentCode,
      maxCount: settings.REPORT_MAILS_PER_HOUR,
      windowMs: HOUR_MS,
    };
    try {
      const timestamp = await consumeRateLimits(context, transaction, [limit]);
      postponeMail(MAIL_LEASE_MS);
      return { report, limit, timestamp };
    } catch (error) {
      if (!(error instanceof HttpError && error.details.retryAfterSeconds)) throw error;
      logger.warn('Report mail postponed by REPORT_MAILS_PER_HOUR', { serverId });
      postponeMail(error.details.retryAfterSeconds * 1000);
      return null;
    }
  });
}

/** An SMTP error's message may hold the recipient, so only its code is logged. */
function describeMailError(error: unknown): string {
  const { code, message } = error as { code?: string | number; message: string };
  return String(code ?? message);
}

/** Mails one report if its mail is due. After a failure it is due again when the lease ends. */
export async function sendDutyMail(context: ServerContext, serverId: string): Promise<void> {
  const claim = await claimMail(context, serverId);
  if (!claim) return;
  const { report, limit, timestamp } = claim;
  const reference = getReportReference(context, serverId);
  try {
    const department = await getDepartment(context, report.departmentCode);
    if (!department.dutyEmail) throw new Error(`Department ${department.code} has no dutyEmail`);
    const photo = await readPhoto(reference, report.photoParts);
    await sendMail(context.environment, createDutyMessage(report, department, photo));
  } catch (error) {
    logger.error('Report mail failed', { serverId, reason: describeMailError(error) });
    await context.firestore.runTransaction((transaction) =>
      refundRateLimits(context, transaction, [limit], timestamp),
    );
    return;
  }
  await reference.update({
    mailDueAt: null,
    mailSentAt: context.getNow().toISOString(),
  });
}

export async function sendDueDutyMails(context: ServerContext): Promise<void> {
  for (const serverId of await listServerIdsWithDueMail(context, MAX_MAIL_COUNT_PER_RUN)) {
    await sendDutyMail(context, serverId);
  }
}
