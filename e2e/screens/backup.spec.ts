import { expect, test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { chooseBackup, downloadBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';

test('backup and restore', async ({ page }) => {
  await openApp(page, '/settings/data', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'data-no-backup');
  const backup = await downloadBackup(page);
  await captureScreen(page, 'data-backed-up');

  await clickButton(page, /^Restore a backup/);
  await captureScreen(page, 'restore-start');
  await chooseBackup(page, Buffer.from('Date,Weight'));
  await captureScreen(page, 'restore-foreign-file');
  await chooseBackup(page, backup);
  await expect(page.getByText('23 on this phone now')).toBeVisible();
  await captureScreen(page, 'restore-preview');

  await page.evaluate(() => {
    const { photoStore } = globalThis.pennantServices;
    let readCount = 0;
    photoStore.readBytes = () =>
      new Promise((resolve) => (readCount += 1) < 3 && setTimeout(resolve, 150, null));
  });
  await clickButton(page, 'Restore this backup');
  await captureScreen(page, 'restore-confirmation');
  await clickButton(page, 'Replace and restore');
  await captureScreen(page, 'restore-progress');
});

test('a failed backup', async ({ page }) => {
  await openApp(page, '/settings/data', { history: 'newUser', failingSql: 'from "imports"' });
  await clickButton(page, 'Create backup');
  await expect(page.getByText('Couldn’t create the file')).toBeVisible();
  await captureScreen(page, 'data-export-failed');
});

test('delete all', async ({ page }) => {
  await openApp(page, '/settings/delete', { history: 'newUser', failingSql: 'VACUUM' });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-all');
  await clickButton(page, 'Delete everything');
  await expect(page.getByText('Some data is still on this phone')).toBeVisible();
  await captureScreen(page, 'delete-all-incomplete');
});
