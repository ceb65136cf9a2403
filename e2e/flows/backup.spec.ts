import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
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

test.describe('a restore ends on Today', () => {
  async function restoreVersion1Backup(page: Page): Promise<void> {
    await chooseBackup(page, await readFile('dev/fixtures/version1/backup.zip'));
    await clickButton(page, 'Restore this backup');
  }

  async function expectToday(page: Page): Promise<void> {
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    await expect(page).toHaveURL('/');
  }

  test('from Settings', async ({ page }) => {
    await openApp(page, '/', { history: 'newUser' });
    await clickButton(page, 'Settings');
    await clickButton(page, /^Backup and data/);
    await clickButton(page, /^Restore a backup/);

    await restoreVersion1Backup(page);
    await clickButton(page, 'Replace and restore');

    await expectToday(page);
  });

  test('from a deep link', async ({ page }) => {
    await openApp(page, '/restore', { history: 'newUser' });

    await restoreVersion1Backup(page);
    await clickButton(page, 'Replace and restore');

    await expectToday(page);
  });

  test('from a deep link on a new phone', async ({ page }) => {
    await openApp(page, '/restore');

    await restoreVersion1Backup(page);

    await expectToday(page);
  });
});
