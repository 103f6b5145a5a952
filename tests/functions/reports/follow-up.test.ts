import { HOUR_MS } from '@parvis/contract/time';
import * as logger from 'firebase-functions/logger';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startSmtpServer } from '../../../dev/stand-ins/mail/smtp-server';
import {
  MAIL_LEASE_MS,
  sendDueDutyMails,
  sendDutyMail,
} from '../../../functions/src/reports/duty-mail';
import { JPEG_BYTES } from '../../support/reports/photo';
import { START_TIME, startReportServer } from '../../support/reports/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

jest.mock('firebase-functions/logger');

const DUTY_EMAIL = 'permanence@isere.example';
const photoBase64 = JPEG_BYTES.toString('base64');

let server;

describe('duty mail', () => {
  let smtp;

  beforeEach(async () => {
    smtp = await startSmtpServer(0);
    server = await startReportServer(smtp.settings);
    await server.runOperator('departments', 'update', '38', '--duty-email', DUTY_EMAIL);
  });

  afterEach(() => smtp.stop());

  async function mailNewReport(overrides = {}) {
    const serverId = await server.addReport(overrides);
    await sendDutyMail(server.context, serverId);
    return serverId;
  }

  async function runScheduleAfter(durationMs) {
    server.advanceClock(durationMs);
    await sendDueDutyMails(server.context);
  }

  it('goes to the duty address with the photo', async () => {
    await mailNewReport({ photoBase64 });
    expect(smtp.messages).toMatchObject([
      { to: DUTY_EMAIL, mail: { attachments: [{ content: JPEG_BYTES }] } },
    ]);
  });

  it('links to the pin', async () => {
    await mailNewReport();
    expect(smtp.messages[0].mail.text).toContain('maps/search/?api=1&query=45.1889%2C5.7245');
  });

  it('links to the address of a report without a pin', async () => {
    await mailNewReport({ lat: null, lng: null, address: 'Pont & quai' });
    expect(smtp.messages[0].mail.text).toContain('query=Pont+%26+quai');
  });

  it('states the deadline in the department’s time zone', async () => {
    await mailNewReport();
    expect(smtp.messages[0].mail.text).toContain('mardi 12 janvier 2027 à 09:00');
  });

  it('is sent once when its trigger fires twice and the schedule follows', async () => {
    const serverId = await server.addReport();
    await Promise.all([1, 2].map(() => sendDutyMail(server.context, serverId)));
    await runScheduleAfter(HOUR_MS);
    expect(smtp.messages).toHaveLength(1);
  });

  it('is retried after a failure', async () => {
    smtp.mode = 'fail';
    await mailNewReport();
    smtp.mode = 'succeed';
    await runScheduleAfter(MAIL_LEASE_MS);
    expect(smtp.messages).toHaveLength(1);
  });

  it('logs neither the address nor the text on a failure', async () => {
    smtp.mode = 'fail';
    const serverId = await mailNewReport();
    expect(logger.error).toHaveBeenLastCalledWith('Report mail failed', {
      serverId,
      reason: expect.stringMatching(/^SMTP delivery failed: [^@]+$/),
    });
  });

  it('waits for a department to get a duty address', async () => {
    await server.runOperator('departments', 'activate', '73');
    await mailNewReport({ departmentCode: '73' });
    await server.runOperator('departments', 'update', '73', '--duty-email', 'duty@savoie.example');
    await runScheduleAfter(MAIL_LEASE_MS);
    expect(smtp.messages).toMatchObject([{ to: 'duty@savoie.example' }]);
  });

  describe('with a limit of one mail an hour', () => {
    beforeEach(() => {
      server.context.environment.REPORT_MAILS_PER_HOUR = '1';
    });

    it('postpones the second mail', async () => {
      await mailNewReport();
      await mailNewReport();
      await runScheduleAfter(MAIL_LEASE_MS);
      expect(smtp.messages).toHaveLength(1);
    });

    it('sends the second mail an hour later', async () => {
      await mailNewReport();
      await mailNewReport();
      await runScheduleAfter(HOUR_MS);
      expect(smtp.messages).toHaveLength(2);
    });

    it('does not count a failed mail', async () => {
      smtp.mode = 'fail';
      await mailNewReport();
      smtp.mode = 'succeed';
      await mailNewReport();
      expect(smtp.messages).toHaveLength(1);
    });

    it('drops the postponed mail of a rejected report', async () => {
      await mailNewReport();
      await server.runOperator('reports', 'reject', await mailNewReport());
      await runScheduleAfter(HOUR_MS);
      expect(smtp.messages).toHaveLength(1);
    });
  });
});

