import type { PDFFont } from 'pdf-lib';
import type { MeasureText } from '../../domain/forms/text-layout';

/** Shaping is slow without a JIT, and pdf-lib does not kern, so widths are cached by character. */
export function createTextMeasurer(font: PDFFont): MeasureText {
  const widths = new Map<string, number>();
  return (text) => {
    let totalWidth = 0;
    for (const character of text) {
      const width = widths.get(character) ?? font.widthOfTextAtSize(character, 1);
      widths.set(character, width);
      totalWidth += width;
    }
    return totalWidth;
  };
}
