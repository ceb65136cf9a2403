import { expect, test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';

test('stores a library picture with a long edge of 1600 px', async ({ page }) => {
  await openApp(page, '/progress?section=photos', { history: 'newUser', now: FIXED_NOW });
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 }).toDataURL(),
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');

  await clickButton(page, 'Add photo');
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Library');
  await (await chooserPromise).setFiles({ name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Chosen photo' }).first()).toBeAttached();
  await clickButton(page, 'Save photo');

  const image = page.getByRole('button', { name: 'Photo from Jan 11, 2027' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});