describe('operator reports', () => {
  const runReportCommand = (...args) => server.runOperator('reports', ...args);
  const COMMANDS = {
    forward: (serverId) => runReportCommand('forward', serverId, '--to', 'Service des routes'),
    close: (serverId) => runReportCommand('close', serverId),
    reject: (serverId) => runReportCommand('reject', serverId),
  };

  beforeEach(async () => {
    server = await startReportServer();
  });

  it('lists overdue reports first', async () => {
    const overdueId = await server.addReport();
    server.advanceClock(25 * HOUR_MS);
    const recentId = await server.addReport();
    expect((await runReportCommand('list')).split('\n')).toEqual([
      expect.stringMatching(`^${overdueId} +38 +received OVERDUE`),
      expect.stringMatching(`^${recentId} +38 +received +due`),
    ]);
  });

  it('omits resolved reports from the list', async () => {
    await COMMANDS.close(await server.addReport());
    expect(await runReportCommand('list')).toBe('No reports');
  });

  it('includes resolved reports with --all', async () => {
    await COMMANDS.close(await server.addReport());
    expect(await runReportCommand('list', '--all')).toContain('closed');
  });

  it('filters the list by department', async () => {
    await server.addReport();
    expect(await runReportCommand('list', '--department', '73')).toBe('No reports');
  });

  it('refuses to list a department that does not exist', async () => {
    await expect(runReportCommand('list', '--department', '99')).rejects.toThrow(
      'Department 99 does not exist',
    );
  });

  it.each([
    ['close', 'note'],
    ['reject', 'reason'],
  ])('names the option when %s gets an oversized --%s', async (command, optionName) => {
    const args = [command, await server.addReport(), `--${optionName}`, 'a'.repeat(301)];
    await expect(runReportCommand(...args)).rejects.toThrow(`${optionName}: Too big`);
  });

  it('shows a report without its control characters', async () => {
    const serverId = await server.addReport({ description: 'Arbre tombé\u001B[2J sur la route' });
    expect(await runReportCommand('show', serverId)).toContain('Arbre tombé [2J sur la route');
  });

  it('writes the photo to a file', async () => {
    const photoPath = path.join(createTemporaryDirectory(), 'photo.jpg');
    await runReportCommand('show', await server.addReport({ photoBase64 }), '--photo', photoPath);
    expect(readFileSync(photoPath)).toEqual(JPEG_BYTES);
  });

  it('refuses an unknown id', async () => {
    await expect(runReportCommand('close', 'abc')).rejects.toThrow('Report ABC does not exist');
  });

  it('tells the owner where a report was forwarded', async () => {
    await COMMANDS.forward(await server.addReport());
    expect((await server.getReports()).body).toMatchObject([
      { status: 'forwarded', forwardedTo: 'Service des routes', forwardedAt: START_TIME },
    ]);
  });

  it('tells the owner why a report was rejected', async () => {
    await runReportCommand('reject', await server.addReport(), '--reason', 'Terrain privé.');
    expect((await server.getReports()).body).toMatchObject([
      { status: 'rejected', resolutionNote: 'Terrain privé.', resolvedAt: START_TIME },
    ]);
  });

  it('closes a forwarded report', async () => {
    const serverId = await server.addReport();
    await COMMANDS.forward(serverId);
    expect(await COMMANDS.close(serverId)).toContain('closed');
  });

  it.each([
    ['forward', 'forward'],
    ['forward', 'reject'],
    ['close', 'forward'],
    ['close', 'close'],
    ['close', 'reject'],
    ['reject', 'forward'],
    ['reject', 'close'],
  ])('after %s, refuses %s', async (firstCommand, secondCommand) => {
    const serverId = await server.addReport();
    await COMMANDS[firstCommand](serverId);
    await expect(COMMANDS[secondCommand](serverId)).rejects.toThrow('cannot become');
  });
});
