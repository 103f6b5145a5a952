import type { Language } from '@parvis/contract/primitives';
import type { Page } from 'playwright-core';
import { commonStrings } from '../../src/constants/i18n/common';
import { onboardingStrings } from '../../src/constants/i18n/onboarding';
import { PREVIEW_STORAGE_KEYS } from '../stand-ins/preview/preview-storage-keys';

/** A page of the preview's origin that does not run the app. */
const IDLE_PAGE_PATH = '/idle.html';

/** Chromium releases the SQLite worker's file locks some time after its page has closed. */
const WAIT_FOR_DATABASE_RELEASE_SCRIPT = `(async () => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const file of directory.values()) {
    const openFile = () => file.createWritable({ keepExistingData: true }).catch(() => null);
    let stream;
    while (!(stream = await openFile())) await new Promise((resolve) => setTimeout(resolve, 20));
    await stream.abort();
  }
})()`;

/** Drives the preview as a resident would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly language: Language = 'fr',
  ) {}

  /** Taps the visible control whose accessible name contains `name`. */
  async tap(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name }).filter({ visible: true }).last().click();
  }

  async fill(label: string, value: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Scrolls the last visible element whose whole text is `text` to the top or to the centre of its list. */
  async scrollToText(text: string | RegExp, block: 'start' | 'center' = 'center'): Promise<void> {
    const locator = this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    await locator.evaluate((element, options) => element.scrollIntoView(options), { block });
  }

  /** Relaunches the app on a deep link path. */
  async open(path: string): Promise<void> {
    await this.page.goto(IDLE_PAGE_PATH);
    await this.page.evaluate(WAIT_FOR_DATABASE_RELEASE_SCRIPT);
    await this.page.goto(`/${path}`);
  }

  /** Sets the state of a permission from the next launch on. */
  async setPermission(name: string, state: 'granted' | 'requestable' | 'blocked'): Promise<void> {
    const key = `${PREVIEW_STORAGE_KEYS.permissionPrefix}${name}`;
    await this.page.evaluate(`localStorage.setItem('${key}', '${state}')`);
  }

  /** Aborts every API request, or only those whose path starts with `path`. */
  async failApi(path = ''): Promise<void> {
    await this.page.route(`**/europe-west1/api/${path}**`, (route) => route.abort());
  }

  /** Leaves every API request, or only those whose path starts with `path`, unanswered. */
  async stallApi(path = ''): Promise<void> {
    await this.page.route(`**/europe-west1/api/${path}**`, () => undefined);
  }

  /** Chooses Isère and skips both permissions. */
  async completeOnboarding(): Promise<void> {
    const strings = onboardingStrings[this.language];
    await this.open('');
    await this.tap('Isère');
    await this.waitForText(strings.notifications.title);
    await this.tap(strings.skip);
    await this.waitForText(strings.location.title);
    await this.tap(strings.skip);
    await this.page.getByRole('tab', { name: commonStrings[this.language].tabs.Home }).waitFor();
  }
}
