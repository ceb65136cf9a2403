import { expect, test } from '@playwright/test';

import { buildProfile, buildShot } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';

test('a skipped dose moves the countdown and survives a restart', async ({ page }) => {
  const history = { profile: buildProfile(), shots: [buildShot('2027-01-02')] };
  await openApp(page, '/', { history, now: FIXED_NOW });
  await expect(page.getByText(/The Zepbound label says/)).toBeVisible();

  await clickButton(page, 'Mark as skipped');
  await expect(page.getByText('Sat, Jan 16')).toBeVisible();
  await page.reload();

  await expect(page.getByText('You skipped Jan 9')).toBeVisible();
});
