import {
  ALERT_CATEGORIES,
  ALERT_HAZARDS,
  ALERT_SEVERITIES,
} from '@parvis/contract/alerts/constants';
import { getAlertPhase } from '@parvis/contract/alerts/rules';
import { alertIdSchema } from '@parvis/contract/alerts/schema';
import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { getDepartment } from '../departments/repository';
import { parseInput } from '../http/errors';
import { alertChangesSchema, newAlertSchema } from './input';
import { findDelivery } from './push/deliveries';
import { createAlertNotification, formatLocalTime } from './push/notification';
import { countRegistrations } from './push/registrations';
import { listAlerts } from './repository';
import {
  endAlert,
  publishAlert,
  updateAlert,
  type WriteOptions,
  type WriteResult,
} from './service';

const DRY_RUN_HELP = 'show the result without saving or sending it';

function addContentOptions(command: Command): Command {
  return command
    .option('--severity <severity>', ALERT_SEVERITIES.join(', '))
    .option(
      '--hazard <hazard>',
      `selects the icon and built-in advice: ${ALERT_HAZARDS.join(', ')}`,
    )
    .option('--title <text>', 'at most 80 characters')
    .option('--body <text>', 'at most 2000 characters')
    .option('--area <text>', 'the places concerned')
    .option('--advice <text...>', 'up to 8 instructions, one argument each')
    .option('--starts-at <time>', 'with its offset, such as 2027-01-11T18:00+01:00')
    .option('--ends-at <time>', 'with its offset; on update, "none" removes the end')
    .option('--silent', 'send no push')
    .option('--dry-run', DRY_RUN_HELP);
}

async function printResult(
  context: CommandContext,
  verb: string,
  { alert, isPushed }: WriteResult,
  { dryRun }: WriteOptions,
): Promise<void> {
  const { timeZone } = await getDepartment(context, alert.departmentCode);
  const lines = [
    dryRun ? 'Dry run: nothing was saved or sent' : `${verb} alert ${alert.id}`,
    `  Department: ${alert.departmentCode}`,
    `  Level:      ${alert.severity}, ${alert.category}${alert.hazard ? `, ${alert.hazard}` : ''}`,
    `  Title:      ${alert.title}`,
    `  Area:       ${alert.area}`,
    `  Start:      ${formatLocalTime(alert.startsAt, timeZone)} (${timeZone})`,
    `  End:        ${alert.endsAt ? formatLocalTime(alert.endsAt, timeZone) : 'until further notice'}`,
    `  Body:       ${alert.body}`,
    ...alert.advice.map((instruction) => `  Advice:     ${instruction}`),
  ];
  if (isPushed) {
    const { title, body } = createAlertNotification(alert, timeZone, context.getNow());
    const registrationCount = await countRegistrations(context, alert);
    lines.push(`Push to ${registrationCount} registration(s):`, `  ${title}`, `  ${body}`);
  } else {
    lines.push('No push');
  }
  for (const line of lines) context.printLine(line);
}

async function printAlerts(context: CommandContext, departmentCode: string): Promise<void> {
  for (const alert of await listAlerts(context, departmentCode)) {
    const phase = getAlertPhase(alert, context.getNow());
    context.printLine(`${alert.id} ${phase} ${alert.severity} ${alert.category}: ${alert.title}`);
    for (const severity of alert.pushedSeverities) {
      const delivery = await findDelivery(context, alert.id, severity);
      if (!delivery) continue;
      const { status, sentCount, invalidCount, failedCount } = delivery;
      context.printLine(
        `  ${severity} push ${status}: ${sentCount} sent, ${invalidCount} invalid, ${failedCount} failed`,
      );
    }
  }
}

export function registerAlertCommands(program: Command, context: CommandContext): void {
  const alerts = program.command('alerts').description('publish, update and end alerts');
  addContentOptions(alerts.command('publish'))
    .description('publish an alert and push it')
    .option('--department <code>', 'an active department')
    .option('--category <category>', ALERT_CATEGORIES.join(', '))
    .action(async (options: WriteOptions) => {
      const result = await publishAlert(context, parseInput(newAlertSchema, options), options);
      await printResult(context, 'Published', result, options);
    });
  addContentOptions(alerts.command('update <id>'))
    .description('change an alert; a higher severity pushes it again')
    .action(async (id: string, options: WriteOptions) => {
      const changes = parseInput(alertChangesSchema, options);
      const result = await updateAlert(context, parseInput(alertIdSchema, id), changes, options);
      await printResult(context, 'Updated', result, options);
    });
  alerts
    .command('end <id>')
    .description('end an active alert now, or cancel an announced one')
    .option('--dry-run', DRY_RUN_HELP)
    .action(async (id: string, options: WriteOptions) => {
      const result = await endAlert(context, parseInput(alertIdSchema, id), options);
      await printResult(context, 'Ended', result, options);
    });
  alerts
    .command('list')
    .description('list the alerts of a department, with the progress of their pushes')
    .requiredOption('--department <code>', 'the department')
    .action(({ department }: { department: string }) =>
      printAlerts(context, parseDepartmentCode(department)),
    );
}
