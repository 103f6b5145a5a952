import type { Page } from 'playwright-core';

/** Runs in the page: text that is cut off at the side, outside horizontally scrolling rows. */
function listOverflowingTexts(): string[] {
  return [...document.querySelectorAll<HTMLElement>('div[dir="auto"], h1')]
    .filter((element) => element.checkVisibility() && !element.closest('[role="tablist"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.innerText);
}

/** Horizontal overflow and controls without an accessible name, one message each. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  const overflowingTexts = await page.evaluate(listOverflowingTexts);
  const accessibilityTree = await page.locator('body').ariaSnapshot();
  const unnamedControls = accessibilityTree.match(
    /- (button|link|tab|checkbox|radio|switch|textbox|searchbox)( \[|:|$).*/gm,
  );
  return [
    ...overflowingTexts.map((text) => `horizontal overflow: "${text}"`),
    ...(unnamedControls ?? []).map((control) => `control without a name: ${control}`),
  ];
}

/** The message of an error that a tour causes on purpose. */
export const SIMULATED_FAILURE = 'Simulated failure';

/** Returns a list that fills with the page's errors. Failed requests are states, not errors. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`uncaught error: ${error.message}`));
  page.on('console', (message) => {
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    const isSimulated = message.text().includes(SIMULATED_FAILURE);
    if (message.type() === 'error' && !isRequestFailure && !isSimulated) {
      errors.push(`console error: ${message.text()}`);
    }
  });
  return errors;
}
