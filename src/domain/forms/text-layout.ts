import type { BoxGroup, Rectangle } from '@parvis/contract/forms/definition';

const MAX_FONT_SIZE = 9;
const SHRINK_FACTOR = 0.96;
const HORIZONTAL_PADDING = 2;
/** As fractions of the font size. */
const BASELINE_OFFSET = 0.24;
const LINE_HEIGHT = 1.1;
const CAP_HEIGHT = 0.745;

/** The width of `text` at font size 1. */
export type MeasureText = (text: string) => number;

/** `x` and `y` are the start of the baseline. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  size: number;
}

/** Breaks after spaces and hyphens, and inside a word of more than 40 characters. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of text.match(/[^ -]{1,40}[ -]?|[ -]/g) ?? []) {
    if (line !== '' && lineWidth + measureText(word.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += word;
    lineWidth += measureText(word);
  }
  return [...lines, line.trimEnd()];
}

/** Shrinks `text` until it fits. Once it is small enough, a ruled line holds several rows. */
export function layOutText(
  text: string,
  [x, y, width, height]: Rectangle,
  ruledLineCount: number,
  measureText: MeasureText,
): TextRun[] {
  const ruledLineHeight = height / ruledLineCount;
  for (let size = Math.min(MAX_FONT_SIZE, ruledLineHeight - 0.5); ; size *= SHRINK_FACTOR) {
    const maxWidth = (width - 2 * HORIZONTAL_PADDING) / size;
    const rows = wrapText(text, maxWidth, measureText);
    const rowsPerLine = Math.ceil(rows.length / ruledLineCount);
    const isTooHigh = rowsPerLine > 1 && rowsPerLine * size * LINE_HEIGHT > ruledLineHeight;
    if (isTooHigh || rows.some((row) => measureText(row) > maxWidth)) continue;
    return rows.map((row, index) => {
      const lineY = y + height - (Math.floor(index / rowsPerLine) + 1) * ruledLineHeight;
      const rowsBelowCount = rowsPerLine - 1 - (index % rowsPerLine);
      const baselineY = lineY + size * (BASELINE_OFFSET + rowsBelowCount * LINE_HEIGHT);
      return { text: row, x: x + HORIZONTAL_PADDING, y: baselineY, size };
    });
  }
}

function listBoxes({ rectangle: [x, y, width, height], boxCount }: BoxGroup): Rectangle[] {
  const boxWidth = width / boxCount;
  return Array.from({ length: boxCount }, (_, index) => [
    x + index * boxWidth,
    y,
    boxWidth,
    height,
  ]);
}

/**
 * One character a box. Separators are dropped if the boxes are too few for them, and a value
 * that is still too long, such as a foreign phone number, is written across the boxes.
 */
export function layOutBoxes(
  text: string,
  groups: [BoxGroup, ...BoxGroup[]],
  measureText: MeasureText,
): TextRun[] {
  const boxes = groups.flatMap(listBoxes);
  const characters = text.length > boxes.length ? text.replace(/[ /:-]/g, '') : text;
  if (characters.length > boxes.length) {
    const [left, bottom, , height] = groups[0].rectangle;
    const right = Math.max(...boxes.map(([x, , width]) => x + width));
    return layOutText(text, [left, bottom, right - left, height], 1, measureText);
  }
  return boxes.slice(0, characters.length).map(([x, y, width, height], index) => {
    const character = characters.charAt(index);
    const size = Math.min(MAX_FONT_SIZE, height - 0.5);
    const left = x + (width - measureText(character) * size) / 2;
    return { text: character, x: left, y: y + size * BASELINE_OFFSET, size };
  });
}

/** A cross in the centre of a tick box. */
export function layOutMark([x, y, width, height]: Rectangle, measureText: MeasureText): TextRun {
  const size = height;
  const left = x + (width - measureText('X') * size) / 2;
  return { text: 'X', x: left, y: y + (height - CAP_HEIGHT * size) / 2, size };
}
