import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';
import { setUpBrowser } from '../../support/browser';

/** The API's cache and the list's polling interval add up to a minute. */
const ARRIVAL_TIMEOUT_MS = 120_000;

const fixture = setUpBrowser();

/** Adds an article to the stand-in feed, runs the scheduled function and returns the title. */
async function publishArticle() {
  const url = `http://${LOOPBACK_HOST}:${PORTS.console}/api/feeds/ministry/articles`;
  const response = await fetch(url, { method: 'POST', headers: { Accept: 'application/json' } });
  return (await response.json()).title;
}

it(
  'shows a published article in the open list, and after a restart without the server',
  async () => {
    const app = await fixture.openApp();
    await app.completeOnboarding();
    await app.tap('Campagnes nationales');
    const list = app.page.getByTestId('article-rows');
    await list.waitFor();

    const article = list.getByRole('button', { name: await publishArticle() });
    await article.waitFor({ timeout: ARRIVAL_TIMEOUT_MS });

    await app.failApi();
    await app.open('news');
    await app.waitForText(/Dernière mise à jour .+ à \d/);
    expect(await article.isVisible()).toBe(true);
  },
  2 * ARRIVAL_TIMEOUT_MS,
);
