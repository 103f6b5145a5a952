import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { saveSettings } from '../../../src/storage/settings';
import {
  accessDatabase,
  launchApp,
  press,
  pressTab,
  restartApp,
  setAppState,
  setSystemTime,
  typeText,
} from '../../support/app';
import { createArticle, createArticles } from '../../support/news/articles';
import { createNewsPhone } from '../../support/news/phone';

const ISERE_ARTICLE = createArticle(1, { id: '38-1', scope: 'department', title: 'Vercors' });
const LAST_UPDATED = 'Dernière mise à jour aujourd’hui à 10\u00A0h\u00A030.';

beforeEach(() => setSystemTime('2027-01-11T09:30:00Z'));

const findArticle = (title) => screen.findByRole('button', { name: new RegExp(`^${title},`) });
const queryArticle = (title) => screen.queryByRole('button', { name: new RegExp(`^${title},`) });

/** Home loads only the first article, so the second shows that the refresh on open has ended. */
async function openCampaigns(articles = createArticles(3)) {
  const phone = await createNewsPhone({ national: articles.slice(0, 1), 38: [ISERE_ARTICLE] });
  await launchApp(phone);
  await findArticle(articles[0].title);
  phone.lists.national = articles;
  await press('Campagnes nationales');
  await findArticle(articles[1].title);
  return phone;
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

function scrollTo(offset) {
  fireEvent.scroll(screen.getByTestId('article-rows'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

describe('content', () => {
  it('groups the articles after the lead by period', async () => {
    await openCampaigns([createArticle(1), createArticle(20)]);
    expect(await screen.findByRole('heading', { name: '7 derniers jours' })).toBeOnTheScreen();
  });

  it('switches to the department’s news', async () => {
    await openCampaigns();
    await pressTab('Isère');
    expect(await findArticle('Vercors')).toBeOnTheScreen();
  });

  it('never shows the previous department’s articles', async () => {
    const phone = await createNewsPhone({ 38: [ISERE_ARTICLE] });
    await launchApp(phone, 'news?scope=department');
    await findArticle('Vercors');
    await screen.unmountAsync();
    await accessDatabase(phone, (database) => saveSettings(database, { departmentCode: '73' }));
    delete phone.api.routes['GET /news'];

    await launchApp(phone, 'news?scope=department');
    await screen.findByText('Le service ne répond pas');
    expect(queryArticle('Vercors')).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    await openCampaigns(createArticles(27));
    scrollTo(1200);
    expect(await findArticle('Campagne 26')).toBeOnTheScreen();
  });

  it('offers a retry when an older page fails', async () => {
    const phone = await openCampaigns(createArticles(27));
    const serveNews = phone.api.routes['GET /news'];
    delete phone.api.routes['GET /news'];
    scrollTo(1200);
    await screen.findByText('Les articles plus anciens n’ont pas pu être chargés.');
    phone.api.routes['GET /news'] = serveNews;
    await press('Réessayer');
    expect(await findArticle('Campagne 26')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  it.each([
    ['on return to the foreground', returnToForeground],
    [
      'on reconnection',
      (phone) => act(async () => [false, true].forEach((value) => phone.network.setOnline(value))),
    ],
    [
      'on a pull',
      () => act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')),
    ],
  ])('shows a new article %s', async (_name, triggerRefresh) => {
    const phone = await openCampaigns();
    phone.lists.national.unshift(createArticle(0));
    await triggerRefresh(phone);
    expect(await findArticle('Campagne 0')).toBeOnTheScreen();
  });

  it('removes a withdrawn article from the saved list', async () => {
    const phone = await openCampaigns();
    phone.lists.national.shift();
    await returnToForeground();
    await waitFor(() => expect(queryArticle('Campagne 1')).not.toBeOnTheScreen());
    await phone.api.stop();

    await restartApp(phone, 'news');
    await findArticle('Campagne 2');
    expect(queryArticle('Campagne 1')).toBeNull();
  });
});

describe('an article that arrives mid-scroll', () => {
  beforeEach(async () => {
    const phone = await openCampaigns();
    scrollTo(100);
    phone.lists.national.unshift(createArticle(0));
    await returnToForeground();
    await screen.findByRole('button', { name: '1 nouvel article' });
  });

  it('is withheld from the list', () => {
    expect(queryArticle('Campagne 0')).toBeNull();
  });

  it('is shown when the pill is pressed', async () => {
    await press('1 nouvel article');
    expect(await findArticle('Campagne 0')).toBeOnTheScreen();
  });

  it('is shown on return to the top', async () => {
    scrollTo(0);
    expect(await findArticle('Campagne 0')).toBeOnTheScreen();
  });
});

describe('the saved list', () => {
  it('is shown with its update time when the server is unreachable', async () => {
    const phone = await openCampaigns();
    await phone.api.stop();
    setSystemTime('2027-01-11T12:00:00Z');
    await restartApp(phone, 'news');
    await findArticle('Campagne 1');
    expect(await screen.findByText(LAST_UPDATED)).toBeOnTheScreen();
  });

  it('is shown with a notice while the server is slow', async () => {
    const phone = await openCampaigns();
    phone.api.routes['GET /news'] = () => undefined;
    await restartApp(phone, 'news');
    await findArticle('Campagne 1');
    expect(await screen.findByText('Connexion lente.')).toBeOnTheScreen();
  });

  it('is not replaced by an invalid response', async () => {
    const phone = await openCampaigns();
    phone.api.routes['GET /news'] = [{ id: 'national-9' }];
    await returnToForeground();
    await screen.findByText('Service injoignable.');
    expect(queryArticle('Campagne 1')).toBeOnTheScreen();
  });
});

describe('without a saved list', () => {
  async function launchWithRoute(route) {
    const phone = await createNewsPhone({}, { routes: route && { 'GET /news': route } });
    await launchApp(phone, 'news');
    return phone;
  }

  it('shows a skeleton during the request', async () => {
    await launchWithRoute(() => undefined);
    expect(await screen.findByRole('progressbar', { name: 'Chargement' })).toBeOnTheScreen();
  });

  it('says that nothing is published', async () => {
    await launchWithRoute([]);
    expect(await screen.findByText('Rien de publié pour l’instant')).toBeOnTheScreen();
  });

  it('loads the list on retry after an error', async () => {
    const phone = await launchWithRoute(undefined);
    await screen.findByText('Le service ne répond pas');
    phone.api.routes['GET /news'] = createArticles(1);
    await press('Réessayer');
    expect(await findArticle('Campagne 1')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    const phone = await launchWithRoute(undefined);
    await act(async () => phone.network.setOnline(false));
    expect(await screen.findByText('Vous êtes hors ligne')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await openCampaigns([createArticle(1), createArticle(2, { summary: 'À vélo' })]);
    await press('Rechercher');
  });

  it('lists only the matching articles', async () => {
    await typeText('Rechercher un article', 'velo');
    await screen.findByText('1 article trouvé');
    expect(screen.getAllByRole('button', { name: /^Campagne \d/ })).toEqual([
      queryArticle('Campagne 2'),
    ]);
  });

  it('returns to the list from a search without a match', async () => {
    await typeText('Rechercher un article', 'licorne');
    await press('Voir tous les articles');
    expect(await findArticle('Campagne 1')).toBeOnTheScreen();
  });
});
