import { expect, test } from '@playwright/test';

import { AMBIGUOUS_WEIGHTS_CSV, generateShotsyCsv, SHOTSY_CSV } from '@dev/testing/importFiles';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseImportFile } from '../support/importFile';

const FLAWED_CSV = `${SHOTSY_CSV.replace('Fatigue', 'Fatigue,Waist,Hair Loss')}
2026-06-25,Wegovy® 0.5 mg,08:00,Left Arm,,1,1998,,,,,,,,97,3
2026-06-31,,,,,,199.2
2026-07-02,Wegovy® 20 units,08:00`;

test('Import, from the start to undo', async ({ page }) => {
  await openApp(page, '/import', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'import-start');

  await chooseImportFile(page, 'contacts.csv', 'Name,Phone\nSam,555');
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await captureScreen(page, 'import-failed');

  await chooseImportFile(page, 'Shotsy export 2026-07-03.csv', FLAWED_CSV);
  await expect(page.getByText('Ready to add')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await clickButton(page, 'Import 11 entries');
  await expect(page.getByText('Last import')).toBeVisible();
  await captureScreen(page, 'import-done');

  await clickButton(page, 'Undo import');
  await captureScreen(page, 'import-undo');
});

test('Import questions and a failed write', async ({ page }) => {
  const failingSql = 'insert into "imports"';
  await openApp(page, '/import', { history: 'newUser', now: FIXED_NOW, failingSql });
  await chooseImportFile(page, 'scale.csv', AMBIGUOUS_WEIGHTS_CSV);
  await expect(page.getByText('Which date is this?')).toBeVisible();
  await captureScreen(page, 'import-date-question');

  await clickButton(page, /Day first/);
  await expect(page.getByText('Pounds or kilograms?')).toBeVisible();
  await captureScreen(page, 'import-unit-question');

  await clickButton(page, /Pounds/);
  await clickButton(page, 'Import 2 entries');
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen(page, 'import-write-failed');
});

test('Import of a file with nothing new', async ({ page }) => {
  await openApp(page, '/import', { history: 'fiveYears', now: FIXED_NOW });
  await chooseImportFile(page, 'scale.csv', 'Date,Weight (kg)\n2027-01-09,88\n2027-01-10,87.8');
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('Import while it reads a file', async ({ page }) => {
  await openApp(page, '/import', { history: 'newUser', pendingSql: 'from "side_effects"' });
  await chooseImportFile(page, 'history.csv', SHOTSY_CSV);
  await expect(page.getByRole('heading', { name: 'Reading your file' })).toBeVisible();
  await captureScreen(page, 'import-reading');
});

test('Import while it writes the entries', async ({ page }) => {
  const pendingSql = 'insert into "side_effects"';
  await openApp(page, '/import', { history: 'newUser', now: FIXED_NOW, pendingSql });
  await chooseImportFile(page, 'history.csv', generateShotsyCsv(2000, '2027-01-10'));
  await clickButton(page, /^Import \d/);
  await expect(page.getByText(/^\d\d%$/)).toBeVisible();
  await captureScreen(page, 'import-writing');
});
