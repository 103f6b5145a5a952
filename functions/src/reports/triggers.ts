import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../context';
import { MAIL_SECRETS } from '../shared/mailer';
import { REGION } from '../shared/settings';
import { sendDueDutyMails, sendDutyMail } from './duty-mail';
import { REPORT_COLLECTION } from './repository';

const mailOptions = {
  region: REGION,
  memory: '512MiB' as const,
  secrets: [...MAIL_SECRETS, 'HASH_SECRET'],
};

export const mailNewReport = onDocumentCreated(
  { ...mailOptions, document: `${REPORT_COLLECTION}/{serverId}`, concurrency: 5 },
  (event) => sendDutyMail(createServerContext(), event.params.serverId),
);

export const retryReportMails = onSchedule(
  { ...mailOptions, schedule: 'every 5 minutes', timeoutSeconds: 280 },
  () => sendDueDutyMails(createServerContext()),
);
