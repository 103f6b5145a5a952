import { PDFDocument, type PDFPage } from 'pdf-lib';
import type { ContentItem, ContentSection, EmailContent, Fact } from './content';
import { PALETTE, TONES } from './palette';
import {
  CONTENT_WIDTH,
  drawBlocks,
  embedFont,
  measureText,
  PAGE_MARGIN,
  PAGE_WIDTH,
  parseHexColor,
  wrapText,
  type Block,
  type Line,
  type TextStyle,
} from './pdf-layout';
import { EMAIL_STRINGS } from './strings';

const ITEM_INDENT = 24;
const FACT_INDENT = 104;
const WARNING_INDENT = 14;
const ITEM_GAP = 7;
const SECTION_GAP = 18;
const FOOTER_BASELINE = 32;

const PRIMARY_COLOR = parseHexColor(PALETTE.primary);

type Styles = Record<
  'overline' | 'title' | 'heading' | 'strong' | 'detail' | 'number' | 'url' | 'warning' | 'footer',
  TextStyle
>;

async function createStyles(document: PDFDocument): Promise<Styles> {
  const [medium, bold] = await Promise.all([
    embedFont(document, 'medium'),
    embedFont(document, 'bold'),
  ]);
  const textColor = parseHexColor(PALETTE.text);
  const mutedColor = parseHexColor(PALETTE.textMuted);
  return {
    overline: { font: bold, size: 9, color: PRIMARY_COLOR },
    title: { font: bold, size: 23, color: textColor },
    heading: { font: bold, size: 13, color: PRIMARY_COLOR },
    strong: { font: bold, size: 10.5, color: textColor },
    detail: { font: medium, size: 10, color: mutedColor },
    number: { font: bold, size: 9, color: PRIMARY_COLOR },
    url: { font: medium, size: 9, color: PRIMARY_COLOR },
    warning: { font: bold, size: 10.5, color: parseHexColor(TONES.orange.foreground) },
    footer: { font: medium, size: 8, color: mutedColor },
  };
}

function wrapUrl(url: string | undefined, styles: Styles, maxWidth: number): Line[] {
  return wrapText(url, styles.url, maxWidth).map((line) => ({ ...line, url }));
}

function drawRule(page: PDFPage, y: number): void {
  const [start, end] = [
    { x: PAGE_MARGIN, y },
    { x: PAGE_WIDTH - PAGE_MARGIN, y },
  ];
  page.drawLine({ start, end, thickness: 0.75, color: parseHexColor(PALETTE.border) });
}

function drawMarker(
  page: PDFPage,
  top: number,
  { marker, index }: { marker: ContentSection['marker']; index: number },
  styles: Styles,
): void {
  const center = { x: PAGE_MARGIN + 7, y: top - 7.5 };
  if (marker === 'checkbox') {
    const box = { x: center.x - 6, y: center.y - 6, width: 12, height: 12 };
    page.drawRectangle({ ...box, borderWidth: 1, borderColor: styles.strong.color });
  } else if (marker === 'number') {
    const text = String(index + 1);
    const width = measureText(text, styles.number);
    page.drawCircle({ ...center, size: 8, color: parseHexColor(TONES.blue.tint) });
    page.drawText(text, { ...styles.number, x: center.x - width / 2, y: center.y - 3.3 });
  } else {
    page.drawCircle({ ...center, size: 2, color: PRIMARY_COLOR });
  }
}

function listItemLines({ title, detail, link }: ContentItem, styles: Styles): Line[] {
  const width = CONTENT_WIDTH - ITEM_INDENT;
  // Paper shows the address itself, so the label is printed only when nothing else describes it.
  return [
    ...wrapText(title ?? (detail ? undefined : link?.label), styles.strong, width),
    ...wrapText(detail, styles.detail, width),
    ...wrapUrl(link?.url, styles, width),
  ];
}

