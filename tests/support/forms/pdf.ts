import { execFileSync } from 'node:child_process';
import { readPdfFont } from '../../../dev/forms/pdf-font';
import { fillForm } from '../../../src/services/forms/fill-form';

export function extractPdfText(bytes, ...options) {
  return execFileSync('pdftotext', [...options, '-', '-'], { input: bytes, encoding: 'utf8' });
}

/** The text that Poppler extracts, in drawing order, with single spaces. */
export function readPdfText(bytes) {
  return extractPdfText(bytes, '-raw').replace(/\s+/g, ' ');
}

/** Each word of each page, with the centre of its box in PDF coordinates. */
export function readPdfWords(bytes) {
  const pages = extractPdfText(bytes, '-raw', '-bbox').split('<page ').slice(1);
  const wordPattern = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.+?)<\/word>/g;
  return pages.flatMap((page, pageIndex) =>
    [...page.matchAll(wordPattern)].map(([, xMin, yMin, xMax, yMax, text]) => ({
      pageIndex,
      text,
      x: (Number(xMin) + Number(xMax)) / 2,
      y: 841.89 - (Number(yMin) + Number(yMax)) / 2,
    })),
  );
}

export function fillPdf(definition, bytes, values, version = definition.version) {
  return fillForm({ definition, blankForm: { version, bytes }, values, fontBytes: readPdfFont() });
}
