import { PORTS } from '../../ports';
import { createInboxRouter, renderInboxPanel } from '../mail/inbox';
import { startSmtpServer } from '../mail/smtp-server';
import type { StandIn } from '../stand-in';

export async function startStandIn(): Promise<StandIn> {
  const standIn = await startSmtpServer(PORTS.smtp);
  standIn.consoleRouter = createInboxRouter(standIn.messages);
  standIn.renderPanel = () => renderInboxPanel(standIn.messages);
  return standIn;
}
