import { commonStrings } from '../../../src/constants/i18n/common';
import { homeStrings } from '../../../src/constants/i18n/home';
import { procedureStrings } from '../../../src/constants/i18n/procedures';
import type { Tour } from '../tour';

export const tour: Tour = async (app, capture) => {
  const strings = procedureStrings[app.language];
  const common = commonStrings[app.language];
  await app.completeOnboarding();
  await app.tap(common.tabs.Procedures, 'tab');
  await app.waitForText('Renouveler un passeport');
  await capture('list');
  await app.fill(strings.search, 'xylophone');
  await capture('search-no-match');
  await app.fill(strings.search, 'renouveler pasport');
  await capture('search');
  await app.tap(`Renouveler un passeport, ${strings.audiences.adult}`);
  await app.waitForText(strings.refineTitle);
  await capture('detail-unanswered');
  await app.tap(strings.refine);
  await app.tap('Périmé depuis moins de 5 ans', 'radio');
  await capture('questions');
  await app.tap('Chez un proche', 'radio');
  await app.tap('Non', 'radio');
  await app.tap(strings.showDocuments(7));
  for (const name of ['Timbre fiscal', 'Photo d’identité', 'Passeport actuel']) {
    await app.tap(name, 'checkbox');
  }
  await capture('detail-documents');
  await app.page.getByText(strings.reset).scrollIntoViewIfNeeded();
  await capture('detail-notes');
  await app.tap(strings.reset);
  await capture('detail-reset');
  await app.tap(common.cancel);
  await app.tap(strings.tabs.steps, 'tab');
  await capture('detail-steps');
  await app.tap(strings.tabs.offices, 'tab');
  await capture('detail-offices');
  await app.open('');
  await app.page.getByText(homeStrings[app.language].resume).scrollIntoViewIfNeeded();
  await capture('home-resume');
  await app.open('procedures/withdrawn');
  await app.waitForText(strings.notFoundTitle);
  await capture('not-found');
};
