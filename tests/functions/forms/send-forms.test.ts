import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { createPaddedPdf } from '../../../dev/stand-ins/mail/padded-pdf';
import { saveBlankForm } from '../../../functions/src/forms/repository';
import { publishProcedures } from '../../../functions/src/procedures/publish';
import { importFiles, startMailingServer, THREE_FORM_CASE } from '../../support/forms-email';
import { extractPdfText } from '../../support/forms/pdf';

const SALE_FORM_URL = PROCEDURES.find(({ id }) => id === 'vehicle-sale').forms[0].url;

jest.mock('firebase-functions/logger');

let server;

beforeEach(async () => {
  server = await startMailingServer();
});

async function receiveMail(changes?) {
  await server.sendForms(changes).expect(200, { status: 'sent' });
  return server.smtp.messages.at(-1).mail;
}

function listFilenames(mail) {
  return mail.attachments.map(({ filename }) => filename);
}

async function importThreeForms() {
  const files = {
    'cerfa-13750-07.pdf': await createPaddedPdf(),
    'cerfa-15776-02.pdf': await createPaddedPdf(),
    'cerfa-13757-03.pdf': await createPaddedPdf(),
  };
  await importFiles(server, files);
  return files;
}

describe('the message', () => {
  it('is sent in French for a request with only a procedure and an address', async () => {
    expect((await receiveMail()).subject).toBe('Votre dossier\u00A0: Renouveler un passeport');
  });

  it('is in English on request', async () => {
    expect((await receiveMail({ language: 'en' })).text).toContain('Your checklist is attached');
  });

  it.each(['html', 'text'])('has the pré-demande link in its %s', async (part) => {
    expect((await receiveMail())[part]).toContain(
      'https://passeport.ants.gouv.fr/demarches-en-ligne/',
    );
  });

  it('lists the documents that the answers add', async () => {
    const mail = await receiveMail({ caseAnswers: { housing: 'hosted' } });
    expect(mail.text).toContain('Attestation d’hébergement');
  });

  it('follows the published catalogue', async () => {
    const procedures = PROCEDURES.map((procedure) => ({ ...procedure, timing: 'Sous 9 jours' }));
    await publishProcedures(server.context, procedures);
    expect((await receiveMail()).text).toContain('Sous 9 jours');
  });

  it('holds no text from the request', async () => {
    const mail = await receiveMail({ email: 'offer@example.org', subject: 'offer', text: 'offer' });
    expect(mail.subject + mail.html + mail.text).not.toContain('offer');
  });

  it('has one recipient whatever else the request names', async () => {
    await receiveMail({ cc: 'copy@example.org', bcc: 'copy@example.org', to: 'copy@example.org' });
    expect(server.smtp.messages.map(({ to }) => to)).toEqual(['camille@example.org']);
  });
});

describe('the attachments', () => {
  it('are the checklist alone for the passport', async () => {
    expect(listFilenames(await receiveMail())).toEqual(['liste-des-pieces.pdf']);
  });

  it('have a checklist for the answers', async () => {
    const { attachments } = await receiveMail({ caseAnswers: { housing: 'hosted' } });
    expect(extractPdfText(attachments[0].content)).toContain('Attestation d’hébergement');
  });

  it('include each form that applies, unchanged', async () => {
    const files = await importThreeForms();
    const [, ...forms] = (await receiveMail(THREE_FORM_CASE)).attachments;
    expect(Object.fromEntries(forms.map((form) => [form.filename, form.content]))).toEqual(files);
  });

  it('omit a form that does not apply', async () => {
    await importThreeForms();
    const mail = await receiveMail({ procedureId: 'vehicle-registration-used' });
    expect(listFilenames(mail)).not.toContain('cerfa-13757-03.pdf');
  });

  it('omit a stored form of another version', async () => {
    const bytes = await createPaddedPdf();
    await saveBlankForm(server.context, { code: '15776', version: '01', bytes });
    const mail = await receiveMail({ procedureId: 'vehicle-sale' });
    expect(listFilenames(mail)).toEqual(['liste-des-pieces.pdf']);
  });

  it('omit a stored form that fails its SHA-256', async () => {
    await importThreeForms();
    await server.context.firestore.doc('forms/15776/chunks/0').set({ data: Buffer.from('x') });
    const mail = await receiveMail({ procedureId: 'vehicle-sale' });
    expect(listFilenames(mail)).toEqual(['liste-des-pieces.pdf']);
  });

  it('are replaced by a link and a sentence for a form that is not stored', async () => {
    const { html } = await receiveMail({ procedureId: 'vehicle-sale' });
    expect(html).toMatch(
      new RegExp(`n’a pas pu être joint\\.[^<]*</p>\\s*<a href="${SALE_FORM_URL}"`),
    );
  });
});

describe('validation', () => {
  it('accepts an apostrophe, a tag and a trailing space', async () => {
    await receiveMail({ email: "n'diaye+cni@example.org " });
    expect(server.smtp.messages[0].to).toBe("n'diaye+cni@example.org");
  });

  it.each([
    [{ email: 'jean@example' }, 400, 'email'],
    [{ email: 'a@example.org, b@example.org' }, 400, 'email'],
    [{ email: ['a@example.org', 'b@example.org'] }, 400, 'email'],
    [{ email: 'a@example.org\r\nBcc: b@example.org' }, 400, 'email'],
    [{ email: 'a@example.org\n' }, 400, 'email'],
    [{ email: 'Offer <a@example.org>' }, 400, 'email'],
    [{ email: undefined }, 400, 'email'],
    [{ procedureId: undefined }, 400, 'procedureId'],
    [{ procedureId: 'moon-visa' }, 404, 'procedureId'],
    [{ caseAnswers: { housing: 'castle' } }, 400, 'caseAnswers.housing'],
    [{ caseAnswers: { pet: 'yes' } }, 400, 'caseAnswers.pet'],
    [{ caseAnswers: { housing: '<b>own</b>' } }, 400, 'caseAnswers.housing'],
    [{ language: 'de' }, 400, 'language'],
  ])('refuses %j with %i and the field %s', async (changes, status, field) => {
    const { body } = await server.sendForms(changes).expect(status);
    expect(body.error.field).toBe(field);
    expect(server.smtp.messages).toHaveLength(0);
  });

  it('refuses a request without a body', async () => {
    await server.http.post('/sendForms').expect(400);
  });

  it('refuses an oversized idempotency key', async () => {
    const { body } = await server.sendForms({}, { 'Idempotency-Key': 'k'.repeat(256) }).expect(400);
    expect(body.error.field).toBe('Idempotency-Key');
  });
});
