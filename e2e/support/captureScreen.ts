import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './app';
import { setTextScale } from './textScale';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_HEIGHT = 2400;
const LAYOUT_DELAY_MS = 200;

/** The last variant is the default viewport, from which the test continues. */
const VARIANTS = [
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, textScale: 2 },
  { name: 'narrow', colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
] as const;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scope = document.querySelector('[aria-modal="true"]') ?? document;
    const scrollViews = [...scope.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/**
 * Saves the whole length of the current screen in each variant, as `<name>.<variant>.png`, and
 * checks the accessibility of both themes.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const { name: variantName, colorScheme, width, height, textScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fullHeight = Math.min(MAX_HEIGHT, height + (await measureHiddenHeight(page)));
    await page.setViewportSize({ width, height: fullHeight });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
    if (variantName === colorScheme) await expectAccessible(page);
    await page.setViewportSize({ width, height });
  }
}
