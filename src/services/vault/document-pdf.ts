import { degrees, PageSizes, PDFDocument, rgb, type PDFFont, type PDFPage } from 'pdf-lib';
import { replaceUnprintableCharacters } from '../../domain/forms/printable-characters';
import { embedTextFont } from '../pdf/create-pdf';

const PAGE_MARGIN = 40;
const WATERMARK_FONT_SIZE = 15;
const WATERMARK_LINE_SPACING = 64;
const WATERMARK_ANGLE_DEGREES = 25;
const WATERMARK_SEPARATOR = '     ';

/** Dark text over a light offset copy is legible on both light and dark photos. */
const WATERMARK_LAYERS = [
  { color: rgb(1, 1, 1), offset: 0.7 },
  { color: rgb(0.55, 0.08, 0.06), offset: 0 },
];

export interface Watermark {
  text: string;
  fontBytes: Uint8Array;
}

/** Repeats `text` on slanted lines across the whole page, so that no crop omits it. */
function drawWatermark(page: PDFPage, text: string, font: PDFFont): void {
  const { width, height } = page.getSize();
  const angle = (WATERMARK_ANGLE_DEGREES * Math.PI) / 180;
  const segment = `${text}${WATERMARK_SEPARATOR}`;
  const segmentWidth = font.widthOfTextAtSize(segment, WATERMARK_FONT_SIZE);
  const lineLength = width / Math.cos(angle);
  const line = segment.repeat(Math.ceil(lineLength / segmentWidth));
  const style = { font, size: WATERMARK_FONT_SIZE, rotate: degrees(WATERMARK_ANGLE_DEGREES) };
  for (let y = -width * Math.tan(angle); y < height; y += WATERMARK_LINE_SPACING) {
    for (const { color, offset } of WATERMARK_LAYERS) {
      page.drawText(line, { ...style, x: offset, y: y - offset, color, opacity: 0.5 });
    }
  }
}

/** One A4 page with `jpegImages` stacked on it. */
export async function createDocumentPdf(
  jpegImages: Uint8Array[],
  watermark: Watermark | null,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  const slotWidth = page.getWidth() - 2 * PAGE_MARGIN;
  const slotHeight = (page.getHeight() - PAGE_MARGIN) / jpegImages.length - PAGE_MARGIN;

  for (const [index, bytes] of jpegImages.entries()) {
    const image = await pdf.embedJpg(bytes);
    const size = image.scaleToFit(slotWidth, slotHeight);
    const slotTop = page.getHeight() - PAGE_MARGIN - index * (slotHeight + PAGE_MARGIN);
    const position = { x: (page.getWidth() - size.width) / 2, y: slotTop - size.height };
    page.drawImage(image, { ...position, ...size });
  }
  if (watermark) {
    const font = await embedTextFont(pdf, watermark.fontBytes);
    drawWatermark(page, replaceUnprintableCharacters(watermark.text), font);
  }
  return pdf.save();
}
