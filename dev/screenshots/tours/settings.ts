import { commonStrings } from '../../../src/constants/i18n/common';
import { settingsStrings } from '../../../src/constants/i18n/settings';
import { SIMULATED_FAILURE } from '../../browser/layout-audit';
import type { Tour } from '../tour';

export const tour: Tour = async (app, capture) => {
  const strings = settingsStrings[app.language];
  const common = commonStrings[app.language];
  await app.completeOnboarding();
  await app.tap(common.tabs.Settings, 'tab');
  await capture('settings');
  await app.tap(strings.theme);
  await capture('theme');
  await app.tap(common.close);
  await app.tap(strings.language);
  await capture('language');
  await app.tap(common.close);
  await app.tap(strings.department);
  await capture('department');
  await app.tap(common.back);
  for (const [page, title] of Object.entries(strings.pages)) {
    await app.tap(title);
    await capture(page);
    await app.tap(common.back);
  }
  await app.page.getByText(strings.deleteAll.button).scrollIntoViewIfNeeded();
  await app.page.mouse.move(150, 300);
  await app.page.mouse.wheel(0, 2000);
  await capture('settings-end');
  await app.tap(strings.deleteAll.button);
  await capture('delete-all');
  await app.tap(strings.deleteAll.confirm);
  await app.waitForText(strings.deleteAll.done);
  await capture('deleted');

  // Without its worker, SQLite cannot open.
  await app.page.addInitScript(`Worker = function () { throw new Error('${SIMULATED_FAILURE}'); }`);
  await app.open('');
  await app.waitForText(common.crash.title);
  await capture('crash');
};
