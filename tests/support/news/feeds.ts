import escapeHtml from 'escape-html';

/** An RSS item. `fields` maps a tag to its text, or to null to omit it; `extraXml` is appended. */
export function createRssItem(fields = {}, extraXml = '') {
  const tags = Object.entries({
    title: 'Semaine de la sécurité routière',
    link: 'https://ministry.example/articles/1',
    pubDate: 'Sat, 01 Mar 2025 09:00:00 +0100',
    ...fields,
  }).filter(([, text]) => text !== null);
  const xml = tags.map(([name, text]) => `<${name}>${escapeHtml(text)}</${name}>`).join('\n');
  return `<item>${xml}${extraXml}</item>`;
}

/** Items with distinct links, titled `Article 1` to `Article count`. */
export function createRssItems(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createRssItem({
      title: `Article ${index + 1}`,
      link: `https://ministry.example/articles/${index + 1}`,
      ...fields,
    }),
  );
}

export function createRssFeed(items, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
  xmlns:content="http://purl.org/rss/1.0/modules/content/">
<channel><title>Ministère</title><link>https://ministry.example/</link>
${items.join('\n')}
</channel></rss>`;
}
