import fontkit from '@pdf-lib/fontkit';
import { readFile } from 'node:fs/promises';
import {
  PageSizes,
  PDFString,
  rgb,
  type Color,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';

export const [PAGE_WIDTH] = PageSizes.A4;
export const PAGE_MARGIN = 46;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

const CONTENT_TOP = PageSizes.A4[1] - PAGE_MARGIN;
const CONTENT_BOTTOM = 58;
const LINE_HEIGHT_RATIO = 1.4;

const FONT_PATHS = {
  medium:
    require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
};

export interface TextStyle {
  font: PDFFont;
  size: number;
  color: Color;
}

export interface Line {
  text: string;
  style: TextStyle;
  /** Makes the line clickable. */
  url?: string;
}

/** Lines that stay on one page, with what is drawn behind or beside them. */
export interface Block {
  lines: Line[];
  indent?: number;
  spaceAfter: number;
  /** Moves to the next page with the block after it, if they fit on one page together. */
  keepsWithNext?: boolean;
  decorate?(page: PDFPage, top: number, height: number): void;
}

export function parseHexColor(hexColor: string): Color {
  const getChannel = (index: number): number =>
    parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return rgb(getChannel(1), getChannel(3), getChannel(5));
}

export async function embedFont(
  document: PDFDocument,
  weight: keyof typeof FONT_PATHS,
): Promise<PDFFont> {
  document.registerFontkit(fontkit);
  // Substituted glyphs have no Unicode mapping, which would break search and screen readers.
  // pdf-lib discards kerning, which is slow to compute.
  const features = { liga: false, calt: false, kern: false, mark: false, mkmk: false };
  return document.embedFont(await readFile(FONT_PATHS[weight]), { subset: true, features });
}

export function measureText(text: string, { font, size }: TextStyle): number {
  return font.widthOfTextAtSize(text, size);
}

/** Breaks at spaces and after a URL's `/` or `-`, and never at a no-break space. */
export function wrapText(text: string | undefined, style: TextStyle, maxWidth: number): Line[] {
  const lines: string[] = [];
  let remainingWidth = 0;
  for (const segment of text?.match(/[^ /-]+[ /-]*|[ /-]+/g) ?? []) {
    const width = measureText(segment, style);
    if (width > remainingWidth) {
      lines.push('');
      remainingWidth = maxWidth;
    }
    lines[lines.length - 1] += segment;
    remainingWidth -= width;
  }
  return lines.map((line) => ({ text: line.trimEnd(), style }));
}

function getLineHeight({ style }: Line): number {
  return style.size * LINE_HEIGHT_RATIO;
}

function getBlockHeight({ lines }: Block): number {
  return lines.reduce((height, line) => height + getLineHeight(line), 0);
}

/** The height of the first block and of those that it keeps with. */
function getGroupHeight([block, ...nextBlocks]: Block[]): number {
  if (!block) return 0;
  const nextHeight = block.keepsWithNext ? block.spaceAfter + getGroupHeight(nextBlocks) : 0;
  return getBlockHeight(block) + nextHeight;
}

function drawLine(page: PDFPage, line: Line, x: number, top: number): void {
  const { text, style, url } = line;
  page.drawText(text, { ...style, x, y: top - style.size * 1.1 });
  if (!url) return;
  const { context } = page.doc;
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [x, top - getLineHeight(line), x + measureText(text, style), top],
    Border: [0, 0, 0],
    A: { S: 'URI', URI: PDFString.of(new URL(url).href.replace(/[\\()]/g, '\\$&')) },
  });
  page.node.addAnnot(context.register(annotation));
}

/** Draws `blocks` from top to bottom, adding A4 pages as needed. */
export function drawBlocks(document: PDFDocument, blocks: Block[]): void {
  let page = document.addPage(PageSizes.A4);
  let top = CONTENT_TOP;
  blocks.forEach((block, index) => {
    const height = getBlockHeight(block);
    const groupHeight = getGroupHeight(blocks.slice(index));
    const requiredHeight = groupHeight <= CONTENT_TOP - CONTENT_BOTTOM ? groupHeight : height;
    if (top - requiredHeight < CONTENT_BOTTOM) {
      page = document.addPage(PageSizes.A4);
      top = CONTENT_TOP;
    }
    block.decorate?.(page, top, height);
    for (const line of block.lines) {
      drawLine(page, line, PAGE_MARGIN + (block.indent ?? 0), top);
      top -= getLineHeight(line);
    }
    top -= block.spaceAfter;
  });
}
