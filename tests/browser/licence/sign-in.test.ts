import { licenceStrings } from '../../../src/constants/i18n/licence';
import { setUpBrowser } from '../../support/browser';

const fixture = setUpBrowser();
const { title, points } = licenceStrings.fr;

async function openProviderPage() {
  const app = await fixture.openApp();
  await app.completeOnboarding();
  await app.tap(title);
  const pendingPopup = app.page.waitForEvent('popup');
  await app.tap(points.signIn);
  return { app, providerPage: await pendingPopup };
}

it('shows the balance after a sign-in at the provider', async () => {
  const { app, providerPage } = await openProviderPage();

  await providerPage.getByRole('button', { name: 'Karim Benali' }).click();

  expect(await app.page.getByLabel(points.balanceLabel(6)).innerText()).toMatch(/^6/);
});

it('reports a closed provider page as cancelled', async () => {
  const { app, providerPage } = await openProviderPage();

  await providerPage.close();

  expect(await app.page.getByRole('alert').innerText()).toContain(points.problems.cancelled.title);
});
