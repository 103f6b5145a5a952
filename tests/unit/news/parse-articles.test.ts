import fc from 'fast-check';
import { parseFeedDate } from '../../../functions/src/news/feed/date';
import { parseArticles } from '../../../functions/src/news/feed/parse-articles';
import { createRssFeed, createRssItem, createRssItems } from '../../support/news/feeds';

const SEED = { seed: 4 };

function parseXml(xml) {
  return parseArticles({ bytes: Buffer.from(xml) });
}

function parseItem(fields?, extraXml?) {
  return parseXml(createRssFeed([createRssItem(fields, extraXml)])).articles[0];
}

function parseAtomEntry(entryXml) {
  return parseXml(`<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://ministry.example/">
    <entry><id>urn:1</id><link rel="self" href="/1.atom"/><link href="articles/1"/>
    <updated>2025-03-01T09:00:00+01:00</updated>${entryXml}</entry></feed>`).articles[0];
}

describe('formats', () => {
  const expected = {
    title: 'Titre',
    summary: 'Résumé',
    url: 'https://ministry.example/articles/1',
    publishedAt: '2025-03-01T08:00:00.000Z',
  };

  it('reads RSS 2.0', () => {
    expect(parseItem({ title: 'Titre', description: 'Résumé' })).toMatchObject(expected);
  });

  it('reads RSS 1.0', () => {
    const { articles } = parseXml(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
      xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
      <channel><title>Ministère</title></channel>
      <item><title>Titre</title><link>${expected.url}</link><description>Résumé</description>
      <dc:date>2025-03-01T09:00+01:00</dc:date></item></rdf:RDF>`);
    expect(articles).toMatchObject([expected]);
  });

  it('reads RSS 0.90', () => {
    const { articles } = parseXml(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
      xmlns="http://my.netscape.com/rdf/simple/0.9/"><channel><title>Ministère</title></channel>
      <item><title>Titre</title><link>${expected.url}</link></item></rdf:RDF>`);
    expect(articles).toMatchObject([{ title: 'Titre', publishedAt: null }]);
  });

  it('reads RSS 0.91, which has a doctype and no dates', () => {
    const { articles } = parseXml(`<!DOCTYPE rss PUBLIC "-//Netscape//DTD RSS 0.91//EN" "rss.dtd">
      <rss version="0.91"><channel><title>Ministère</title>
      <item><title>Été</title><link>${expected.url}</link></item></channel></rss>`);
    expect(articles).toMatchObject([{ title: 'Été', publishedAt: null }]);
  });

  it('reads Atom', () => {
    expect(parseAtomEntry('<title>Titre</title><summary>Résumé</summary>')).toMatchObject(expected);
  });

  it('accepts a feed without items', () => {
    expect(parseXml(createRssFeed([]))).toEqual({ articles: [], problems: [] });
  });

  it('rejects a block page', () => {
    expect(() => parseXml('<!DOCTYPE html><html><title>Access denied</title></html>')).toThrow(
      'Not an RSS or Atom feed: an HTML page',
    );
  });

  it('rejects an empty document', () => {
    expect(() => parseXml('')).toThrow('Not an RSS or Atom feed');
  });
});

