import * as logger from 'firebase-functions/logger';
import { downloadFeed, MAX_FEED_BYTE_COUNT } from '../../../functions/src/news/feed/download';
import { refreshSources } from '../../../functions/src/news/import-feeds';
import { refreshNews } from '../../../functions/src/news/triggers';
import { startApiStub } from '../../support/api-stub';
import { createRssFeed, createRssItem } from '../../support/news/feeds';
import { startServer } from '../../support/server';

jest.mock('firebase-functions/logger');

const LAST_MODIFIED = 'Sat, 01 Mar 2025 08:00:00 GMT';

let site;
let server;

function serveItems(...items) {
  return (_request, response) =>
    response.set('Last-Modified', LAST_MODIFIED).type('xml').send(createRssFeed(items));
}

beforeEach(async () => {
  site = await startApiStub({
    'GET /national': serveItems(createRssItem({ title: 'Campagne' })),
    'GET /38': serveItems(createRssItem({ title: 'Isère' })),
  });
  server = await startServer({
    NEWS_FEED_URLS: `ministry=${site.url}/national?format=rss prefecture-38=${site.url}/38 prefecture-01=${site.url}/01`,
    NEWS_NATIONAL_FEED_IDS: 'ministry',
  });
  server.context.getNow = () => new Date('2027-01-11T08:00:00Z');
});

const listSources = () => server.runOperator('news', 'list-sources');
const listNationalArticles = () => server.runOperator('news', 'list', '--scope', 'national');
const listIsereArticles = () =>
  server.runOperator('news', 'list', '--scope', 'department', '--department', '38');

it('is scheduled every 10 minutes', () => {
  expect(refreshNews.__endpoint.scheduleTrigger.schedule).toBe('every 10 minutes');
});

it('imports the national feed', async () => {
  await refreshSources(server.context);
  expect(await listNationalArticles()).toMatch(/Campagne$/);
});

it('imports the feed that a department’s newsFeedId names', async () => {
  await server.runOperator('departments', 'update', '38', '--news-feed-id', 'ministry');
  await refreshSources(server.context);
  expect(await listIsereArticles()).toMatch(/Campagne$/);
});

it('does not request the feed of an inactive department', async () => {
  await refreshSources(server.context);
  expect(site.listRequests('GET /01')).toEqual([]);
});

it('makes the second request conditional', async () => {
  await refreshSources(server.context);
  await refreshSources(server.context);
  expect(site.listRequests('GET /national')[1].headers).toMatchObject({
    'if-none-match': expect.any(String),
    'if-modified-since': LAST_MODIFIED,
  });
});

it('records a 304 as a success', async () => {
  await refreshSources(server.context);
  site.routes['GET /national'] = (_request, response) => response.sendStatus(304);
  server.context.getNow = () => new Date('2027-01-11T08:10:00Z');
  await refreshSources(server.context);
  expect(await listSources()).toMatch(/ministry .*\n {2}last success: 2027-01-11T08:10/);
});

it('does not send the validators of a feed’s previous URL', async () => {
  await refreshSources(server.context);
  server.context.environment.NEWS_FEED_URLS = `ministry=${site.url}/moved`;
  await refreshSources(server.context);
  expect(site.listRequests('GET /moved')[0].headers).not.toHaveProperty('if-none-match');
});

it('logs a skipped item', async () => {
  site.routes['GET /national'] = serveItems(createRssItem(), createRssItem({ link: 'tel:17' }));
  await refreshSources(server.context);
  expect(logger.warn).toHaveBeenCalledWith('Skipped a feed item', {
    feedId: 'ministry',
    problem: 'item 2: link "tel:17" is not an http(s) URL',
  });
});

describe.each([
  ['an error status', (_request, response) => response.sendStatus(403), 'returned status 403'],
  ['a block page', (_request, response) => response.send('<html>Blocked</html>'), 'an HTML page'],
  ['a closed connection', (request) => request.socket.destroy(), 'is unreachable'],
  [
    'an oversized body',
    (_request, response) => response.send(Buffer.alloc(MAX_FEED_BYTE_COUNT + 1)),
    'is larger than',
  ],
])('a source that fails with %s', (_name, respond, message) => {
  beforeEach(async () => {
    await refreshSources(server.context);
    site.routes['GET /national'] = respond;
    site.routes['GET /38'] = serveItems(createRssItem({ title: 'Isère, corrigé' }));
    await refreshSources(server.context);
  });

  it('retains its articles', async () => {
    expect(await listNationalArticles()).toMatch(/Campagne$/);
  });

  it('does not stop the other sources', async () => {
    expect(await listIsereArticles()).toMatch(/Isère, corrigé$/);
  });

  it('is listed with its last success and its error', async () => {
    expect(await listSources()).toMatch(
      new RegExp(`last success: 2027-01-11.*\n {2}last error: 2027-01-11.*${message}`),
    );
  });
});

it('times out on a body that never ends', async () => {
  site.routes['GET /national'] = (_request, response) => response.write('<rss>');
  await expect(downloadFeed(`${site.url}/national`, { timeoutMs: 200 })).rejects.toThrow(
    'timed out after 200 ms',
  );
});

it('reports a feed id that has no URL', async () => {
  await server.runOperator('departments', 'activate', '73');
  await refreshSources(server.context);
  expect(await listSources()).toMatch('NEWS_FEED_URLS has no URL for feed id prefecture-73');
});

it.each([
  [undefined, 'NEWS_FEED_URLS is not set'],
  ['ministry', 'NEWS_FEED_URLS is malformed'],
  ['ministry=feed.xml', 'NEWS_FEED_URLS is malformed'],
])('names the setting when NEWS_FEED_URLS is %s', async (value, message) => {
  server.context.environment.NEWS_FEED_URLS = value;
  await expect(refreshSources(server.context)).rejects.toThrow(message);
});

it('imports a URL from the command line', async () => {
  await server.runOperator('news', 'import', '--scope', 'national', `${site.url}/national`);
  expect(await listNationalArticles()).toMatch(/Campagne$/);
});
