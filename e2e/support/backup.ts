import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { clickButton } from './app';

/** Creates a backup from the data screen and returns the downloaded file. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Create backup');
  return readFile(await (await downloadEvent).path());
}

export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose (backup|another) file$/);
  const name = 'pennant-backup-2027-01-11.zip';
  await (await chooserEvent).setFiles({ name, mimeType: 'application/zip', buffer });
}
