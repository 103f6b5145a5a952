import type { Browser, Page } from 'playwright-core';
import { AppDriver } from '../browser/app-driver';
import { collectConsoleErrors, findLayoutProblems } from '../browser/layout-audit';
import { DEFAULT_PROFILE, openPhonePage, type PhoneProfile } from '../browser/phone-page';

const ANIMATION_DURATION_MS = 500;

export const PROFILES = {
  light: DEFAULT_PROFILE,
  dark: { ...DEFAULT_PROFILE, colorScheme: 'dark' },
  narrow: { ...DEFAULT_PROFILE, width: 320, height: 640 },
  'large-text': { ...DEFAULT_PROFILE, fontScale: 2 },
  english: { ...DEFAULT_PROFILE, language: 'en' },
} satisfies Record<string, PhoneProfile>;

/** Visits a feature's screens and states from a fresh install, and captures each. */
export type Tour = (app: AppDriver, capture: (name: string) => Promise<void>) => Promise<void>;

interface TourRun {
  browser: Browser;
  previewUrl: string;
  profile: PhoneProfile;
  onCapture?: (page: Page, name: string) => Promise<unknown>;
}

/** Returns the layout problems and console errors that the tour met. */
export async function runTour(tour: Tour, run: TourRun): Promise<string[]> {
  const page = await openPhonePage(run.browser, run.previewUrl, run.profile);
  const problems = collectConsoleErrors(page);
  try {
    await tour(new AppDriver(page, run.profile.language), async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      problems.push(...(await findLayoutProblems(page)).map((problem) => `${name}: ${problem}`));
      await run.onCapture?.(page, name);
    });
  } catch (error) {
    await run.onCapture?.(page, 'FAILURE');
    problems.push(`tour failed: ${(error as Error).message}`);
  } finally {
    await page.context().close();
  }
  return problems;
}
