import { HOUR_MS } from '@parvis/contract/time';

/** Article `number` of a list: a greater number is one hour older. */
export function createArticle(number, changes = {}) {
  return {
    id: `national-${number}`,
    scope: 'national',
    title: `Campagne ${number}`,
    summary: `Résumé ${number}`,
    imageUrl: null,
    publishedAt: new Date(Date.parse('2027-01-11T09:00:00Z') - number * HOUR_MS).toISOString(),
    url: `https://www.ministry.example/articles/${number}`,
    ...changes,
  };
}

export function createArticles(count) {
  return Array.from({ length: count }, (_, index) => createArticle(index + 1));
}
