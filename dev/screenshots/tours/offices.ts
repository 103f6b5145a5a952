import type { Route } from 'playwright-core';
import { commonStrings } from '../../../src/constants/i18n/common';
import { locationStrings } from '../../../src/constants/i18n/location';
import { officeStrings } from '../../../src/constants/i18n/offices';
import { procedureStrings } from '../../../src/constants/i18n/procedures';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

const OFFICES_ROUTE = '**/api/offices?*';
/** Monday 12 July 2027 at 9:41 in Paris: offices are open, and Wednesday is a holiday. */
const NOW = '2027-07-12T07:41:00Z';

/** Serves the sample offices as of `NOW`, with a recent waiting time and an old one. */
async function routeSampleOffices({ page }: AppDriver): Promise<void> {
  await page.route(OFFICES_ROUTE, async (route) => {
    const response = await route.fetch();
    const offices = ((await response.json()) as { id: string }[]).map((office) => ({
      ...office,
      closedDates: ['2027-07-14'],
      waitUpdatedAt: `2027-07-${office.id.startsWith('prefecture') ? 12 : 11}T07:35:00.000Z`,
    }));
    await route.fulfill({ response, json: offices });
  });
}

export const tour: Tour = async (app, capture) => {
  const strings = officeStrings[app.language];
  const { back, loadError, retry, sync } = commonStrings[app.language];
  const { tabs } = procedureStrings[app.language];

  async function openOffice(name: string): Promise<void> {
    await app.fill(strings.search, name);
    await app.tap(name);
    await app.waitForText(strings.detail.practical);
  }

  const pendingRoutes: Route[] = [];
  await app.page.route(OFFICES_ROUTE, (route) => void pendingRoutes.push(route));
  await app.completeOnboarding();
  await app.open('offices');
  await app.page.getByRole('progressbar').waitFor();
  await capture('loading');
  await app.page.route(OFFICES_ROUTE, (route) => route.abort());
  await Promise.allSettled(pendingRoutes.map((route) => route.abort()));
  await app.waitForText(loadError.failedTitle);
  await capture('error');
  await app.page.route(OFFICES_ROUTE, (route) => route.fulfill({ json: [] }));
  // The background sync may retry first, which removes the button.
  await Promise.race([app.tap(retry), app.waitForText(strings.emptyTitle)]);
  await app.waitForText(strings.emptyTitle);
  await capture('empty');

  await routeSampleOffices(app);
  await app.page.clock.setSystemTime(NOW);
  await app.open('offices/unknown');
  await app.waitForText(strings.detail.notFoundTitle);
  await capture('not-found');
  await app.tap(strings.detail.seeOffices);
  await app.waitForText(strings.enableLocation);
  await capture('list-without-location');
  await app.tap(locationStrings[app.language].enable);
  await app.waitForText(/\d\sm ·/);
  await capture('list');
  await app.fill(strings.search, 'Atlantide');
  await capture('no-match');

  await openOffice('Préfecture de l’Isère');
  await capture('detail');
  await app.tap(back);
  await openOffice('Mairie de Grenoble');
  await capture('detail-old-wait');
  await app.tap(back);
  await openOffice('Mairie de Saint-Martin-d’Hères');
  await app.scrollToText(strings.detail.hours, 'start');
  await capture('detail-hours');

  await app.page.clock.setSystemTime('2027-07-12T17:00:00Z');
  await app.tap(back);
  await openOffice('Préfecture de l’Isère');
  await capture('detail-closed');

  await app.failApi();
  await app.page.clock.setSystemTime('2027-07-12T17:05:00Z');
  await app.tap(back);
  await openOffice('France services d’Entre-deux-Guiers');
  await app.waitForText(sync.failed);
  await capture('detail-unknown-cached');

  await routeSampleOffices(app);
  await app.open('procedures/driving-licence-stolen');
  await app.tap(tabs.offices, 'tab');
  await app.waitForText('Commissariat de Grenoble');
  await app.scrollToText(tabs.offices, 'start');
  await capture('procedure-online');
  await app.scrollToText(strings.services.police.title, 'start');
  await capture('procedure-police');
};
