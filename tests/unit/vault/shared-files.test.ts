import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import { exportDocument } from '../../../src/services/vault/export-document';
import { saveDocument } from '../../../src/services/vault/write-documents';
import { listRecords } from '../../../src/storage/vault/records';
import { formatNumericDate } from '../../../src/utils/format-date';
import { buildInput, createJpegPhoto } from '../../support/vault';
import { createVaultFixture } from '../../support/vault-fixture';

let vault;
let front;
let back;

async function writeFile(request) {
  const [record] = await listRecords(vault.database);
  return fileURLToPath((await exportDocument(vault, record, request, 'fr')).uri);
}

/** Slanted text is extracted in fragments, so whitespace is removed. */
function extractText(filePath) {
  return String(execFileSync('pdftotext', ['-raw', filePath, '-'])).replace(/\s/g, '');
}

beforeAll(async () => {
  vault = await createVaultFixture();
  [front, back] = await Promise.all(['navy', 'teal'].map(createJpegPhoto));
  await saveDocument(vault, null, buildInput({ front, back }));
});

it('writes one side as its JPEG', async () => {
  const filePath = await writeFile({ content: 'back' });

  expect(readFileSync(filePath).equals(back.bytes)).toBe(true);
});

it('names the file after the type and side', async () => {
  expect(await writeFile({ content: 'front' })).toMatch(/\/carte-identite-recto\.jpg$/);
});

it('puts both sides on one PDF page', async () => {
  const bytes = readFileSync(await writeFile({ content: 'pdf', recipient: '' }));

  expect((await PDFDocument.load(new Uint8Array(bytes))).getPageCount()).toBe(1);
  expect([bytes.includes(front.bytes), bytes.includes(back.bytes)]).toEqual([true, true]);
});

it('draws no watermark for a blank recipient', async () => {
  expect(extractText(await writeFile({ content: 'pdf', recipient: '  ' }))).toBe('');
});

it('watermarks the PDF with the recipient and date', async () => {
  const filePath = await writeFile({ content: 'pdf', recipient: 'Nguyễn Łukasz' });

  expect(extractText(filePath)).toContain(
    `CopiedestinéeàNguyễnŁukasz,le${formatNumericDate(new Date())}`,
  );
});

it('replaces the characters that the font lacks', async () => {
  const filePath = await writeFile({ content: 'pdf', recipient: 'Agence क' });

  expect(extractText(filePath)).toContain('Agence?');
});
