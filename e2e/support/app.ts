import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { LaunchOptions } from '@dev/launchOptions';

/** The first request compiles the bundle. */
const LOAD_TIMEOUT_MS = 150_000;

/** A Monday, and the default date of the Jest tests too. */
export const FIXED_NOW = '2027-01-11T09:41';

/** Opens the browser preview at `path`, on a database that holds only `options.history`. */
export async function openApp(
  page: Page,
  path: string,
  options: LaunchOptions = {},
): Promise<void> {
  // An edit during a run must not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript((launchOptions) => {
    globalThis.pennantLaunchOptions = launchOptions;
  }, options);
  await page.goto(path, { timeout: LOAD_TIMEOUT_MS });
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Fails on each serious or critical violation that axe finds in the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about hardware keyboards in a browser. A phone scrolls by touch or gesture.
    .disableRules(['scrollable-region-focusable', 'document-title'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations).toEqual([]);
}
