import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createRssFeed, createRssItem, createRssItems } from '../../support/news/feeds';
import { startServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const NATIONAL = ['--scope', 'national'];
const ISERE = ['--scope', 'department', '--department', '38'];
const ARTICLE_OPTIONS = ['--title', 'Communiqué', '--url', 'https://ministry.example/press'];

let server;

beforeEach(async () => {
  server = await startServer();
});

function importItems(items, channelOptions = NATIONAL) {
  const filePath = path.join(createTemporaryDirectory(), 'feed.xml');
  writeFileSync(filePath, createRssFeed(items));
  return server.runOperator('news', 'import', ...channelOptions, filePath);
}

async function fetchNews(query = {}) {
  return (
    await server.http
      .get('/news')
      .query({ scope: 'national', ...query })
      .expect(200)
  ).body;
}

async function fetchTitles(query?) {
  return (await fetchNews(query)).map(({ title }) => title);
}

/** Through the CLI, which leaves the API's cache cold. */
async function getNewestId() {
  return (await server.runOperator('news', 'list', ...NATIONAL)).split(' ')[0];
}

describe('GET news', () => {
  it('returns exactly the NewsItem fields', async () => {
    await importItems([createRssItem({ description: 'Résumé' })]);
    expect(await fetchNews()).toEqual([
      {
        id: expect.any(String),
        scope: 'national',
        title: 'Semaine de la sécurité routière',
        summary: 'Résumé',
        imageUrl: null,
        publishedAt: '2025-03-01T08:00:00.000Z',
        url: 'https://ministry.example/articles/1',
      },
    ]);
  });

  it('sorts newest first', async () => {
    await importItems([
      createRssItem({ title: 'Old', link: '/1', pubDate: '2025-01-01' }),
      createRssItem({ title: 'New', link: '/2', pubDate: '2025-02-01' }),
    ]);
    expect(await fetchTitles()).toEqual(['New', 'Old']);
  });

  it('pages through articles of one date without a gap or a repeat', async () => {
    await importItems(createRssItems(5));
    const firstPage = await fetchNews({ limit: 3 });
    const { publishedAt: before, id: beforeId } = firstPage.at(-1);
    const secondPage = await fetchNews({ limit: 3, before, beforeId });
    expect([...firstPage, ...secondPage]).toEqual(await fetchNews());
  });

  it('excludes the date itself when before has no beforeId', async () => {
    await importItems([createRssItem()]);
    expect(await fetchNews({ before: '2025-03-01T09:00:00+01:00' })).toEqual([]);
  });

  it('serves each list only its own articles', async () => {
    await importItems([createRssItem({ title: 'National' })]);
    await importItems([createRssItem({ title: 'Isère' })], ISERE);
    expect(await fetchNews({ scope: 'department', departmentCode: '38' })).toMatchObject([
      { title: 'Isère', scope: 'department' },
    ]);
  });

  it('answers a matching ETag with 304', async () => {
    const { headers } = await server.http.get('/news?scope=national');
    await server.http.get('/news?scope=national').set('If-None-Match', headers.etag).expect(304);
  });

  it('compresses with gzip', async () => {
    await server.http.get('/news?scope=national').expect('Content-Encoding', 'gzip');
  });

  it.each([
    ['', 400, 'scope'],
    ['scope=world', 400, 'scope'],
    ['scope=department', 400, 'departmentCode'],
    ['scope=department&departmentCode=01', 404, 'departmentCode'],
    ['scope=national&limit=0', 400, 'limit'],
    ['scope=national&limit=101', 400, 'limit'],
    ['scope=national&before=yesterday', 400, 'before'],
    ['scope=national&beforeId=national-1', 400, 'before'],
    ['scope=national&before=2025-01-01T00:00:00Z&beforeId=a/b', 400, 'beforeId'],
  ])('refuses ?%s with %i', async (query, status, field) => {
    expect(await server.http.get(`/news?${query}`)).toMatchObject({
      status,
      body: { error: { field } },
    });
  });
});

describe('GET news/:id', () => {
  it('returns the article', async () => {
    await importItems([createRssItem()]);
    const [article] = await fetchNews();
    await server.http.get(`/news/${article.id}`).expect(200, article);
  });

  it('refuses a withdrawn article', async () => {
    await importItems([createRssItem()]);
    const articleId = await getNewestId();
    await server.runOperator('news', 'withdraw', articleId);
    await server.http.get(`/news/${articleId}`).expect(404);
  });

  it('refuses an article of an inactive department', async () => {
    const ain = ['--scope', 'department', '--department', '01'];
    const output = await server.runOperator('news', 'publish', ...ain, ...ARTICLE_OPTIONS);
    await server.http.get(`/news/${output.replace('Published ', '')}`).expect(404);
  });
});

describe('news import', () => {
  it('adds nothing the second time', async () => {
    await importItems(createRssItems(3));
    expect(await importItems(createRssItems(3))).toMatch('0 added, 0 updated, 3 unchanged');
  });

  it('updates an edited article in place', async () => {
    await importItems([createRssItem()]);
    const id = await getNewestId();
    await importItems([createRssItem({ title: 'Corrigé' })]);
    expect(await fetchNews()).toMatchObject([{ id, title: 'Corrigé' }]);
  });

  it('retains the articles that left the feed', async () => {
    await importItems(createRssItems(2));
    await importItems([]);
    expect(await fetchNews()).toHaveLength(2);
  });

  it('imports more items than one transaction holds', async () => {
    expect(await importItems(createRssItems(501))).toMatch('501 added');
  });

  it('prints each skipped item', async () => {
    const output = await importItems([createRssItem(), createRssItem({ link: '/2', title: '' })]);
    expect(output).toMatch('Skipped item 2: title is empty');
  });

  it.each([null, '2099-01-01'])(
    'dates an item with date %s at its first import',
    async (pubDate) => {
      for (const now of ['2026-01-01', '2026-02-01']) {
        server.context.getNow = () => new Date(now);
        await importItems([createRssItem({ pubDate })]);
      }
      expect(await fetchNews()).toMatchObject([{ publishedAt: '2026-01-01T00:00:00.000Z' }]);
    },
  );

  it('retains the feed order of undated items', async () => {
    await importItems(createRssItems(3, { pubDate: null }));
    expect(await fetchTitles()).toEqual(['Article 1', 'Article 2', 'Article 3']);
  });

  it.each([
    [['--scope', 'department'], '--department is required'],
    [[...NATIONAL, '--department', '38'], 'invalid otherwise'],
    [['--scope', 'department', '--department', '99'], 'Department 99 does not exist'],
  ])('refuses %j', async (channelOptions, message) => {
    await expect(importItems([], channelOptions)).rejects.toThrow(message);
  });
});

describe('news publish and withdraw', () => {
  it('publishes one article', async () => {
    await server.runOperator('news', 'publish', ...NATIONAL, ...ARTICLE_OPTIONS);
    expect(await fetchTitles()).toEqual(['Communiqué']);
  });

  it('refuses a link that is not http(s)', async () => {
    const options = [...NATIONAL, '--title', 'Communiqué', '--url', 'tel:17'];
    await expect(server.runOperator('news', 'publish', ...options)).rejects.toThrow('url');
  });

  it('accepts a publication time without seconds', async () => {
    const options = [...NATIONAL, ...ARTICLE_OPTIONS, '--published-at=2025-03-01T09:00+01:00'];
    await server.runOperator('news', 'publish', ...options);
    expect(await fetchNews()).toMatchObject([{ publishedAt: '2025-03-01T08:00:00.000Z' }]);
  });

  it('refuses a publication time more than a day ahead', async () => {
    server.context.getNow = () => new Date('2027-01-11T08:00:00Z');
    const options = [...NATIONAL, ...ARTICLE_OPTIONS, '--published-at=2027-01-18T08:00:00Z'];
    await expect(server.runOperator('news', 'publish', ...options)).rejects.toThrow(
      'publishedAt: Expected a time at most 24 hours ahead',
    );
  });

  it('does not restore a withdrawn article at the next import', async () => {
    await importItems([createRssItem()]);
    await server.runOperator('news', 'withdraw', await getNewestId());
    await importItems([createRssItem({ title: 'Corrigé' })]);
    expect(await fetchNews()).toEqual([]);
  });

  it('restores a withdrawn article that is published again', async () => {
    await server.runOperator('news', 'publish', ...NATIONAL, ...ARTICLE_OPTIONS);
    await server.runOperator('news', 'withdraw', await getNewestId());
    await server.runOperator('news', 'publish', ...NATIONAL, ...ARTICLE_OPTIONS);
    expect(await fetchTitles()).toEqual(['Communiqué']);
  });

  it('refuses to withdraw an unknown article', async () => {
    await expect(server.runOperator('news', 'withdraw', 'national-0')).rejects.toThrow(
      'Article national-0 is not published',
    );
  });
});
