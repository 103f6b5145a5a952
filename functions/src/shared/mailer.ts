import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';
import { isLoopbackHost } from './addresses';
import { positiveIntegerSchema, readSettings, type Environment } from './settings';

const IMPLICIT_TLS_PORT = 465;
const AUTHENTICATION_REQUIRED_CODE = 530;

export const MAX_SMTP_TIMEOUT_MS = 9000;

const settingsSchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: positiveIntegerSchema,
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
  SMTP_TIMEOUT_MS: positiveIntegerSchema.max(MAX_SMTP_TIMEOUT_MS).default(8000),
  MAIL_FROM: z.string().min(1),
});

export const MAIL_SECRETS = ['SMTP_USER', 'SMTP_PASSWORD'];

/** `unconfirmed`: the whole message was transmitted and got no reply, so it may be delivered. */
type MailErrorKind = 'recipient_refused' | 'unavailable' | 'unconfirmed';

/** Safe to log: it omits the server's reply, which may quote the recipient. */
export class MailError extends Error {
  constructor(
    readonly kind: MailErrorKind,
    { code, command, responseCode }: NodemailerError,
  ) {
    super(`SMTP delivery failed: ${kind} (${[code, command, responseCode].filter(Boolean)})`);
    this.name = 'MailError';
  }
}

function getErrorKind(error: NodemailerError, isTransmitted: boolean): MailErrorKind {
  const { command, responseCode, response = '' } = error;
  if (!responseCode) return isTransmitted ? 'unconfirmed' : 'unavailable';
  // Relays also answer RCPT TO with refusals of the sender: 530, or enhanced status 5.7.x.
  const isPolicyRefusal =
    responseCode === AUTHENTICATION_REQUIRED_CODE || /^\d{3}[ -]5\.7\./.test(response);
  const isRecipientRefusal = command === 'RCPT TO' && responseCode >= 500 && !isPolicyRefusal;
  return isRecipientRefusal ? 'recipient_refused' : 'unavailable';
}

/** Rejects with a `MailError`. `SMTP_TIMEOUT_MS` bounds the whole exchange. */
export async function sendMail(environment: Environment, message: SendMailOptions): Promise<void> {
  const settings = readSettings(environment, settingsSchema);
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(settings.SMTP_HOST),
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  let isTransmitted = false;
  transport.use('stream', (mail, callback) => {
    mail.message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
    callback();
  });

  try {
    const signal = AbortSignal.timeout(settings.SMTP_TIMEOUT_MS);
    await transport.sendMail({ ...message, from: settings.MAIL_FROM, signal });
  } catch (error) {
    const smtpError = error as NodemailerError;
    throw new MailError(getErrorKind(smtpError, isTransmitted), smtpError);
  }
}
