import { findFormDefinition, FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { createSampleValues } from '../../../dev/forms/sample-values';
import { BUILD_DIRECTORY } from '../../../dev/scripts/script';
import { splitStreet } from '../../../src/domain/forms/street';
import { fillPdf, readPdfText, readPdfWords } from '../../support/forms/pdf';
import { getReferencePath } from '../../support/reference';

/** The filled PDFs are left here, to be looked at after a change to a definition. */
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'filled-forms');

function readCerfa(edition) {
  return readFileSync(getReferencePath('cerfa', `cerfa-${edition}.pdf`));
}

/** Poppler does not extract the spaces between boxes, and boxes omit separators. */
function removeSeparators(text) {
  return text.replace(/[ /:-]/g, '');
}

function getExpectedText(placement, values) {
  const value = placement.fieldIds.map((fieldId) => values[fieldId]).join(' ');
  if (placement.kind === 'mark') {
    return value === placement.value ? 'X' : undefined;
  }
  if (placement.streetPart) return splitStreet(value)[placement.streetPart];
  return value.slice(placement.preprintedText?.length);
}

function readPlacementText(words, { pageIndex, areas }) {
  const [left, bottom, , height] = areas[0].rectangle;
  const [lastX, , lastWidth] = areas.at(-1).rectangle;
  return words
    .filter((word) => word.pageIndex === pageIndex)
    .filter(({ x, y }) => x > left && x < lastX + lastWidth && y > bottom && y < bottom + height)
    .map(({ text }) => text)
    .join('');
}

describe.each(FORM_DEFINITIONS)('Cerfa $code', (definition) => {
  const values = createSampleValues(definition);
  let filledBytes;
  let addedWords;

  beforeAll(async () => {
    const blankBytes = readCerfa(`${definition.code}-${definition.version}`);
    filledBytes = await fillPdf(definition, blankBytes, values);
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `cerfa-${definition.code}.pdf`), filledBytes);
    const blankWords = readPdfWords(await fillPdf(definition, blankBytes, {}));
    const blankKeys = new Set(blankWords.map((word) => JSON.stringify(word)));
    addedWords = readPdfWords(filledBytes).filter((word) => !blankKeys.has(JSON.stringify(word)));
  });

  test('each value is read back from its own area', () => {
    const placements = definition.placements.filter((item) => getExpectedText(item, values));
    const describeTexts = (getText) =>
      placements.map((item) => `${item.fieldIds[0]}: ${removeSeparators(getText(item))}`);

    expect(describeTexts((placement) => readPlacementText(addedWords, placement))).toEqual(
      describeTexts((placement) => getExpectedText(placement, values)),
    );
  });

  test('nothing is drawn outside the areas, so the signatures stay blank', () => {
    const strayWords = addedWords.filter((word) =>
      definition.placements.every((placement) => readPlacementText([word], placement) === ''),
    );

    expect(strayWords).toEqual([]);
  });

  test('the page still prints its Cerfa reference', () => {
    expect(readPdfText(filledBytes)).toContain(`${definition.code}*${definition.version}`);
  });

  test('no interactive field is left to cover the values', async () => {
    expect((await PDFDocument.load(filledBytes)).getForm().getFields()).toEqual([]);
  });
});

describe('a PDF that the definition does not describe', () => {
  const transferCertificate = findFormDefinition('15776');

  test('the superseded 15776*01 is refused', async () => {
    expect(await fillPdf(transferCertificate, readCerfa('15776-01'), {}, '01')).toBeNull();
  });

  test('the superseded 15776*01 is refused when it is labelled 02', async () => {
    expect(await fillPdf(transferCertificate, readCerfa('15776-01'), {}, '02')).toBeNull();
  });

  test('another flat form with the same page count is refused', async () => {
    expect(await fillPdf(findFormDefinition('13750'), readCerfa('13749-05'), {})).toBeNull();
  });

  test('another form with fields is refused', async () => {
    expect(await fillPdf(findFormDefinition('13757'), readCerfa('13753-04'), {})).toBeNull();
  });
});
