import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { chooseBackup, downloadBackup } from '../support/backup';

function readContent(backup: Buffer) {
  return unzipSync(backup, { filter: ({ name }) => name !== 'manifest.json' });
}

test('a backup brings everything back after deleting all data', async ({ page }) => {
  await openApp(page, '/settings/data', { history: 'sixMonths', now: FIXED_NOW });
  const backup = await downloadBackup(page);

  await clickButton(page, /^Delete all data/);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete everything');
  await expect(page).toHaveURL(/onboarding/);

  await clickButton(page, /Restore/);
  await chooseBackup(page, backup);
  await clickButton(page, 'Restore this backup');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Backup and data/);

  expect(readContent(await downloadBackup(page))).toEqual(readContent(backup));
});

test('a restore from Settings ends on Today', async ({ page }) => {
  await openApp(page, '/', { history: 'newUser' });
  await clickButton(page, 'Settings');
  await clickButton(page, /^Backup and data/);
  const backup = await downloadBackup(page);

  await clickButton(page, /^Restore a backup/);
  await chooseBackup(page, backup);
  await clickButton(page, 'Restore this backup');
  await clickButton(page, 'Replace and restore');

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});