function createSectionBlocks({ title, marker, items }: ContentSection, styles: Styles): Block[] {
  const heading: Block = {
    lines: wrapText(title, styles.heading, CONTENT_WIDTH),
    spaceAfter: 12,
    keepsWithNext: true,
    decorate: (page, top, height) => drawRule(page, top - height - 3),
  };
  return [
    heading,
    ...items.map<Block>((item, index) => ({
      lines: listItemLines(item, styles),
      indent: ITEM_INDENT,
      // The documents start on the first page, however many there are.
      keepsWithNext: marker !== 'checkbox' && index < items.length - 1,
      spaceAfter: index === items.length - 1 ? SECTION_GAP : ITEM_GAP,
      decorate: (page, top) => drawMarker(page, top, { marker, index }, styles),
    })),
  ];
}

function createFactBlock({ label, value, detail }: Fact, isLast: boolean, styles: Styles): Block {
  const width = CONTENT_WIDTH - FACT_INDENT;
  return {
    lines: [...wrapText(value, styles.strong, width), ...wrapText(detail, styles.detail, width)],
    indent: FACT_INDENT,
    spaceAfter: isLast ? SECTION_GAP : ITEM_GAP,
    decorate: (page, top) =>
      page.drawText(label, { ...styles.detail, x: PAGE_MARGIN, y: top - 11.5 }),
  };
}

function createWarningBlocks({ warning }: EmailContent, styles: Styles): Block[] {
  if (!warning) return [];
  const width = CONTENT_WIDTH - WARNING_INDENT;
  const { color } = styles.warning;
  return [
    {
      lines: [
        ...wrapText(warning.title, styles.warning, width),
        ...wrapText(warning.text, styles.detail, width),
      ],
      indent: WARNING_INDENT,
      spaceAfter: SECTION_GAP,
      decorate: (page, top, height) =>
        page.drawRectangle({ x: PAGE_MARGIN, y: top - height, width: 3, height, color }),
    },
  ];
}

function createBlocks(content: EmailContent, styles: Styles): Block[] {
  const { title, summary, facts, sections, source, language } = content;
  const overline = `Parvis · ${EMAIL_STRINGS[language].checklistTitle}`.toUpperCase();
  return [
    {
      lines: [
        ...wrapText(overline, styles.overline, CONTENT_WIDTH),
        ...wrapText(title, styles.title, CONTENT_WIDTH),
        ...wrapText(summary, styles.detail, CONTENT_WIDTH),
      ],
      spaceAfter: SECTION_GAP,
    },
    ...facts.map((fact, index) => createFactBlock(fact, index === facts.length - 1, styles)),
    ...createWarningBlocks(content, styles),
    ...sections.flatMap((section) => createSectionBlocks(section, styles)),
    {
      lines: wrapText(source.text, styles.footer, CONTENT_WIDTH).map((line) => ({
        ...line,
        url: source.url,
      })),
      spaceAfter: 0,
    },
  ];
}

function drawFooters(
  document: PDFDocument,
  { title, language }: EmailContent,
  style: TextStyle,
): void {
  document.getPages().forEach((page, index, pages) => {
    const pageNumber = EMAIL_STRINGS[language].pageNumber(index + 1, pages.length);
    const x = PAGE_WIDTH - PAGE_MARGIN - measureText(pageNumber, style);
    page.drawText(`Parvis · ${title}`, { ...style, x: PAGE_MARGIN, y: FOOTER_BASELINE });
    page.drawText(pageNumber, { ...style, x, y: FOOTER_BASELINE });
  });
}

/** An A4 checklist on a white background, legible in black and white. */
export async function renderChecklistPdf(content: EmailContent): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.setTitle(content.subject, { showInWindowTitleBar: true });
  document.setAuthor('Parvis');
  document.setLanguage(content.language);
  const styles = await createStyles(document);
  drawBlocks(document, createBlocks(content, styles));
  drawFooters(document, content, styles.footer);
  return Buffer.from(await document.save());
}