describe('encodings', () => {
  const title = 'L’œuvre à 5 €';
  const createXml = (encoding) => createRssFeed([createRssItem({ title })], encoding);
  const undeclaredXml = createXml('UTF-8').replace(/<\?xml.*/, '');
  const encodeWindows1252 = (xml) =>
    Buffer.from(xml.replace(title, 'L\x92\x9Cuvre \xE0 5 \x80'), 'latin1');

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${createXml('UTF-8')}`)],
    ['UTF-16', Buffer.from(`\uFEFF${createXml('UTF-16')}`, 'utf16le')],
    ['windows-1252', encodeWindows1252(createXml('windows-1252'))],
    ['windows-1252 declared as ISO-8859-1', encodeWindows1252(createXml('ISO-8859-1'))],
    ['undeclared UTF-8', Buffer.from(undeclaredXml)],
    ['undeclared windows-1252', encodeWindows1252(undeclaredXml)],
  ])('decodes %s', (_name, bytes) => {
    expect(parseArticles({ bytes }).articles[0].title).toBe(title);
  });

  it('prefers the HTTP charset to the XML declaration', () => {
    const bytes = encodeWindows1252(createXml('UTF-8'));
    expect(parseArticles({ bytes, charset: 'windows-1252' }).articles[0].title).toBe(title);
  });
});

describe('text', () => {
  it.each([
    ['decodes escaped entities', 'L&rsquo;&eacute;t&#233;', 'L’été'],
    ['decodes entities escaped twice', '&amp;quot;R&amp;amp;D&amp;quot;', '"R&D"'],
    ['removes tags', '<b>Neige</b> et\n<a href="/v">verglas</a>', 'Neige et verglas'],
    ['retains comparison signs', 'Vitesse < 30 & pluie', 'Vitesse < 30 & pluie'],
  ])('%s in a title', (_name, title, expected) => {
    expect(parseItem({ title }).title).toBe(expected);
  });

  it('retains angle brackets in an Atom text title', () => {
    expect(parseAtomEntry('<title>La balise &lt;b&gt;</title>').title).toBe('La balise <b>');
  });

  it('separates paragraphs by one blank line', () => {
    const description = '<h2>Un</h2><p>&nbsp;</p><p>Deux</p>';
    expect(parseItem({ description }).summary).toBe('Un\n\nDeux');
  });

  it('drops scripts and styles', () => {
    const description = '<style>p{}</style><script>run()</script>Texte';
    expect(parseItem({ description }).summary).toBe('Texte');
  });

  it('uses the content if there is no description', () => {
    expect(parseItem({ 'content:encoded': '<p>Corps</p>' }).summary).toBe('Corps');
  });

  it('truncates a long summary between words', () => {
    const { summary } = parseItem({ description: 'sécurité '.repeat(500) });
    expect(summary).toMatch(/^(sécurité ){110}sécurité…$/);
  });

  it('never returns an empty or oversized title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 600, size: 'max' }), (title) => {
        const items = [createRssItem({ title }), createRssItem({ guid: 'valid' })];
        const { articles } = parseXml(createRssFeed(items));
        return articles.every((article) => article.title !== '' && article.title.length <= 300);
      }),
      SEED,
    );
  });
});

describe('images', () => {
  it.each([
    ['an enclosure', '<enclosure url="/a.jpg" type="image/jpeg"/>'],
    ['an enclosure without a type', '<enclosure url="/a.jpg"/>'],
    ['media:content', '<media:content url="/a.jpg" medium="image"/>'],
    ['media:thumbnail', '<media:thumbnail url="/a.jpg"/>'],
    ['media:group', '<media:group><media:content url="/a.jpg" type="image/jpeg"/></media:group>'],
    ['an inline image', '<description><![CDATA[<img src="../a.jpg">]]></description>'],
    ['a protocol-relative URL', '<media:thumbnail url="//ministry.example/a.jpg"/>'],
  ])('resolves %s to an absolute URL', (_name, xml) => {
    expect(parseItem({}, xml).imageUrl).toBe('https://ministry.example/a.jpg');
  });

  it.each([
    ['an audio enclosure', '<enclosure url="/a.mp3" type="audio/mpeg"/>'],
    ['a tracking pixel', '<description><![CDATA[<img src="/p.gif" width="1">]]></description>'],
    ['a data URI', '<description><![CDATA[<img src="data:image/png;base64,AA">]]></description>'],
  ])('ignores %s', (_name, xml) => {
    expect(parseItem({}, xml).imageUrl).toBeNull();
  });
});

describe('links and keys', () => {
  it('resolves a relative link against the feed’s home page', () => {
    expect(parseItem({ link: '/a?b=1&c=2' }).url).toBe('https://ministry.example/a?b=1&c=2');
  });

  it('uses a permalink guid if there is no link', () => {
    const guid = 'https://ministry.example/permalink';
    expect(parseItem({ link: null, guid }).url).toBe(guid);
  });

  it('retains the key of an item without a guid when its title is edited', () => {
    expect(parseItem({ title: 'Avant' }).key).toBe(parseItem({ title: 'Après' }).key);
  });

  it('retains the key of an item with a guid when its link is edited', () => {
    expect(parseItem({ guid: '7', link: '/a' }).key).toBe(parseItem({ guid: '7', link: '/b' }).key);
  });

  it('distinguishes equal guids of two sites', () => {
    const otherArticle = parseItem({ guid: '7', link: 'https://other.example/' });
    expect(parseItem({ guid: '7' }).key).not.toBe(otherArticle.key);
  });

  it('retains different items that share a link and have no guid', () => {
    expect(parseXml(createRssFeed(createRssItems(3, { link: '/' }))).articles).toHaveLength(3);
  });
});

describe('invalid items', () => {
  it.each([
    [{ link: 'javascript:void(0)' }, 'link "javascript:void(0)" is not an http(s) URL'],
    [{ link: null }, 'link "" is not an http(s) URL'],
    [{ link: '/2', title: '<br>' }, 'title is empty'],
    [{ link: '/2', pubDate: '01/02/2025' }, 'date "01/02/2025" is neither RFC 822 nor ISO 8601'],
    [{}, 'duplicate of an earlier item'],
  ])('skips %j and reports why', (fields, problem) => {
    expect(parseXml(createRssFeed([createRssItem(), createRssItem(fields)]))).toEqual({
      articles: [parseItem()],
      problems: [`item 2: ${problem}`],
    });
  });

  it('rejects a feed whose every item is invalid', () => {
    expect(() => parseItem({ link: 'ftp://ministry.example/a' })).toThrow('Every item');
  });
});

describe('dates', () => {
  it.each([
    'Tue, 01 Jul 2025 08:00:00 GMT',
    '1 Jul 25 10:00 +0200',
    'Tue, 01 Jul 2025 10:00:00 CEST',
    'Tue, 01 Jul 2025 04:00:00 EDT',
    'mar., 01 juil. 2025 10:00:00 +0200',
    '2025-07-01T05:30:00-02:30',
    '2025-07-01 08:00:00',
  ])('converts %s to UTC', (text) => {
    expect(parseFeedDate(text)).toBe('2025-07-01T08:00:00.000Z');
  });

  it.each(['hier', '2025-02-30', '2025-07-01T25:00:00Z', '1 Foo 2025', '1 Jul 2025 08:00 XYZ'])(
    'rejects %s',
    (text) => {
      expect(parseFeedDate(text)).toBeNull();
    },
  );

  it.each(['toISOString', 'toUTCString'])('inverts %s', (method) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e9 }), (seconds) => {
        const date = new Date(seconds * 1000);
        return parseFeedDate(date[method]()) === date.toISOString();
      }),
      SEED,
    );
  });
});
