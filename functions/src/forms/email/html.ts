import escapeHtml from 'escape-html';
import type { ContentItem, ContentSection, EmailContent, Fact } from './content';
import { PALETTE, TONES } from './palette';
import { EMAIL_STRINGS } from './strings';

// Mail clients support only tables and inline styles reliably. Nothing is loaded from a server.

const FONT_STACK = `'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const MAX_WIDTH = 620;

function createTextStyle(size: number, lineHeight: number, weight: number, color: string): string {
  return `margin:0;font-family:${FONT_STACK};font-size:${size}px;line-height:${lineHeight}px;font-weight:${weight};color:${color};`;
}

const STYLES = {
  brand: `${createTextStyle(13, 18, 700, PALETTE.heroAccent)}letter-spacing:1px;text-transform:uppercase;`,
  title: `${createTextStyle(28, 34, 800, PALETTE.onHero)}padding:8px 0;`,
  summary: createTextStyle(16, 24, 400, PALETTE.onHeroMuted),
  heading: `${createTextStyle(19, 26, 800, PALETTE.text)}padding-bottom:12px;`,
  overline: `${createTextStyle(12, 18, 700, PALETTE.textMuted)}letter-spacing:0.5px;text-transform:uppercase;`,
  body: createTextStyle(16, 24, 400, PALETTE.text),
  strong: createTextStyle(16, 24, 700, PALETTE.text),
  detail: createTextStyle(15, 22, 400, PALETTE.textMuted),
  link: `${createTextStyle(15, 24, 700, PALETTE.primary)}text-decoration:underline;`,
  warningTitle: createTextStyle(16, 24, 700, TONES.orange.foreground),
  warningText: createTextStyle(15, 22, 400, TONES.orange.foreground),
  footer: `${createTextStyle(13, 20, 400, PALETTE.textMuted)}padding:4px 20px;`,
  separatedCell: `padding:12px 0;border-top:1px solid ${PALETTE.border};vertical-align:top;`,
  checkbox: `width:16px;height:16px;margin-top:2px;border:2px solid ${PALETTE.inputBorder};border-radius:6px;`,
  number: `${createTextStyle(14, 26, 700, TONES.blue.foreground)}width:26px;border-radius:13px;background:${TONES.blue.tint};text-align:center;`,
};

function renderTable(rows: string): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0">${rows}</table>`;
}

function renderParagraph(text: string | undefined, style: string): string {
  return text ? `<p style="${style}">${escapeHtml(text)}</p>` : '';
}

function renderLink(link: ContentItem['link']): string {
  if (!link) return '';
  return `<a href="${escapeHtml(link.url)}" style="${STYLES.link}">${escapeHtml(link.label)}</a>`;
}

function renderCard(html: string, background = PALETTE.surface, padding = '20px 20px 8px'): string {
  return `<tr><td style="padding:${padding};border-radius:20px;background:${background};">${html}</td></tr>
<tr><td height="12" style="font-size:0;line-height:0;">&nbsp;</td></tr>`;
}

function renderMarkerCell(marker: ContentSection['marker'], index: number): string {
  if (marker === 'bullet') return '';
  const html = `<div style="${STYLES[marker]}">${marker === 'number' ? index + 1 : ''}</div>`;
  return `<td width="38" style="${STYLES.separatedCell}">${html}</td>`;
}

function renderSection({ title, marker, items }: ContentSection): string {
  const rows = items.map(
    (item, index) => `<tr>${renderMarkerCell(marker, index)}<td style="${STYLES.separatedCell}">
${renderParagraph(item.title, STYLES.strong)}
${renderParagraph(item.detail, STYLES.detail)}
${renderLink(item.link)}
</td></tr>`,
  );
  const heading = `<h2 style="${STYLES.heading}">${escapeHtml(title)}</h2>`;
  return renderCard(heading + renderTable(rows.join('')));
}

function renderFact({ label, value, detail }: Fact): string {
  return `<tr><td style="${STYLES.separatedCell}">
${renderParagraph(label, STYLES.overline)}
${renderParagraph(value, STYLES.strong)}
${renderParagraph(detail, STYLES.detail)}
</td></tr>`;
}

function renderHero({ title, summary, language }: EmailContent): string {
  const html = `${renderParagraph(`Parvis · ${EMAIL_STRINGS[language].overline}`, STYLES.brand)}
<h1 style="${STYLES.title}">${escapeHtml(title)}</h1>
${renderParagraph(summary, STYLES.summary)}`;
  return renderCard(html, PALETTE.primary, '28px 20px');
}

function renderOverview({ introduction, facts }: EmailContent): string {
  const paragraph = renderParagraph(introduction, `${STYLES.body}padding-bottom:14px;`);
  return renderCard(paragraph + renderTable(facts.map(renderFact).join('')));
}

function renderWarning({ warning }: EmailContent): string {
  if (!warning) return '';
  const html =
    renderParagraph(warning.title, STYLES.warningTitle) +
    renderParagraph(warning.text, STYLES.warningText);
  return renderCard(html, TONES.orange.tint, '16px 20px');
}

function renderFooter({ source, language }: EmailContent): string {
  return `<tr><td>
<p style="${STYLES.footer}"><a href="${escapeHtml(source.url)}" style="color:${PALETTE.textMuted};">${escapeHtml(source.text)}</a></p>
${renderParagraph(EMAIL_STRINGS[language].footer, STYLES.footer)}
</td></tr>`;
}

export function renderHtml(content: EmailContent): string {
  const rows = [
    renderHero(content),
    renderOverview(content),
    renderWarning(content),
    ...content.sections.map(renderSection),
    renderFooter(content),
  ];
  return `<!doctype html>
<html lang="${content.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light only">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;background:${PALETTE.background};">
<div style="display:none;">${escapeHtml(content.introduction)}</div>
${renderTable(`<tr><td align="center" style="padding:16px 12px 24px;background:${PALETTE.background};">
<!--[if mso]><table role="presentation" width="${MAX_WIDTH}"><tr><td><![endif]-->
<div style="max-width:${MAX_WIDTH}px;text-align:left;">${renderTable(rows.join('\n'))}</div>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr>`)}
</body>
</html>`;
}
