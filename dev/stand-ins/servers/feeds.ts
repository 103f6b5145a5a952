import { HOUR_MS, MINUTE_MS } from '@parvis/contract/time';
import { Router } from 'express';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../../ports';
import { createFeedApp, type PublishedArticle, type SampleFeed } from '../feeds/feed-app';
import { ISERE_ARTICLES, NATIONAL_ARTICLES, type SampleArticle } from '../feeds/sample-articles';
import { startHttpServer, type Hosts, type StandIn } from '../stand-in';

const SCHEDULE_INTERVAL_MS = 10 * MINUTE_MS;
const NATIONAL_FEED_ID = 'ministry';

function createFeed(id: string, title: string, samples: SampleArticle[]): SampleFeed {
  const articles = samples.map(({ ageHours, ...article }) => ({
    ...article,
    publishedAt: new Date(Date.now() - ageHours * HOUR_MS),
  }));
  return { id, title, articles };
}

function createExtraArticle(feed: SampleFeed): PublishedArticle {
  const articleNumber = feed.articles.length + 1;
  return {
    slug: `${feed.id}-${articleNumber}`,
    title: `Vient de paraître : le conseil nº ${articleNumber}`,
    paragraphs: ['Notez les numéros d’urgence, et montrez-les à vos enfants.'],
    cover: { icon: 'tips-and-updates', palette: articleNumber % 2 ? 'meadow' : 'sunset' },
    publishedAt: new Date(),
  };
}

/** The emulator never fires a schedule, but runs its function on a POST. */
async function runScheduledRefresh(): Promise<void> {
  const response = await fetch(`${getFunctionsUrl()}/refreshNews-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`refreshNews returned status ${response.status}`);
}

function createConsoleRouter(feeds: SampleFeed[]): Router {
  return Router()
    .post('/feeds/refresh', async (_request, response) => {
      await runScheduledRefresh();
      response.redirect(303, '/');
    })
    .post('/feeds/:id/articles', async (request, response, next) => {
      const feed = feeds.find(({ id }) => id === request.params.id);
      if (!feed) return next();
      const article = createExtraArticle(feed);
      feed.articles.unshift(article);
      await runScheduledRefresh();
      if (request.accepts('html', 'json') === 'json') response.json({ title: article.title });
      else response.redirect(303, '/');
    });
}

function getFeedUrl({ id }: SampleFeed): string {
  return `http://${LOOPBACK_HOST}:${PORTS.feeds}/feeds/${id}.xml`;
}

function renderPanel(feeds: SampleFeed[]): string {
  const rows = feeds.map(
    (feed) => `<tr>
      <td><a href="${getFeedUrl(feed)}">${feed.title}</a></td>
      <td>${feed.articles.length} articles</td>
      <td><button formaction="/api/feeds/${feed.id}/articles">Publish one more</button></td>
    </tr>`,
  );
  return `<form method="post"><table>${rows.join('')}</table>
    <p>Publishing runs the scheduled import. An open list shows the article within a minute.</p>
    <button formaction="/api/feeds/refresh">Run the import now</button></form>`;
}

export async function startStandIn({ bindHost, publicHost }: Hosts): Promise<StandIn> {
  const feeds = [
    createFeed(NATIONAL_FEED_ID, 'Campagnes nationales', NATIONAL_ARTICLES),
    createFeed('prefecture-38', 'Préfecture de l’Isère', ISERE_ARTICLES),
  ];
  const app = createFeedApp(feeds, `http://${publicHost}:${PORTS.feeds}`, () => standIn.mode);
  const server = await startHttpServer(app, PORTS.feeds, bindHost);
  const timer = setInterval(() => runScheduledRefresh().catch(console.error), SCHEDULE_INTERVAL_MS);

  const standIn: StandIn = {
    title: 'News feeds',
    mode: 'succeed',
    settings: {
      NEWS_FEED_URLS: feeds.map((feed) => `${feed.id}=${getFeedUrl(feed)}`).join(' '),
      NEWS_NATIONAL_FEED_IDS: NATIONAL_FEED_ID,
    },
    consoleRouter: createConsoleRouter(feeds),
    renderPanel: () => renderPanel(feeds),
    stop() {
      clearInterval(timer);
      return server.stop();
    },
  };
  return standIn;
}
