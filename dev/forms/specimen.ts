import {
  formatFormReference,
  type FormDefinition,
  type Placement,
  type Rectangle,
} from '@parvis/contract/forms/definition';
import {
  degrees,
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';

type SpecimenForm = Pick<FormDefinition, 'code' | 'version' | 'title'>;

const LINE_COLOR = rgb(0.45, 0.5, 0.65);
const LABEL_COLOR = rgb(0.13, 0.24, 0.59);
const LABEL_SIZE = 7;
const SMALL_LABEL_SIZE = 5;
const LABEL_GAP = 3;
const PAGE_MARGIN = 20;
const INVISIBLE_WIDGET = { borderWidth: 0, borderColor: undefined, backgroundColor: undefined };
const STREET_PART_LABELS = { number: 'N°', extension: 'bis, ter', type: 'Type', name: 'Voie' };

function drawHeading(page: PDFPage, form: SpecimenForm): void {
  const watermarkColor = rgb(0.98, 0.87, 0.85);
  page.drawText('SPÉCIMEN', {
    x: 95,
    y: 190,
    size: 115,
    rotate: degrees(45),
    color: watermarkColor,
  });
  page.drawText(form.title, { x: 34, y: 810, size: 14 });
  page.drawText(`N° ${formatFormReference(form)}`, { x: 495, y: 810, size: 10 });
  page.drawText('SPÉCIMEN sans valeur administrative', { x: 34, y: 797, size: 9 });
}

function getLabel(definition: FormDefinition, placement: Placement): string {
  const fields = definition.sections.flatMap((section) => section.fields);
  const field = fields.find(({ id }) => id === placement.fieldIds[0]);
  if (placement.kind === 'text' && placement.streetPart) {
    return STREET_PART_LABELS[placement.streetPart];
  }
  if (placement.kind === 'mark' && field?.type === 'choice') {
    return field.options[placement.value] ?? '';
  }
  return field?.label ?? '';
}

function drawAreas(page: PDFPage, placement: Placement): void {
  if (placement.kind === 'boxes' && placement.preprintedText) {
    const [x, y] = placement.areas[0].rectangle;
    page.drawText(placement.preprintedText, { x: x - 14, y: y + 2, size: 9 });
  }
  for (const area of placement.areas) {
    const [x, y, totalWidth, height] = area.rectangle;
    const boxCount = 'boxCount' in area ? area.boxCount : 1;
    const width = totalWidth / boxCount;
    for (let index = 0; index < boxCount; index += 1) {
      const border = { borderColor: LINE_COLOR, borderWidth: 0.4 };
      page.drawRectangle({ x: x + index * width, y, width, height, ...border });
    }
  }
}

function hasOverlap([x, y, width, height]: Rectangle, other: Rectangle): boolean {
  const [otherX, otherY, otherWidth, otherHeight] = other;
  const overlapsInX = x < otherX + otherWidth && otherX < x + width;
  return overlapsInX && y < otherY + otherHeight && otherY < y + height;
}

/** Labels each area on a side that is free, or else in small print underneath. */
function drawLabels(
  page: PDFPage,
  font: PDFFont,
  definition: FormDefinition,
  placements: Placement[],
): void {
  const occupiedRectangles = placements.flatMap(({ areas }) => areas.map((area) => area.rectangle));
  for (const placement of placements) {
    const label = getLabel(definition, placement);
    const [x, y, width, height] = placement.areas[0].rectangle;
    const labelWidth = font.widthOfTextAtSize(label, LABEL_SIZE);
    const sides = [x - LABEL_GAP - labelWidth, x + width + LABEL_GAP];
    const isTickBox = width === height;
    const freeRectangle = (isTickBox ? sides.reverse() : sides.slice(0, 1))
      .filter((left) => left > PAGE_MARGIN && left + labelWidth < page.getWidth() - PAGE_MARGIN)
      .map((left): Rectangle => [left, y + 1, labelWidth, LABEL_SIZE])
      .find((rectangle) => !occupiedRectangles.some((other) => hasOverlap(rectangle, other)));
    if (freeRectangle) occupiedRectangles.push(freeRectangle);
    const position = freeRectangle
      ? { x: freeRectangle[0], y: y + 2, size: LABEL_SIZE }
      : { x, y: y - SMALL_LABEL_SIZE, size: SMALL_LABEL_SIZE };
    page.drawText(label, { ...position, color: LABEL_COLOR });
  }
}

function addPdfFields(document: PDFDocument, page: PDFPage, placement: Placement): void {
  for (const { pdfField, rectangle } of placement.areas) {
    if (!pdfField) continue;
    const form = document.getForm();
    const field = form.getFieldMaybe(pdfField)
      ? form.getTextField(pdfField)
      : form.createTextField(pdfField);
    const [x, y, width, height] = rectangle;
    field.addToPage(page, { x, y, width, height, ...INVISIBLE_WIDGET });
  }
}

/** A blank form marked SPÉCIMEN, with the pages, areas and AcroForm fields of `definition`. */
export async function createSpecimen(
  form: SpecimenForm,
  definition?: FormDefinition,
): Promise<Uint8Array> {
  // Without dates in its metadata, a specimen has the same SHA-256 at each start.
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageIndex = 0; pageIndex < (definition?.pageCount ?? 1); pageIndex += 1) {
    const page = document.addPage(PageSizes.A4);
    page.setFont(font);
    drawHeading(page, form);
    if (!definition) continue;
    const placements = definition.placements.filter((item) => item.pageIndex === pageIndex);
    for (const placement of placements) {
      drawAreas(page, placement);
      addPdfFields(document, page, placement);
    }
    drawLabels(page, font, definition, placements);
  }
  return document.save();
}
