import { hasAlertEnded } from '@parvis/contract/alerts/rules';
import { HOUR_MS } from '@parvis/contract/time';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { listAlerts } from '../../../functions/src/alerts/repository';
import type { CommandContext } from '../../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../../functions/src/cli/program';
import { PORTS } from '../../ports';
import { startPushGateway, type PushGateway } from '../push/push-gateway';
import type { Hosts, StandIn } from '../stand-in';

const DEPARTMENT_CODE = '38';
const RED_ALERT_TITLE = 'Pluies intenses et inondations';
const LISTED_BATCH_COUNT = 10;

async function endRedAlert(context: CommandContext): Promise<void> {
  for (const alert of await listAlerts(context, DEPARTMENT_CODE)) {
    if (alert.title !== RED_ALERT_TITLE || hasAlertEnded(alert, context.getNow())) continue;
    await runOperatorCommand(context, ['alerts', 'end', alert.id]);
  }
}

function publishRedAlert(context: CommandContext): Promise<void> {
  const endsAt = new Date(context.getNow().getTime() + 6 * HOUR_MS);
  endsAt.setMinutes(0, 0, 0);
  return runOperatorCommand(context, [
    'alerts',
    'publish',
    `--department=${DEPARTMENT_CODE}`,
    '--category=weather',
    '--severity=red',
    '--hazard=flood',
    `--title=${RED_ALERT_TITLE}`,
    '--area=Grésivaudan et agglomération grenobloise',
    '--body=Des pluies exceptionnelles font déborder l’Isère et ses affluents. La montée des eaux peut être très rapide.',
    '--advice=Ne vous déplacez pas, ni à pied ni en voiture.',
    `--ends-at=${endsAt.toISOString()}`,
  ]);
}

function renderPanel(gateway: PushGateway): string {
  const rows = gateway.batches
    .slice(-LISTED_BATCH_COUNT)
    .reverse()
    .map(
      ({ devices, notification }) =>
        `<tr><td>${escapeHtml(notification.title)}</td><td>${devices.length} device(s)</td></tr>`,
    );
  return `<p>Connected apps: ${gateway.listConnectedTokens().length}. An app connects once it may send notifications.</p>
    <form method="post">
      <button formaction="/api/push/red-alert">Send the red weather alert</button>
      <button formaction="/api/push/red-alert/end">End it</button>
    </form>
    <table>${rows.join('')}</table>`;
}

export async function startStandIn({
  bindHost,
  context,
}: Hosts & { context: CommandContext }): Promise<StandIn> {
  const gateway = await startPushGateway(PORTS.push, bindHost);
  gateway.renderPanel = () => renderPanel(gateway);
  gateway.consoleRouter = Router()
    .post('/push/red-alert', async (_request, response) => {
      await endRedAlert(context);
      await publishRedAlert(context);
      response.redirect(303, '/');
    })
    .post('/push/red-alert/end', async (_request, response) => {
      await endRedAlert(context);
      response.redirect(303, '/');
    });
  return gateway;
}
