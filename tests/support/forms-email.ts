import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { startSmtpServer } from '../../dev/stand-ins/mail/smtp-server';
import { startServer } from './server';
import { createTemporaryDirectory } from './temporary-directory';

const PASSPORT_REQUEST = {
  procedureId: 'passport-adult-renewal',
  email: 'camille@example.org',
};

/** Needs the forms 13750, 15776 and 13757. */
export const THREE_FORM_CASE = {
  procedureId: 'vehicle-registration-used',
  caseAnswers: { origin: 'france', inspection: 'yes', housing: 'own', filer: 'professional' },
};

const smtpServers = [];

afterEach(() => Promise.all(smtpServers.splice(0).map((smtp) => smtp.stop())));

/** The API with an SMTP server of its own. `sendForms` posts `PASSPORT_REQUEST` with `changes`. */
export async function startMailingServer(settings = {}) {
  const smtp = await startSmtpServer(0);
  smtpServers.push(smtp);
  const server = await startServer({ ...smtp.settings, ...settings });
  const sendForms = (changes = {}, headers = {}) =>
    server.http
      .post('/sendForms')
      .set(headers)
      .send({ ...PASSPORT_REQUEST, ...changes });
  return { ...server, smtp, sendForms };
}

/** Runs `forms import` on a directory of `files`, which maps filenames to contents. */
export function importFiles(server, files) {
  const directory = createTemporaryDirectory();
  for (const [filename, bytes] of Object.entries(files)) {
    writeFileSync(path.join(directory, filename), bytes);
  }
  return server.runOperator('forms', 'import', directory);
}
