import fontkit from '@pdf-lib/fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';

/**
 * Embeds the glyphs that the document uses from `fontBytes` (`services.loadPdfFont()`).
 * Pass free text through `replaceUnprintableCharacters` before drawing it: fontkit's shapers for
 * Indic scripts need a global `regeneratorRuntime`, which Hermes does not define.
 */
export function embedTextFont(document: PDFDocument, fontBytes: Uint8Array): Promise<PDFFont> {
  document.registerFontkit(fontkit);
  // Without substitutions, each character keeps its own glyph and is extracted as typed.
  return document.embedFont(fontBytes, { subset: true, features: { liga: false, calt: false } });
}
