import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { DEV_SECRETS } from '../../backend/environment';
import { LOOPBACK_HOST } from '../../ports';
import type { StandIn } from '../stand-in';

/** Every mailbox of this domain is refused, in any mode. */
export const REFUSED_DOMAIN = 'refused.example';

export interface ReceivedMessage {
  to: string;
  mail: ParsedMail;
}

export interface SmtpStandIn extends StandIn {
  messages: ReceivedMessage[];
  /** Awaited between recording a message and acknowledging it. */
  beforeAcknowledgement?: () => Promise<unknown>;
  /** The reply to every `RCPT TO`, instead of acceptance. */
  recipientReply?: SmtpReply;
}

interface SmtpReply {
  code: number;
  text: string;
}

function createReplyError({ code, text }: SmtpReply): Error {
  return Object.assign(new Error(text), { responseCode: code });
}

/** `port` 0 picks a free one. */
export async function startSmtpServer(port: number): Promise<SmtpStandIn> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      // The slow mode never greets, so that the client times out.
      if (standIn.mode === 'slow') return;
      if (standIn.mode === 'succeed') return callback();
      callback(createReplyError({ code: 421, text: 'Service not available' }));
    },
    onAuth({ username, password }, _session, callback) {
      const isValid = username === DEV_SECRETS.SMTP_USER && password === DEV_SECRETS.SMTP_PASSWORD;
      callback(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      const reply = address.endsWith(`@${REFUSED_DOMAIN}`)
        ? { code: 550, text: `5.1.1 <${address}>: mailbox unknown` }
        : standIn.recipientReply;
      callback(reply && createReplyError(reply));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(async (mail) => {
        standIn.messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), mail });
        await standIn.beforeAcknowledgement?.();
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP stand-in: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  const standIn: SmtpStandIn = {
    title: 'Mail server',
    mode: 'succeed',
    messages: [],
    settings: {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String((listener.address() as AddressInfo).port),
      MAIL_FROM: 'Parvis <ne-pas-repondre@parvis.example>',
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return standIn;
}
