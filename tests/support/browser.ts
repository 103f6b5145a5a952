import { AppDriver } from '../../dev/browser/app-driver';
import { launchBrowser, openPhonePage } from '../../dev/browser/phone-page';
import { servePreview } from '../../dev/browser/preview';

/** Chromium and the exported preview, shared by the tests of one file. */
export function setUpBrowser() {
  const fixture = {
    browser: null,
    preview: null,
    openApp: async () => new AppDriver(await openPhonePage(fixture.browser, fixture.preview.url)),
  };
  beforeAll(async () => {
    [fixture.browser, fixture.preview] = await Promise.all([launchBrowser(), servePreview()]);
  });
  afterAll(() => Promise.all([fixture.browser.close(), fixture.preview.stop()]));
  return fixture;
}
