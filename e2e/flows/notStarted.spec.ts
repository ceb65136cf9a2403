import { expect, test } from '@playwright/test';

import { clickButton, expectAccessible, FIXED_NOW, openApp } from '../support/app';

test('someone who has not started onboards, browses and then adds a medication', async ({
  page,
}) => {
  await openApp(page, '/', { now: FIXED_NOW });
  await clickButton(page, 'Get started');
  await expectAccessible(page);
  await clickButton(page, 'I haven’t started yet');
  await clickButton(page, 'Continue');
  await expectAccessible(page);
  await clickButton(page, 'Not now');
  await expect(page.getByText('Ready when you are')).toBeVisible();

  for (const tabName of ['Calendar', 'Progress', 'Learn', 'Today']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    await expectAccessible(page);
  }

  await clickButton(page, 'Add my medication');
  await clickButton(page, 'Choose your medication');
  await page.getByRole('radio', { name: 'Wegovy', exact: true }).click();
  await page.getByRole('radio', { name: '0.25 mg' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Log your first shot')).toBeVisible();
});
