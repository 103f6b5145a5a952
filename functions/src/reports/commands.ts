import { textSchema } from '@parvis/contract/primitives';
import { isOverdue, isResolved } from '@parvis/contract/reports/rules';
import type { Command } from 'commander';
import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { parseInput } from '../http/errors';
import { changeStatus, type StatusChange } from './change-status';
import { createMapUrl } from './duty-message';
import { readPhoto } from './photo-store';
import { getReportReference, listReports, requireReport, type ReportRecord } from './repository';

const EXCERPT_LENGTH = 60;

const serverIdSchema = textSchema
  .toUpperCase()
  .regex(/^[0-9A-F]+$/, 'Expected a report id, as `reports list` prints it');
const noteSchema = textSchema.max(300).nullable().default(null);
const forwardOptionsSchema = z.object({ to: textSchema.max(120) });
const closeOptionsSchema = z.object({ note: noteSchema });
const rejectOptionsSchema = z.object({ reason: noteSchema });

/** A resident's text must not send control sequences to the operator's terminal. */
function removeControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}

function formatSummary(report: ReportRecord, now: Date): string {
  const { serverId, departmentCode, status, category, deadlineAt, description } = report;
  return [
    serverId,
    departmentCode,
    `${status}${isOverdue(report, now) ? ' OVERDUE' : ''}`.padEnd(17),
    `due ${deadlineAt}`,
    category.padEnd(17),
    removeControlCharacters(description).slice(0, EXCERPT_LENGTH),
  ].join('  ');
}

function formatDetails(report: ReportRecord, now: Date): string[] {
  const { mailSentAt, mailDueAt } = report;
  const fields = {
    id: report.serverId,
    department: report.departmentCode,
    status: `${report.status}${isOverdue(report, now) ? ' OVERDUE' : ''}`,
    category: report.category,
    description: report.description,
    address: report.address,
    map: createMapUrl(report),
    photo: report.photoParts.length > 0 ? 'yes' : 'no',
    written: report.createdAt,
    received: report.receivedAt,
    due: report.deadlineAt,
    forwarded: report.forwardedAt && `${report.forwardedAt} to ${report.forwardedTo}`,
    resolved: report.resolvedAt,
    note: report.resolutionNote,
    mail: mailSentAt ? `sent ${mailSentAt}` : mailDueAt && `next attempt ${mailDueAt}`,
  };
  return Object.entries(fields).flatMap(([name, value]) =>
    value ? `${name.padEnd(12)} ${removeControlCharacters(value)}` : [],
  );
}

/** Open reports come first, by deadline, which puts the overdue ones at the top. */
function compareUrgency(first: ReportRecord, second: ReportRecord): number {
  const resolutionOrder = Number(isResolved(first.status)) - Number(isResolved(second.status));
  return resolutionOrder || first.deadlineAt.localeCompare(second.deadlineAt);
}

export function registerReportCommands(program: Command, context: CommandContext): void {
  async function applyChange(id: string, change: StatusChange): Promise<void> {
    const report = await changeStatus(context, parseInput(serverIdSchema, id), change);
    context.printLine(formatSummary(report, context.getNow()));
  }

  const reports = program.command('reports').description('handle citizen reports');
  reports
    .command('list')
    .description('list the open reports, overdue first')
    .option('--department <code>', 'only the reports of this department')
    .option('--all', 'include closed and rejected reports', false)
    .action(async (options: { department?: string; all: boolean }) => {
      const departmentCode =
        options.department === undefined ? undefined : parseDepartmentCode(options.department);
      const records = await listReports(context, { departmentCode, includesResolved: options.all });
      if (records.length === 0) context.printLine('No reports');
      for (const report of records.sort(compareUrgency)) {
        context.printLine(formatSummary(report, context.getNow()));
      }
    });
  reports
    .command('show <id>')
    .description('print one report')
    .option('--photo <file>', 'also write its photo to this file')
    .action(async (id: string, options: { photo?: string }) => {
      const reference = getReportReference(context, parseInput(serverIdSchema, id));
      const report = requireReport(context, await reference.get());
      for (const line of formatDetails(report, context.getNow())) context.printLine(line);
      if (!options.photo) return;
      const photo = await readPhoto(reference, report.photoParts);
      if (!photo) throw new Error(`Report ${report.serverId} has no photo`);
      await writeFile(options.photo, photo);
    });
  reports
    .command('forward <id>')
    .description('record that a report was passed to the body in charge')
    .requiredOption('--to <body>', 'the name that the resident sees')
    .action((id: string, options: unknown) =>
      applyChange(id, {
        status: 'forwarded',
        forwardedTo: parseInput(forwardOptionsSchema, options).to,
      }),
    );
  reports
    .command('close <id>')
    .description('record that a report was handled')
    .option('--note <text>', 'a message that the resident sees')
    .action((id: string, options: unknown) =>
      applyChange(id, {
        status: 'closed',
        resolutionNote: parseInput(closeOptionsSchema, options).note,
      }),
    );
  reports
    .command('reject <id>')
    .description('record that a report will not be acted on')
    .option('--reason <text>', 'a message that the resident sees')
    .action((id: string, options: unknown) =>
      applyChange(id, {
        status: 'rejected',
        resolutionNote: parseInput(rejectOptionsSchema, options).reason,
      }),
    );
}
