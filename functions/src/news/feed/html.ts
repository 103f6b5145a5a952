import { compile } from 'html-to-text';
import { DomUtils, parseDocument } from 'htmlparser2';

const SKIPPED_TAGS = ['img', 'figure', 'hr', 'iframe', 'noscript', 'script', 'style', 'svg'];
const BLOCK_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'td', 'th'];
/** An image whose declared width or height is smaller is a tracking pixel or an icon. */
const MIN_IMAGE_SIZE_PX = 50;
/** The start of an entity that a CMS escaped more than once, as in `&amp;quot;`. */
const REPEATED_ESCAPE_PATTERN = /&(amp;)+(?=#?\w+;)/g;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...SKIPPED_TAGS.map((selector) => ({ selector, format: 'skip' })),
    ...BLOCK_TAGS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Plain text with entities decoded, single spaces, and one blank line between paragraphs. */
export function convertHtmlToText(html = ''): string {
  return convertHtml(html.replace(REPEATED_ESCAPE_PATTERN, '&'))
    .normalize('NFC')
    .replace(/\s+/g, (whitespace) => {
      const lineBreakCount = whitespace.split('\n').length - 1;
      return lineBreakCount > 0 ? '\n'.repeat(Math.min(lineBreakCount, 2)) : ' ';
    })
    .trim();
}

/** The `src` of each content image, in document order. */
export function listInlineImageUrls(html = ''): string[] {
  const isTooSmall = (size = ''): boolean => parseInt(size, 10) < MIN_IMAGE_SIZE_PX;
  return DomUtils.getElementsByTagName('img', parseDocument(html))
    .filter(({ attribs }) => !isTooSmall(attribs.width) && !isTooSmall(attribs.height))
    .filter(({ attribs }) => !/emoji|smiley/.test(attribs.class ?? ''))
    .flatMap(({ attribs }) => attribs['data-src'] ?? attribs.src ?? []);
}
