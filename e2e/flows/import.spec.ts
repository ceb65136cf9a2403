import { expect, test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { chooseImportFile } from '../support/importFile';

const RECENT_SHOTS_CSV = `Date,Shot,Time,Recorded Weight (lbs)
2026-12-31,Mounjaro® 5.0 mg,08:00,210
2027-01-07,Mounjaro® 5.0 mg,08:00,208.4`;

test('an imported history predicts the next shot on Today', async ({ page }) => {
  await openApp(page, '/import', { history: 'newUser', now: FIXED_NOW });

  await chooseImportFile(page, 'shotsy.csv', RECENT_SHOTS_CSV);
  await clickButton(page, 'Import 4 entries');
  await clickButton(page, 'Done');

  await expect(page.getByText('Thu, Jan 14')).toBeVisible();
});
