import type { Page } from '@playwright/test';

import { clickButton } from './app';

export async function chooseImportFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
