import { test } from '@playwright/test';

import { buildProfile, buildShot } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('the shot form', async ({ page }) => {
  await openApp(page, '/log/shot', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'shot-form');
  await page.getByRole('radio', { name: '15 mg', exact: true }).click();
  await clickButton(page, 'Save shot');
  await captureScreen(page, 'shot-confirmation');
  await clickButton(page, 'Go back');
  await clickButton(page, 'Change medication');
  await captureScreen(page, 'shot-medication-sheet');
  await page.getByRole('radio', { name: 'Rybelsus' }).click();
  await clickButton(page, 'Save pill');
  await captureScreen(page, 'shot-form-pill-error');
});

test('the shot history', async ({ page }) => {
  await openApp(page, '/shots', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'shot-history');
  await clickButton(page, /Thu, Jan 7/);
  await captureScreen(page, 'shot-edit');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'shot-deleted');
});

test('an empty shot history', async ({ page }) => {
  await openApp(page, '/shots', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'shot-history-empty');
});

test('the shot form after a pause', async ({ page }) => {
  const history = { profile: buildProfile(), shots: [buildShot('2026-12-07')] };
  await openApp(page, '/log/shot', { history, now: FIXED_NOW });
  await captureScreen(page, 'shot-form-pause');
});

test('a shot that does not exist', async ({ page }) => {
  await openApp(page, '/log/shot?id=unknown', { history: 'newUser' });
  await captureScreen(page, 'shot-edit-missing');
});
