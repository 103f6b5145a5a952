import { act, fireEvent, screen } from '@testing-library/react-native';
import { readNewsPages, saveNewsPages } from '../../../src/storage/news/lists';
import { listReadArticleIds, saveReadArticleId } from '../../../src/storage/news/reads';
import { accessDatabase, launchApp, press, restartApp, setSystemTime } from '../../support/app';
import { createArticle } from '../../support/news/articles';
import { createNewsPhone } from '../../support/news/phone';

const ARTICLE = createArticle(1, { imageUrl: 'https://www.ministry.example/1.jpg' });

let phone;

beforeEach(async () => {
  setSystemTime('2027-01-11T09:30:00Z');
  phone = await createNewsPhone({ national: [ARTICLE, createArticle(2)] });
});

async function openFromHome() {
  await launchApp(phone);
  await press(/^Campagne 1,/);
  await screen.findByRole('heading', { name: 'Campagne 1' });
}

describe('Home', () => {
  it('shows only the latest campaign', async () => {
    await launchApp(phone);
    expect(await screen.findAllByRole('button', { name: /^Campagne \d/ })).toHaveLength(1);
  });

  it('marks it as unread', async () => {
    await launchApp(phone);
    expect(await screen.findByLabelText('Campagne 1, aujourd’hui à 9 h, non lu')).toBeOnTheScreen();
  });

  it('removes the mark once it is opened', async () => {
    await openFromHome();
    await press('Retour');
    expect(await screen.findByLabelText('Campagne 1, aujourd’hui à 9 h')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  it('shows its date, summary and source', async () => {
    await openFromHome();
    for (const text of ['Publié aujourd’hui à 9\u00A0h', 'Résumé 1', 'ministry.example']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens its source in the in-app browser', async () => {
    await openFromHome();
    await press('Ouvrir la source');
    expect(phone.links.openWebPage).toHaveBeenCalledWith(ARTICLE.url);
  });

  it('shares its title, source and deep link', async () => {
    await openFromHome();
    await press('Partager');
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      `Campagne 1\n${ARTICLE.url}\n\nDans l’application Parvis\u00A0: parvis://news/national-1`,
    );
  });

  it('opens without the server once it is saved', async () => {
    await openFromHome();
    await phone.api.stop();
    await restartApp(phone, 'news/national-1');
    expect(await screen.findByText('Résumé 1')).toBeOnTheScreen();
  });
});

describe('an image that fails', () => {
  const queryImage = () => screen.queryByTestId('article-image', { includeHiddenElements: true });

  beforeEach(async () => {
    await launchApp(phone);
    await screen.findByText('Campagne 1');
    await act(async () => phone.network.setOnline(false));
    fireEvent(queryImage(), 'error', { nativeEvent: { error: 'offline' } });
  });

  it('leaves the drawn cover', () => {
    expect(queryImage()).toBeNull();
  });

  it('is requested again on reconnection', async () => {
    await act(async () => phone.network.setOnline(true));
    expect(queryImage()).not.toBeNull();
  });
});

describe('a deep link to an article that is not saved', () => {
  it('requests the article', async () => {
    phone.api.routes['GET /news/national-99'] = createArticle(99);
    await launchApp(phone, 'news/national-99');
    expect(await screen.findByText('Résumé 99')).toBeOnTheScreen();
  });

  it('says that a withdrawn article is no longer available', async () => {
    phone.api.routes['GET /news/national-99'] = (_request, response) =>
      response.status(404).json({ error: { code: 'unknown_article', message: 'Not published' } });
    await launchApp(phone, 'news/national-99');
    expect(await screen.findByText('Cet article n’est plus disponible')).toBeOnTheScreen();
  });

  it('does not present a server error as a withdrawal', async () => {
    await launchApp(phone, 'news/national-99');
    expect(await screen.findByText('Le service ne répond pas')).toBeOnTheScreen();
  });
});

describe('storage limits', () => {
  const page = { articles: [ARTICLE], fetchedAt: 1 };

  it('retains four pages of a list', () =>
    accessDatabase(phone, async (database) => {
      await saveNewsPages(database, 'national', Array(5).fill(page));
      expect(await readNewsPages(database, 'national')).toHaveLength(4);
    }));

  it('retains the list of one department', () =>
    accessDatabase(phone, async (database) => {
      await saveNewsPages(database, '38', [page]);
      await saveNewsPages(database, '73', [page]);
      expect(await readNewsPages(database, '38')).toEqual([]);
    }));

  it('retains the 1,000 most recently read ids', () =>
    accessDatabase(phone, async (database) => {
      const articleIds = Array.from({ length: 1001 }, (_, index) => `national-${index}`);
      await database.runTransaction(async (transaction) => {
        for (const articleId of articleIds) await saveReadArticleId(transaction, articleId);
      });
      expect(new Set(await listReadArticleIds(database))).toEqual(new Set(articleIds.slice(1)));
    }));
});
