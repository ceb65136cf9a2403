import { test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureLoadingScreen, captureScreen } from '../support/captureScreen';

test('the library, a profile and the comparison', async ({ page }) => {
  await page.route('**/labels/*', (route) => route.abort());
  await openApp(page, '/library', { history: 'sixMonths', plan: 'yearly', now: FIXED_NOW });
  await captureScreen(page, 'library');
  await clickButton(page, /^Zepbound/);
  await captureScreen(page, 'library-overview');
  await page.getByRole('radio', { name: 'Dosing' }).click();
  await captureScreen(page, 'library-dosing');
  await page.getByRole('radio', { name: 'Warnings' }).click();
  await captureScreen(page, 'library-warnings-stale');
  await clickButton(page, 'Compare side by side');
  await captureScreen(page, 'library-compare');
  await clickButton(page, /Zepbound/);
  await captureScreen(page, 'library-compare-sheet');
});

test('warnings that are loading', async ({ page }) => {
  const pendingSql = 'from "cached_labels"';
  await openApp(page, '/library/zepbound', { history: 'newUser', plan: 'yearly', pendingSql });
  await page.getByRole('radio', { name: 'Warnings' }).click();
  await captureLoadingScreen(page, 'library-warnings-loading');
});

test('an unknown medication', async ({ page }) => {
  await openApp(page, '/library/unknown', { history: 'newUser', plan: 'yearly' });
  await captureScreen(page, 'library-missing');
});
