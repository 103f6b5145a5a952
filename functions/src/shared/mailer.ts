import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';
import { isLoopbackHost } from './addresses';
import { readSettings, type Environment } from './settings';

const IMPLICIT_TLS_PORT = 465;

const settingsSchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().positive(),
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
  SMTP_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
  MAIL_FROM: z.string().min(1),
});

export const MAIL_SECRETS = ['SMTP_USER', 'SMTP_PASSWORD'];

/** Rejects with nodemailer's error, whose message may hold the recipient: never log it. */
export async function sendMail(environment: Environment, message: SendMailOptions): Promise<void> {
  const settings = readSettings(environment, settingsSchema);
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(settings.SMTP_HOST),
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    connectionTimeout: settings.SMTP_TIMEOUT_MS,
    greetingTimeout: settings.SMTP_TIMEOUT_MS,
    socketTimeout: settings.SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  await transport.sendMail({ ...message, from: settings.MAIL_FROM });
}
