import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';

const PNG_SIGNATURE_HEX = '89504e470d0a1a0a';
const PNG_WIDTH_OFFSET = 16;
const CARD_WIDTH_POINTS = 358;
const PIXEL_DENSITY = 3;
/** A blank or single-color image of this size compresses far below this. */
const MIN_BYTE_COUNT = 50_000;

test.use({ deviceScaleFactor: PIXEL_DENSITY });

test('shares the card as a PNG at the screen’s pixel density', async ({ page }, testInfo) => {
  await openApp(page, '/journey-card', { history: 'sixMonths', now: FIXED_NOW });
  await clickButton(page, /^Add a photo/);
  await expect(page.getByRole('img', { name: /^Photo from/ }).first()).toBeAttached();

  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Share');
  const download = await downloadPromise;
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);

  const bytes = await readFile(filePath);
  expect(download.suggestedFilename()).toBe('Pennant-journey-2027-01-11.png');
  expect(bytes.toString('hex', 0, 8)).toBe(PNG_SIGNATURE_HEX);
  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(CARD_WIDTH_POINTS * PIXEL_DENSITY);
  expect(bytes.length).toBeGreaterThan(MIN_BYTE_COUNT);
});
