import type { Language } from '@parvis/contract/primitives';
import { chromium, type Browser, type Page } from 'playwright-core';
import { findExecutable } from '../backend/prerequisites';
import { PREVIEW_STORAGE_KEYS } from '../stand-ins/preview/preview-storage-keys';

export interface PhoneProfile {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
}

export const DEFAULT_PROFILE: PhoneProfile = {
  width: 390,
  height: 844,
  colorScheme: 'light',
  language: 'fr',
  fontScale: 1,
};

const ACTION_TIMEOUT_MS = 30_000;

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium') ?? findExecutable('chromium-browser');
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  });
}

/** A browser has no system font scale, so this multiplies the text sizes of each style rule. */
function createFontScaleScript(fontScale: number): string {
  return `
    if (location.protocol === 'http:') localStorage.setItem('${PREVIEW_STORAGE_KEYS.fontScale}', '${fontScale}');
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):([\\d.]+)px/g,
        (_, property, size) => property + ':' + size * ${fontScale} + 'px',
      );
      return insertRule.call(this, scaledRule, index);
    };`;
}

/** A fresh install on a phone-sized page with a notch and a home indicator. */
export async function openPhonePage(
  browser: Browser,
  baseURL: string,
  { width, height, colorScheme, language, fontScale } = DEFAULT_PROFILE,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    locale: language === 'fr' ? 'fr-FR' : 'en-GB',
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (fontScale !== 1) await context.addInitScript(createFontScaleScript(fontScale));
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  return page;
}
