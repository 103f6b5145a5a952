import fc from 'fast-check';
import {
  applyFrenchSpacing,
  listIncomingArticles,
  mergePages,
  searchArticles,
} from '../../../src/domain/news/articles';
import { createNewsRows, groupRowsByPeriod } from '../../../src/domain/news/rows';
import { getArticleTopic } from '../../../src/domain/news/topic';
import { formatHostName } from '../../../src/utils/app-urls';
import { createArticle, createArticles } from '../../support/news/articles';

const NOW = new Date('2027-01-11T10:00:00');

describe('rows', () => {
  it.each([
    ['2027-01-11T00:00:00', 'today'],
    ['2027-01-10T23:59:59', 'week'],
    ['2027-01-05T00:00:00', 'week'],
    ['2027-01-04T23:59:59', 'month'],
    ['2026-12-13T00:00:00', 'month'],
    ['2026-12-12T23:59:59', 'earlier'],
  ])('groups local time %s under %s', (localTime, period) => {
    const article = createArticle(1, { publishedAt: new Date(localTime).toISOString() });
    expect(groupRowsByPeriod([article], NOW)[0]).toMatchObject({ period });
  });

  it('starts with the newest article as the lead', () => {
    const types = createNewsRows(createArticles(3), NOW).map(({ type }) => type);
    expect(types).toEqual(['lead', 'period', 'article', 'article']);
  });

  it('lists each article once, in order', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(2000)), (numbers) => {
        const articles = numbers.sort((a, b) => a - b).map((number) => createArticle(number));
        const rows = createNewsRows(articles, NOW);
        expect(rows.flatMap((row) => row.article ?? [])).toEqual(articles);
      }),
      { seed: 4 },
    );
  });
});

describe('incoming articles', () => {
  const shownArticles = [createArticle(2), createArticle(4)];

  it.each([
    ['counts a newer article', 1, 1],
    ['counts an article dated between two shown ones', 3, 1],
    ['does not count an older page', 5, 0],
  ])('%s', (_name, number, expectedCount) => {
    const articles = [...shownArticles, createArticle(number)];
    expect(listIncomingArticles(articles, shownArticles)).toHaveLength(expectedCount);
  });
});

it('lists an article that two pages contain once', () => {
  const pages = [{ articles: createArticles(2) }, { articles: [createArticle(2)] }];
  expect(mergePages(pages)).toEqual(createArticles(2));
});

it('searches titles and summaries, ignoring case and accents', () => {
  const article = createArticle(9, { title: 'Sécurité', summary: 'Le vélo' });
  expect(searchArticles([createArticle(1), article], 'VELO securite')).toEqual([article]);
});

it('binds French punctuation to its word', () => {
  const { title } = applyFrenchSpacing(createArticle(1, { title: '« Sam » : qui conduit ?' }));
  expect(title).toBe('«\u00A0Sam\u00A0»\u00A0: qui conduit\u00A0?');
});

it('gives the source’s domain without www', () => {
  expect(formatHostName(createArticle(1).url)).toBe('ministry.example');
});

it.each([
  ['Sécurité routière', 'road'],
  ['Faux SMS : une arnaque', 'scam'],
  ['Vœux du ministre', 'national'],
])('gives "%s" the %s cover', (title, topic) => {
  expect(getArticleTopic(createArticle(1, { title }))).toBe(topic);
});
