import { newsListSchema } from '@parvis/contract/news/schema';
import { decodeBuffer } from 'encoding-sniffer';
import { readFileSync } from 'node:fs';
import { parseArticles } from '../../../functions/src/news/feed/parse-articles';
import { getReferencePath } from '../../support/reference';

const FEEDS = JSON.parse(readFileSync(getReferencePath('feeds/index.json'), 'utf8'));

function declareEncoding(xml, encoding) {
  return `<?xml version="1.0" encoding="${encoding}"?>${xml.replace(/^\s*<\?xml\s[^>]*>/, '')}`;
}

function escapeBeyondLatin1(xml) {
  return xml.replace(/[^\0-\xff]/gu, (character) => `&#${character.codePointAt(0)};`);
}

const VARIANTS = {
  'a byte order mark': (xml) => Buffer.from(`\uFEFF${xml}`),
  'CRLF line ends': (xml) => Buffer.from(declareEncoding(xml, 'utf-8').replace(/\r?\n/g, '\r\n')),
  'UTF-16': (xml) => Buffer.from(`\uFEFF${declareEncoding(xml, 'utf-16')}`, 'utf16le'),
  'ISO-8859-1': (xml) =>
    Buffer.from(declareEncoding(escapeBeyondLatin1(xml), 'iso-8859-1'), 'latin1'),
};

describe.each(FEEDS)('$file', (expected) => {
  const bytes = readFileSync(getReferencePath('feeds', expected.file));
  const { articles } = parseArticles({ bytes });

  it('has the expected item count', () => {
    expect(articles).toHaveLength(expected.item_count);
  });

  it('has the expected first title', () => {
    expect(articles[0].title).toBe(expected.first_item_title);
  });

  it('has the expected first date', () => {
    expect(new Date(articles[0].publishedAt)).toEqual(new Date(expected.first_item_date_iso));
  });

  it('gives valid news items', () => {
    const items = articles.map((article) => ({ ...article, id: article.key, scope: 'national' }));
    expect(newsListSchema.safeParse(items).error).toBeUndefined();
  });

  it('leaves no entity, paragraph tag or replacement character in the text', () => {
    const text = articles.map(({ title, summary }) => `${title} ${summary}`).join('\n');
    expect(text).not.toMatch(/&(#\d+|[a-z]+);|<\/?p>|\uFFFD/);
  });

  it.each(Object.keys(VARIANTS))('gives the same articles with %s', (name) => {
    const xml = decodeBuffer(bytes, { userEncoding: expected.encoding });
    expect(parseArticles({ bytes: VARIANTS[name](xml) }).articles).toEqual(articles);
  });
});

it.each(FEEDS.filter(({ quirks }) => /(^|,)(image enclosure|inline img|media:)/.test(quirks)))(
  'finds images in $file',
  ({ file }) => {
    const { articles } = parseArticles({ bytes: readFileSync(getReferencePath('feeds', file)) });
    expect(articles[0].imageUrl).toMatch(/^https?:\/\//);
  },
);
