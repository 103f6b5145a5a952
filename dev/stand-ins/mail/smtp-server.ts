import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { DEV_SECRETS } from '../../backend/environment';
import { LOOPBACK_HOST } from '../../ports';
import type { StandIn } from '../stand-in';

export interface SmtpStandIn extends StandIn {
  messages: { to: string; mail: ParsedMail }[];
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
      const failure = Object.assign(new Error('Service not available'), { responseCode: 421 });
      callback(standIn.mode === 'fail' ? failure : undefined);
    },
    onAuth({ username, password }, _session, callback) {
      const isValid = username === DEV_SECRETS.SMTP_USER && password === DEV_SECRETS.SMTP_PASSWORD;
      callback(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        standIn.messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), mail });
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
