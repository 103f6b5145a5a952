import type { NewsItem } from '@parvis/contract/news/schema';
import { matchesQuery } from '@parvis/contract/text';

/** The API serves plain spaces, at which a line could break before `?` or inside `« »`. */
export function applyFrenchSpacing(article: NewsItem): NewsItem {
  const bindPunctuation = (text: string): string =>
    text.replace(/ ([:;?!»€%])/g, '\u00A0$1').replace(/« /g, '«\u00A0');
  const { title, summary } = article;
  return { ...article, title: bindPunctuation(title), summary: bindPunctuation(summary) };
}

/** Pages cached at different times can overlap, if an article's date was edited in between. */
export function mergePages(pages: { articles: NewsItem[] }[]): NewsItem[] {
  const articles = pages.flatMap((page) => page.articles);
  return [...new Map(articles.map((article) => [article.id, article])).values()];
}

export function searchArticles(articles: NewsItem[], query: string): NewsItem[] {
  return articles.filter(({ title, summary }) => matchesQuery(`${title} ${summary}`, query));
}

/**
 * The articles that were not among `shownArticles` and sort above the oldest of those. The others
 * belong to an older page, which extends the list without moving it.
 */
export function listIncomingArticles(articles: NewsItem[], shownArticles: NewsItem[]): NewsItem[] {
  const shownIds = new Set(shownArticles.map(({ id }) => id));
  const oldestShownAt = shownArticles.at(-1)?.publishedAt;
  if (!oldestShownAt) return [];
  return articles.filter(({ id, publishedAt }) => !shownIds.has(id) && publishedAt > oldestShownAt);
}
