import { findFormDefinition, FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createJitlessFiller } from '../../../dev/forms/jitless-filler';
import { readPdfFont } from '../../../dev/forms/pdf-font';
import { createSampleValues, SAMPLE_NOW } from '../../../dev/forms/sample-values';
import { createSpecimen } from '../../../dev/forms/specimen';
import {
  findUnprintableCharacter,
  replaceUnprintableCharacters,
} from '../../../src/domain/forms/printable-characters';
import { layOutBoxes, layOutText } from '../../../src/domain/forms/text-layout';
import { createAnswerSheet } from '../../../src/services/forms/answer-sheet';
import { fillPdf, readPdfText } from '../../support/forms/pdf';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const flatForm = findFormDefinition('15776');
const formWithFields = findFormDefinition('13757');
const measureText = (text) => text.length * 0.6;

fc.configureGlobal({ seed: 15776 });

describe('text layout', () => {
  const anyText = fc.stringMatching(/^[a-z][a-z -]{0,400}$/, { size: 'max' });
  const anyWidth = fc.integer({ min: 25, max: 500 });
  const anyLineCount = fc.integer({ min: 1, max: 9 });

  test('any text stays inside its rectangle', () => {
    fc.assert(
      fc.property(anyText, anyWidth, anyLineCount, (text, width, lineCount) => {
        const height = 12 * lineCount;
        for (const run of layOutText(text, [0, 0, width, height], lineCount, measureText)) {
          expect(run.x + measureText(run.text) * run.size).toBeLessThanOrEqual(width);
          expect(run.y).toBeGreaterThan(0);
          expect(run.y + 0.75 * run.size).toBeLessThanOrEqual(height);
        }
      }),
    );
  });

  test('shrinking loses no character', () => {
    fc.assert(
      fc.property(anyText, anyWidth, (text, width) => {
        const rows = layOutText(text, [0, 0, width, 12], 1, measureText).map((run) => run.text);
        expect(rows.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      }),
    );
  });

  test.each([
    ['AB-123-CD', 9, [...'AB-123-CD']],
    ['1234 AB 38', 9, [...'1234AB38']],
    ['01/02/2016', 8, [...'01022016']],
    ['+41221234567', 10, ['+41221234567']],
  ])('"%s" in %i boxes is drawn as %j', (text, boxCount, expectedTexts) => {
    const runs = layOutBoxes(text, [{ rectangle: [0, 0, 140, 12], boxCount }], measureText);

    expect(runs.map((run) => run.text)).toEqual(expectedTexts);
  });

  test('each character is centred in its box', () => {
    const runs = layOutBoxes('38', [{ rectangle: [100, 0, 40, 12], boxCount: 2 }], measureText);

    expect(runs.map(({ x, size }) => x + 0.3 * size)).toEqual([110, 130]);
  });
});

describe('printable characters', () => {
  test('the font has a glyph for each', () => {
    const font = fontkit.create(readPdfFont());
    const characters = Array.from({ length: 0x2200 }, (_, index) => String.fromCodePoint(index));

    const missingCharacters = characters
      .filter((character) => !findUnprintableCharacter(character))
      .flatMap((character) => [...replaceUnprintableCharacters(character)])
      .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));

    expect(missingCharacters).toEqual([]);
  });

  test('the others are replaced with a question mark', () => {
    expect(replaceUnprintableCharacters('Inès 🙂 क')).toBe('Inès ? ?');
  });
});

describe('fillForm', () => {
  test.each(FORM_DEFINITIONS)('fills the specimen of $code', async (definition) => {
    const specimen = await createSpecimen(definition, definition);

    const bytes = await fillPdf(definition, specimen, createSampleValues(definition));

    expect(readPdfText(bytes)).toMatch(/SPÉCIMEN.*N’Diaye/);
  });

  test('refuses another version', async () => {
    expect(await fillPdf(flatForm, await createSpecimen(flatForm, flatForm), {}, '03')).toBeNull();
  });

  test('refuses a flat PDF that prints another version than its label', async () => {
    const specimen = await createSpecimen({ ...flatForm, version: '03' }, flatForm);

    expect(await fillPdf(flatForm, specimen, {})).toBeNull();
  });

  test('refuses a PDF with another page count', async () => {
    const specimen = await createSpecimen(flatForm, { ...flatForm, pageCount: 3 });

    expect(await fillPdf(flatForm, specimen, {})).toBeNull();
  });

  test.each([
    ['renamed', { pdfField: 'renamed[0]' }],
    ['moved', { rectangle: [109, 700, 275, 12] }],
  ])('refuses a PDF in which a field was %s', async (_change, areaChange) => {
    const [first, ...others] = formWithFields.placements;
    const placements = [{ ...first, areas: [{ ...first.areas[0], ...areaChange }] }, ...others];
    const specimen = await createSpecimen(formWithFields, { ...formWithFields, placements });

    expect(await fillPdf(formWithFields, specimen, {})).toBeNull();
  });

  test('refuses bytes that are not a PDF', async () => {
    expect(await fillPdf(flatForm, new TextEncoder().encode('<html>'), {})).toBeNull();
  });

  test('runs without Buffer and with a TextDecoder for UTF-8 only', async () => {
    const directory = createTemporaryDirectory();
    const specimen = await createSpecimen(flatForm, flatForm);
    writeFileSync(path.join(directory, 'cerfa-15776-02.pdf'), specimen);

    createJitlessFiller(directory)(directory, '15776');

    const text = readPdfText(readFileSync(path.join(directory, '15776-filled.pdf')));
    expect(text).toContain('N’Diaye Ćosić Nguyễn');
  });
});

describe('createAnswerSheet', () => {
  test('lists labels and values up to the last section, over several pages', async () => {
    const values = createSampleValues(flatForm);

    const bytes = await createAnswerSheet(flatForm, values, readPdfFont(), SAMPLE_NOW);

    expect(readPdfText(bytes)).toMatch(/Immatriculation AB-123-CD.*Date de signature 11\/01\/2027/);
  });
});
