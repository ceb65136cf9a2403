import { expect, test } from '@playwright/test';

import { buildMedication, buildProfile } from '@dev/testing/records';

import { FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Medication level', async ({ page }) => {
  await openApp(page, '/level', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'level-month');
  await page.getByRole('radio', { name: 'Last year' }).click();
  await page.getByRole('img', { name: /^Estimated medication level/ }).click();
  await expect(page.getByText(/^About [\d.]+ mg$/)).toBeVisible();
  await captureScreen(page, 'level-year');
});

test('Medication level without a shot', async ({ page }) => {
  await openApp(page, '/level', { history: 'newUser' });
  await captureScreen(page, 'level-empty');
});

test('Medication level of a pill', async ({ page }) => {
  const profile = buildProfile({ medication: buildMedication('rybelsus'), doseMg: 7 });
  await openApp(page, '/level', { history: { profile } });
  await captureScreen(page, 'level-pill');
});
