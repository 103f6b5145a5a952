import { Router } from 'express';
import { PORTS } from '../../ports';
import { startSmtpServer } from '../mail/smtp-server';
import type { StandIn } from '../stand-in';

export async function startStandIn(): Promise<StandIn> {
  const standIn = await startSmtpServer(PORTS.smtp);
  standIn.consoleRouter = Router().get('/mail', (_request, response) => {
    response.json(
      standIn.messages.map(({ to, mail: { subject, text, html, attachments } }) => ({
        to,
        subject,
        text,
        html,
        attachments: attachments.map(({ filename, size }) => ({ filename, size })),
      })),
    );
  });
  return standIn;
}
