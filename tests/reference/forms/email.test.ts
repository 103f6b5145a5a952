import { readFileSync } from 'node:fs';
import { startMailingServer, THREE_FORM_CASE } from '../../support/forms-email';
import { getReferencePath } from '../../support/reference';

async function startServerWithRealForms() {
  const server = await startMailingServer();
  await server.runOperator('forms', 'import', getReferencePath('cerfa'));
  return server;
}

function isRealForm(filename, bytes) {
  return readFileSync(getReferencePath('cerfa', filename)).equals(bytes);
}

it('delivers three real forms byte for byte', async () => {
  const server = await startServerWithRealForms();
  await server.sendForms(THREE_FORM_CASE).expect(200);

  const [, ...forms] = server.smtp.messages[0].mail.attachments;
  expect(forms.map(({ filename, content }) => [filename, isRealForm(filename, content)])).toEqual([
    ['cerfa-13750-07.pdf', true],
    ['cerfa-15776-02.pdf', true],
    ['cerfa-13757-03.pdf', true],
  ]);
});

it('serves every current real form byte for byte', async () => {
  const server = await startServerWithRealForms();
  const { forms } = JSON.parse(readFileSync(getReferencePath('cerfa', 'index.json'), 'utf8'));
  const currentForms = forms.filter((form) => form.version === form.currentVersionInFiches);

  expect(currentForms).not.toEqual([]);
  for (const { code, file } of currentForms) {
    const { body } = await server.http.get(`/forms/${code}`).expect(200);
    expect([file, isRealForm(file, body)]).toEqual([file, true]);
  }
});
