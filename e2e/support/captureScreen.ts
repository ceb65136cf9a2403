import { expect, type Locator, type Page } from '@playwright/test';

import { expectAccessible } from './app';
import { reportFontScale, scaleMountedText } from './textScale';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_HEIGHT = 3000;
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
async function captureVariants(page: Page, name: string): Promise<void> {
  for (const { name: variantName, colorScheme, width, height, textScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await reportFontScale(page, textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scaleMountedText(page, textScale);
    const fullHeight = height + (await measureHiddenHeight(page));
    await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT * textScale, fullHeight) });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    // A virtualized list mounts more rows in the taller viewport.
    await scaleMountedText(page, textScale);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
    if (variantName === colorScheme) await expectAccessible(page);
    await page.setViewportSize({ width, height });
  }
}

function locatePlaceholders(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}

/** Captures the current screen once it has no loading placeholder. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(locatePlaceholders(page)).toHaveCount(0);
  await captureVariants(page, name);
}

/** Captures the current screen while it has a loading placeholder. */
export async function captureLoadingScreen(page: Page, name: string): Promise<void> {
  await expect(locatePlaceholders(page).first()).toBeVisible();
  await captureVariants(page, name);
}
