import { commonStrings } from '../../../src/constants/i18n/common';
import { emergencyStrings } from '../../../src/constants/i18n/emergency';
import { homeStrings } from '../../../src/constants/i18n/home';
import { locationStrings } from '../../../src/constants/i18n/location';
import type { Tour } from '../tour';

const CONTACTS_ROUTE = '**/api/emergencyContacts?*';

export const tour: Tour = async (app, capture) => {
  const strings = emergencyStrings[app.language];
  const { close, retry } = commonStrings[app.language];

  await app.open('');
  await app.tap(commonStrings[app.language].emergencyNumbers);
  await app.waitForText(strings.enablePosition);
  await capture('onboarding');

  await app.page.route(CONTACTS_ROUTE, (route) => route.abort());
  await app.completeOnboarding();
  await app.tap(homeStrings[app.language].tiles.emergency);
  await app.waitForText(strings.enableLocation);
  await capture('without-location');
  await app.tap(locationStrings[app.language].enable);
  await app.waitForText(strings.centresUnavailable);
  await capture('centres-unavailable');
  await app.page.unroute(CONTACTS_ROUTE);
  // The background sync may retry first, which removes the button.
  await Promise.race([app.tap(retry), app.waitForText('Caserne de Grenoble')]);
  await app.waitForText('Caserne de Grenoble');
  await capture('nearest');

  const sheets = {
    'call-112': /^112,/,
    'sms-114': /^114,/,
    'call-centre': 'Commissariat de Grenoble',
    'call-centre-without-line': 'Caserne de Grenoble',
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await app.tap(buttonName);
    await app.page.getByRole('dialog').waitFor();
    await capture(name);
    await app.tap(close);
  }

  await app.page.evaluate('window.open = () => { throw new Error("No app accepts this URL"); }; 0');
  await app.tap(/^15,/);
  await app.tap(strings.call.confirm('15'));
  await app.waitForText(strings.unsupported.voice);
  await capture('cannot-call');
  await app.tap(close);

  await app.scrollToText(strings.localNumbersTitle, 'start');
  await capture('useful-numbers');
  await app.tap(strings.allCentres);
  await app.waitForText('Caserne de Seyssinet-Pariset');
  await capture('centres');
  await app.fill(strings.centres.search, 'Atlantide');
  await capture('centres-no-match');
};
