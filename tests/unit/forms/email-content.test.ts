import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import { PDFDocument } from 'pdf-lib';
import { renderChecklistPdf } from '../../../functions/src/forms/email/checklist-pdf';
import { createContent } from '../../../functions/src/forms/email/content';
import { renderHtml } from '../../../functions/src/forms/email/html';
import { listSendLimits } from '../../../functions/src/forms/email/limits';
import { PALETTE, TONES } from '../../../functions/src/forms/email/palette';
import { renderText } from '../../../functions/src/forms/email/text';
import { lightTheme } from '../../../src/constants/theme';
import { THREE_FORM_CASE } from '../../support/forms-email';
import { extractPdfText } from '../../support/forms/pdf';

const PASSPORT = PROCEDURES.find(({ id }) => id === 'passport-adult-renewal');
const REGISTRATION = PROCEDURES.find(({ id }) => id === THREE_FORM_CASE.procedureId);

/** The printable area of an A4 page with margins of 40 points at the sides and 20 at the bottom. */
const PRINTABLE_AREA = ['-x', '40', '-y', '40', '-W', '515', '-H', '782'];

const RENDERERS = {
  html: renderHtml,
  text: renderText,
  pdf: async (content) => extractPdfText(await renderChecklistPdf(content), '-raw'),
};

function createFrenchContent(procedure, caseAnswers = {}) {
  const resolved = resolveProcedure(procedure, caseAnswers);
  return createContent({ procedure, resolved, language: 'fr' }, []);
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

describe.each(Object.entries(RENDERERS))('the %s', (_name, render) => {
  it.each([
    ['a document', 'Photo d’identité'],
    ['the fee', 'À régler par timbre fiscal'],
    ['a step', 'Prenez rendez-vous'],
    ['a link', 'https://rendezvouspasseport.ants.gouv.fr/'],
    ['the common list warning', 'Liste commune'],
    ['the omitted cases', PASSPORT.omittedCases],
    ['the source', 'Licence Ouverte 2.0'],
  ])('has %s', async (_description, expectedText) => {
    const text = await render(createFrenchContent(PASSPORT));
    expect(removeWhitespace(text)).toContain(removeWhitespace(expectedText));
  });
});

describe('the warning', () => {
  it('counts the questions that remain after some answers', () => {
    const { warning } = createFrenchContent(REGISTRATION, { origin: 'france', housing: 'own' });
    expect(warning.text).toContain('Il reste 2 questions');
  });

  it('is absent once every question is answered', () => {
    expect(createFrenchContent(REGISTRATION, THREE_FORM_CASE.caseAnswers).warning).toBeNull();
  });
});

describe('the HTML', () => {
  it('escapes the text of the catalogue', () => {
    const html = renderHtml(createFrenchContent({ ...PASSPORT, title: '<b>A & B</b>' }));
    expect(html).not.toContain('<b>');
  });

  it('loads no remote resource', () => {
    expect(renderHtml(createFrenchContent(PASSPORT))).not.toMatch(/src=|url\(|<link/);
  });

  it('stays under the 102 kB at which Gmail clips a message', () => {
    const sizes = PROCEDURES.map((procedure) =>
      Buffer.byteLength(renderHtml(createFrenchContent(procedure))),
    );
    expect(Math.max(...sizes)).toBeLessThan(102_000);
  });

  it('uses the colours of the app', () => {
    expect(lightTheme).toMatchObject({ colors: PALETTE, tones: TONES });
  });
});

describe('the checklist PDF', () => {
  it('prints every item of every procedure inside the margins', async () => {
    for (const procedure of PROCEDURES) {
      const content = createFrenchContent(procedure);
      const pdf = await renderChecklistPdf(content);
      const printedText = removeWhitespace(extractPdfText(pdf, '-raw', ...PRINTABLE_AREA));
      const missingTexts = content.sections
        .flatMap(({ items }) => items.flatMap((item) => [item.title, item.detail, item.link?.url]))
        .filter((text) => text && !printedText.includes(removeWhitespace(text)));
      expect([procedure.id, missingTexts]).toEqual([procedure.id, []]);
    }
  });

  it('flows a section that is longer than a page', async () => {
    const steps = Array.from({ length: 40 }, () => ({ title: 'Étape', detail: 'Détail' }));
    const pdf = await renderChecklistPdf(createFrenchContent({ ...PASSPORT, steps }));
    expect((await PDFDocument.load(pdf)).getPageCount()).toBeLessThanOrEqual(4);
  });
});

it('spreads the overall limit over shards that sum to it', () => {
  const client = { ownerId: null, network: '192.0.2.1' };
  const shards = Array.from({ length: 1000 }, () => listSendLimits({}, 'a@example.org', client))
    .flat()
    .filter(({ name }) => name === 'forms-overall');
  const maxCounts = new Map(shards.map(({ subject, maxCount }) => [subject, maxCount]));
  expect([...maxCounts.values()]).toEqual(Array(20).fill(100));
});
