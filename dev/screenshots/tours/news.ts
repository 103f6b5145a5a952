import type { NewsItem } from '@parvis/contract/news/schema';
import { commonStrings } from '../../../src/constants/i18n/common';
import { homeStrings } from '../../../src/constants/i18n/home';
import { newsStrings } from '../../../src/constants/i18n/news';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

const NEWS_URL_PATTERN = '**/europe-west1/api/news**';

const INCOMING_ARTICLE: NewsItem = {
  id: 'national-1',
  scope: 'national',
  title:
    'Sécurité routière\u00A0: le gouvernement présente un plan interministériel pour protéger les usagers les plus vulnérables',
  summary: '',
  imageUrl: null,
  publishedAt: new Date().toISOString(),
  url: 'https://www.securite-routiere.example/plan',
};

async function scrollList(app: AppDriver, offset: number): Promise<void> {
  await app.page.getByTestId('article-rows').hover();
  await app.page.mouse.wheel(0, offset);
}

/** Adds `INCOMING_ARTICLE` to the API's list, and refreshes the app by a return to the foreground. */
async function receiveArticle(app: AppDriver): Promise<void> {
  await app.page.route(/api\/news\?scope=national/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: [INCOMING_ARTICLE, ...(await response.json())] });
  });
  await app.page.evaluate(`window.dispatchEvent(new Event('visibilitychange'))`);
}

const tourFirstLoad: Tour = async (app, capture) => {
  const strings = newsStrings[app.language];
  const { loadError, retry } = commonStrings[app.language];
  await app.stallApi('news');
  await app.page.context().unrouteAll();
  await app.open('news?scope=department');
  await app.page.getByRole('progressbar').waitFor();
  await capture('loading');
  await app.failApi('news');
  await app.open('news?scope=department');
  await app.waitForText(loadError.failedTitle);
  await capture('error');
  await app.page.route(NEWS_URL_PATTERN, (route) => route.fulfill({ json: [] }));
  await app.tap(retry);
  await app.waitForText(strings.empty.title);
  await capture('empty');
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.tap(strings.empty.refresh);
  await app.waitForText('Vercors');
  await capture('department');
};

const tourSearch: Tour = async (app, capture) => {
  const { search, article } = newsStrings[app.language];
  await app.tap(search.open);
  await app.fill(search.label, 'urgence');
  await app.waitForText(/^\d+ articles?/);
  await capture('search');
  await app.tap('kit d’urgence');
  await app.waitForText(article.openSource);
  await capture('article');
  await app.tap(commonStrings[app.language].back);
  await app.fill(search.label, 'licorne');
  await app.waitForText(search.emptyTitle);
  await capture('search-no-match');
  await app.tap(search.close);
};

export const tour: Tour = async (app, capture) => {
  const strings = newsStrings[app.language];
  const { back, sync } = commonStrings[app.language];
  // The background sync would cache the list whose first load the tour shows.
  await app.page.context().route(/api\/news\?scope=department/, (route) => route.abort());
  await app.completeOnboarding();
  await app.waitForText(strings.latestCampaign);
  await app.page.getByText(strings.latestCampaign).hover();
  await app.page.mouse.wheel(0, 2000);
  await capture('home');
  await app.tap(homeStrings[app.language].tiles.campaigns);
  await app.page.getByTestId('article-rows').waitFor();
  await capture('campaigns');
  await tourSearch(app, capture);

  await scrollList(app, 700);
  await capture('scrolled');
  await receiveArticle(app);
  await app.waitForText(strings.incomingCount(1));
  await capture('new-articles');
  await app.tap(strings.incomingCount(1));
  await app.tap('plan interministériel');
  await app.waitForText(strings.article.openSource);
  await capture('article-without-image');
  await app.tap(back);
  await app.page.context().setOffline(true);
  await app.waitForText(sync.offline);
  await capture('offline');
  await app.page.context().setOffline(false);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });

  await app.open('news/national-0');
  await app.waitForText(strings.article.missingTitle);
  await capture('article-withdrawn');
  await tourFirstLoad(app, capture);
};
