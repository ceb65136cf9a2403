import { expect, test } from '@playwright/test';

import { buildProfile } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const PHOTOS_PATH = '/progress?section=photos';

test('Photo grid, comparison, viewer and form', async ({ page }) => {
  await openApp(page, PHOTOS_PATH, { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'photos-grid');
  await clickButton(page, 'Compare');
  await captureScreen(page, 'photos-compare');
  await clickButton(page, 'Back');
  await page
    .getByRole('button', { name: /^Photo from/ })
    .nth(1)
    .click();
  await captureScreen(page, 'photos-viewer');
  await clickButton(page, 'Edit photo');
  await captureScreen(page, 'photos-form-edit');
});

test('No photos, and the camera denied', async ({ page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openApp(page, PHOTOS_PATH, { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'photos-empty');
  await clickButton(page, 'Add photo');
  await captureScreen(page, 'photos-form-new');
  await clickButton(page, 'Camera');
  await expect(page.getByText('The camera is off for Pennant')).toBeVisible();
  await captureScreen(page, 'photos-form-denied');
});

test('A photo whose file is missing', async ({ page }) => {
  const photo = { id: 'a', fileName: 'a.jpg', takenOn: '2027-01-04', weightKg: null, createdAt: 0 };
  await openApp(page, PHOTOS_PATH, { history: { profile: buildProfile(), photos: [photo] } });
  await captureScreen(page, 'photos-grid-missing');
  await clickButton(page, /^Photo from/);
  await captureScreen(page, 'photos-viewer-missing');
});

test('A comparison without photos', async ({ page }) => {
  await openApp(page, '/photos/compare', { history: 'newUser' });
  await captureScreen(page, 'photos-compare-empty');
});
