import {
  formatFormReference,
  type FormDefinition,
  type FormValues,
} from '@parvis/contract/forms/definition';
import { grayscale, PageSizes, PDFDocument, type PDFPage } from 'pdf-lib';
import { wrapText } from '../../domain/forms/text-layout';
import { formatAnswer, listAnswers } from '../../domain/forms/validation';
import { listVisibleSections } from '../../domain/forms/visibility';
import { embedTextFont } from '../pdf/create-pdf';
import { createTextMeasurer } from './measure-text';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const COLUMN_GAP = 16;
const LABEL_WIDTH = 190;
const VALUE_X = MARGIN + LABEL_WIDTH + COLUMN_GAP;
const BODY_SIZE = 10;
const LINE_HEIGHT = 14;
const HEADING_HEIGHT = 36;
const MUTED_COLOR = grayscale(0.35);

/** The resident's values, to copy onto the blank form. In French, like the form's labels. */
export async function createAnswerSheet(
  definition: FormDefinition,
  values: FormValues,
  fontBytes: Uint8Array,
  now: Date,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await embedTextFont(document, fontBytes);
  const measureText = createTextMeasurer(font);
  let page = addPage();
  let y = PAGE_HEIGHT - MARGIN - LINE_HEIGHT;

  function addPage(): PDFPage {
    const newPage = document.addPage(PageSizes.A4);
    newPage.setFont(font);
    newPage.setFontSize(BODY_SIZE);
    newPage.setLineHeight(LINE_HEIGHT);
    return newPage;
  }

  function reserveHeight(height: number): void {
    if (y - height >= MARGIN) return;
    page = addPage();
    y = PAGE_HEIGHT - MARGIN;
  }

  function drawRow(label: string, value: string): void {
    const labelLines = wrapText(label, LABEL_WIDTH / BODY_SIZE, measureText);
    const valueLines = wrapText(value, (PAGE_WIDTH - MARGIN - VALUE_X) / BODY_SIZE, measureText);
    const height = Math.max(labelLines.length, valueLines.length) * LINE_HEIGHT + 4;
    reserveHeight(height);
    page.drawText(labelLines.join('\n'), { x: MARGIN, y: y - LINE_HEIGHT, color: MUTED_COLOR });
    page.drawText(valueLines.join('\n'), { x: VALUE_X, y: y - LINE_HEIGHT });
    y -= height;
  }

  function drawHeading(title: string): void {
    reserveHeight(HEADING_HEIGHT + 3 * LINE_HEIGHT);
    y -= HEADING_HEIGHT;
    page.drawText(title, { x: MARGIN, y: y + 6, size: 13 });
    page.drawLine({ start: { x: MARGIN, y }, end: { x: PAGE_WIDTH - MARGIN, y }, thickness: 0.5 });
  }

  const reference = `Cerfa ${formatFormReference(definition)}`;
  document.setTitle(`Vos réponses (${reference})`);
  page.drawText(definition.title, { x: MARGIN, y, size: 20 });
  y -= 20;
  page.drawText(`Vos réponses au ${reference}, à recopier sur le formulaire officiel.`, {
    x: MARGIN,
    y,
    color: MUTED_COLOR,
  });
  for (const section of listVisibleSections(definition, values)) {
    const answers = listAnswers(section, values, now);
    if (answers.length > 0) drawHeading(section.title);
    answers.forEach((answer) => drawRow(answer.field.label, formatAnswer(answer, 'Oui')));
  }
  return document.save();
}
