import { expect, test } from '@playwright/test';

import { buildProfile, buildShot } from '@dev/testing/records';
import { buildSupply } from '@dev/testing/schedules';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('supply, from empty to a pen and a box', async ({ page }) => {
  const history = { profile: buildProfile(), shots: [buildShot('2027-01-11')] };
  await openApp(page, '/supply', { history, now: FIXED_NOW });
  await captureScreen(page, 'supply-empty');

  await clickButton(page, 'Add supply');
  await page.getByRole('radio', { name: 'Multi-dose pen' }).click();
  await page.getByLabel('Doses in the pen').fill('4');
  await page.getByRole('switch', { name: 'Already started' }).click();
  await page.getByRole('switch', { name: 'Has an expiry date' }).click();
  await captureScreen(page, 'supply-form');
  await clickButton(page, 'Save');

  await clickButton(page, 'Add supply');
  await page.getByRole('radio', { name: 'Single doses' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('7 shots left').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'supply');
});

test('a low and an expired supply', async ({ page }) => {
  const history = {
    profile: buildProfile(),
    shots: [buildShot('2026-12-28'), buildShot('2027-01-04')],
    supplies: [
      buildSupply({ expiresOn: '2026-12-31' }),
      buildSupply({ doseCount: 2, createdAt: 1 }),
    ],
  };
  await openApp(page, '/', { history, now: FIXED_NOW });
  await captureScreen(page, 'supply-low-today');
  await clickButton(page, /1 shot left/);
  await captureScreen(page, 'supply-low');
});
