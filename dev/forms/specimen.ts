import {
  formatFormReference,
  type FormDefinition,
  type Placement,
} from '@parvis/contract/forms/definition';
import { degrees, PageSizes, PDFDocument, rgb, StandardFonts, type PDFPage } from 'pdf-lib';

type SpecimenForm = Pick<FormDefinition, 'code' | 'version' | 'title'>;

const LINE_COLOR = rgb(0.45, 0.5, 0.65);
const LABEL_SIZE = 4.5;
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

function drawPlacement(page: PDFPage, placement: Placement, label: string): void {
  for (const area of placement.areas) {
    const [x, y, totalWidth, height] = area.rectangle;
    const boxCount = 'boxCount' in area ? area.boxCount : 1;
    const width = totalWidth / boxCount;
    for (let index = 0; index < boxCount; index += 1) {
      const border = { borderColor: LINE_COLOR, borderWidth: 0.4 };
      page.drawRectangle({ x: x + index * width, y, width, height, ...border });
    }
  }
  const [x, y, width] = placement.areas[0].rectangle;
  const position = placement.kind === 'mark' ? { x: x + width + 2, y: y + 2 } : { x, y: y - 4.5 };
  page.drawText(label, { ...position, size: LABEL_SIZE, color: LINE_COLOR });
}

function addPdfFields(document: PDFDocument, page: PDFPage, placement: Placement): void {
  for (const { pdfField, rectangle } of placement.areas) {
    if (!pdfField) continue;
    const form = document.getForm();
    const field = form.getFieldMaybe(pdfField)
      ? form.getTextField(pdfField)
      : form.createTextField(pdfField);
    const [x, y, width, height] = rectangle;
    field.addToPage(page, { x, y, width, height, borderWidth: 0, backgroundColor: undefined });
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
  }
  definition?.placements.forEach((placement) => {
    const page = document.getPage(placement.pageIndex);
    drawPlacement(page, placement, getLabel(definition, placement));
    addPdfFields(document, page, placement);
  });
  return document.save();
}
