import { parseFeed, type AnyFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';

/** What RSS and Atom items have in common. Text is HTML, and URLs may be relative. */
export interface FeedEntry {
  guid?: string;
  link?: string;
  title?: string;
  description?: string;
  content?: string;
  date?: string;
  /** From enclosures and media tags, in order of preference. */
  imageUrls: string[];
  /** The item's `xml:base`. */
  baseUrl?: string;
}

export interface FeedEntries {
  /** The feed's `xml:base`, or else its home page. */
  baseUrl?: string;
  entries: FeedEntry[];
}

interface Attachment {
  url?: string;
  type?: string;
  medium?: string;
}

const IMAGE_PATH_PATTERN = /\.(jpe?g|png|gif|webp|avif)([?#]|$)/i;

function isImage({ url = '', type, medium }: Attachment): boolean {
  if (medium) return medium === 'image';
  return type ? /^image\b/i.test(type) : IMAGE_PATH_PATTERN.test(url);
}

function listImageUrls(enclosures: Attachment[], media: MediaNs.ItemOrFeed = {}): string[] {
  const groups = [media, ...(media.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  const thumbnails = [...groups, ...contents].flatMap((parent) => parent.thumbnails ?? []);
  const images = [...[...enclosures, ...contents].filter(isImage), ...thumbnails];
  return images.flatMap(({ url }) => url ?? []);
}

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  const alternates = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (alternates.find(({ type }) => type === 'text/html') ?? alternates[0])?.href;
}

/** An RSS 1.0 item has a subset of these fields. */
function convertRssItem(item: RssFeed.Item<string>): FeedEntry {
  const { guid } = item;
  const isPermalink = guid?.isPermaLink !== false && /^https?:/i.test(guid?.value ?? '');
  return {
    guid: guid?.value,
    link: item.link ?? (isPermalink ? guid?.value : findAlternateLink(item.atom?.links)),
    title: item.title ?? item.dc?.titles?.[0],
    description: item.description ?? item.dc?.descriptions?.[0],
    content: item.content?.encoded,
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    imageUrls: listImageUrls(item.enclosures ?? [], item.media),
    baseUrl: item.xml?.base,
  };
}

/** Atom text is literal unless its `type` says HTML. */
function convertAtomText(text: AtomFeed.Content | undefined): string | undefined {
  return text?.type?.includes('html') ? text.value : text?.value?.replaceAll('<', '&lt;');
}

function convertAtomEntry(entry: AtomFeed.Entry<string>): FeedEntry {
  const enclosures = (entry.links ?? [])
    .filter(({ rel }) => rel === 'enclosure')
    .map(({ href, type }) => ({ url: href, type }));
  return {
    guid: entry.id,
    link: findAlternateLink(entry.links),
    title: convertAtomText(entry.title),
    description: convertAtomText(entry.summary),
    content: convertAtomText(entry.content),
    date: entry.published ?? entry.updated,
    imageUrls: listImageUrls(enclosures, entry.media),
    baseUrl: entry.xml?.base,
  };
}

function parseDocument(xml: string): AnyFeed {
  try {
    return parseFeed(xml);
  } catch (error) {
    const reason = /^\s*<(!doctype )?html/i.test(xml) ? 'an HTML page' : (error as Error).message;
    throw new Error(`Not an RSS or Atom feed: ${reason}`, { cause: error });
  }
}

/** Throws if `xml` is not an RSS or Atom feed. */
export function readFeedEntries(xml: string): FeedEntries {
  const { format, feed } = parseDocument(xml);
  switch (format) {
    case 'rss':
    case 'rdf':
      return {
        baseUrl: feed.xml?.base ?? feed.link,
        entries: (feed.items ?? []).map(convertRssItem),
      };
    case 'atom':
      return {
        baseUrl: feed.xml?.base ?? findAlternateLink(feed.links),
        entries: (feed.entries ?? []).map(convertAtomEntry),
      };
    case 'json':
      throw new Error('Not an RSS or Atom feed: a JSON Feed');
  }
}
