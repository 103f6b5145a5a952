import {
  formatFormReference,
  type Area,
  type FormDefinition,
} from '@parvis/contract/forms/definition';
import {
  arrayAsString,
  decodePDFRawStream,
  PageSizes,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRawStream,
  PDFString,
  type PDFDocument,
  type PDFPage,
  type PDFWidgetAnnotation,
} from 'pdf-lib';
import { listWidgets } from './widgets';

const PAGE_SIZE_TOLERANCE = 1;
const STRING_OPERAND_PATTERN = /\((?:\\.|[^\\)])*\)|<[\dA-F]+>/gi;

function isA4Page(page: PDFPage): boolean {
  const { x, y, width, height } = page.getCropBox();
  const differences = [x, y, width - PageSizes.A4[0], height - PageSizes.A4[1]];
  return (
    page.getRotation().angle === 0 &&
    differences.every((difference) => Math.abs(difference) <= PAGE_SIZE_TOLERANCE)
  );
}

/** The string operands of the page's content: legible for ASCII text in a simple font. */
function readPageStrings(page: PDFPage): string {
  const contents = page.node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents];
  return streams
    .map((stream) => page.doc.context.lookup(stream))
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => arrayAsString(decodePDFRawStream(stream).decode()))
    .flatMap((content) => content.match(STRING_OPERAND_PATTERN) ?? [])
    .map((operand) => {
      const text = operand.slice(1, -1);
      return operand.startsWith('<') ? PDFHexString.of(text).decodeText() : text;
    })
    .join('');
}

/** A widget carries its field's name, unless the field has several widgets. */
function getFieldName({ dict }: PDFWidgetAnnotation): string | undefined {
  const field = dict.has(PDFName.of('T')) ? dict : dict.lookupMaybe(PDFName.of('Parent'), PDFDict);
  return field?.lookupMaybe(PDFName.of('T'), PDFString, PDFHexString)?.decodeText();
}

function isUnderArea(widget: PDFWidgetAnnotation, { rectangle, pdfField }: Area): boolean {
  const centerX = rectangle[0] + rectangle[2] / 2;
  const centerY = rectangle[1] + rectangle[3] / 2;
  const { x, y, width, height } = widget.getRectangle();
  const containsCenter = centerX > x && centerX < x + width && centerY > y && centerY < y + height;
  return containsCenter && getFieldName(widget) === pdfField;
}

/**
 * Whether `document` is the PDF that `definition` was measured on. A PDF with fields must have
 * each named field under its area; a flat one must have no field and print the form's reference.
 */
export function matchesDefinition(document: PDFDocument, definition: FormDefinition): boolean {
  const pages = document.getPages();
  if (pages.length !== definition.pageCount || !pages.every(isA4Page)) return false;
  const widgetsByPage = pages.map(listWidgets);
  const isFlat = definition.placements.every(({ areas }) => !areas[0].pdfField);
  if (isFlat) {
    return (
      widgetsByPage.flat().length === 0 &&
      readPageStrings(document.getPage(0)).includes(formatFormReference(definition))
    );
  }
  return definition.placements.every(({ pageIndex, areas }) =>
    areas.every((area) => widgetsByPage[pageIndex]?.some((widget) => isUnderArea(widget, area))),
  );
}
