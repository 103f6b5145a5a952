import { MINUTE_MS } from '@parvis/contract/time';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../context';
import { getDepartment } from '../departments/repository';
import { sendMail } from '../shared/mailer';
import { consumeRateLimits, createHourlyLimit, refundRateLimits } from '../shared/rate-limit';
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

/** How long a claim excludes other senders, and so the minimum delay before a retry. */
export const MAIL_LEASE_MS = 4 * MINUTE_MS;
const MAX_MAIL_COUNT_PER_RUN = 100;

/** The first attempt is due at once, even if the API's clock is ahead of this instance's. */
function isMailDue({ mailDueAt, receivedAt }: ReportRecord, now: number): boolean {
  return mailDueAt !== null && (mailDueAt === receivedAt || Date.parse(mailDueAt) <= now);
}

/** Leases the mail to this caller. Null if it is not due, or another caller holds the lease. */
function claimMail(
  context: ServerContext,
  reference: DocumentReference,
): Promise<ReportRecord | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const report = readReport(context, await transaction.get(reference));
    const now = context.getNow().getTime();
    if (!report || !isMailDue(report, now)) return null;
    transaction.update(reference, { mailDueAt: new Date(now + MAIL_LEASE_MS).toISOString() });
    return report;
  });
}

/** Throws a 429 if the department is at `REPORT_MAILS_PER_HOUR`. A failed mail is not counted. */
async function sendRateLimitedMail(context: ServerContext, report: ReportRecord): Promise<void> {
  const { firestore, environment } = context;
  const department = await getDepartment(context, report.departmentCode);
  if (!department.dutyEmail) throw new Error(`Department ${department.code} has no dutyEmail`);
  const { REPORT_MAILS_PER_HOUR } = readSettings(environment, reportSettingsSchema);
  const limit = createHourlyLimit('report-mails', department.code, REPORT_MAILS_PER_HOUR);
  const timestamp = await firestore.runTransaction((transaction) =>
    consumeRateLimits(context, transaction, [limit]),
  );
  try {
    const photo = await readPhoto(getReportReference(context, report.serverId), report.photoParts);
    await sendMail(environment, createDutyMessage(report, department, photo));
  } catch (error) {
    await firestore.runTransaction((transaction) =>
      refundRateLimits(context, transaction, [limit], timestamp),
    );
    throw error;
  }
}

/** Mails one report if its mail is due. After a failure it is due again when the lease ends. */
export async function sendDutyMail(context: ServerContext, serverId: string): Promise<void> {
  const reference = getReportReference(context, serverId);
  const report = await claimMail(context, reference);
  if (!report) return;
  try {
    await sendRateLimitedMail(context, report);
  } catch (error) {
    logger.error('Report mail failed', { serverId, reason: (error as Error).message });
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
