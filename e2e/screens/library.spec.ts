import { test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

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
});
