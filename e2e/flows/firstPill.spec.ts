import { expect, test } from '@playwright/test';

import { clickButton, expectAccessible, FIXED_NOW, openApp } from '../support/app';

test.use({ locale: 'de-DE' });

test('a daily pill user onboards with a decimal comma and never reads "shot"', async ({ page }) => {
  const shotWording = page.getByText(/\bshots?\b/i).filter({ visible: true });
  await openApp(page, '/', { now: FIXED_NOW });
  await clickButton(page, 'Get started');
  await page.getByRole('radio', { name: 'Rybelsus' }).click();
  await page.getByRole('radio', { name: '3 mg', exact: true }).click();
  await expect(page.getByText('Every day')).toBeVisible();
  await clickButton(page, 'Continue');
  await page.getByLabel('Start weight (optional)').fill('92,5');
  await expectAccessible(page);
  await clickButton(page, 'Continue');
  await expect(page.getByText('Your pill is due today')).toBeVisible();
  await clickButton(page, 'Turn on reminders');

  await clickButton(page, 'Log pill');
  await expect(page.getByRole('button', { name: 'Save pill' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save pill');
  await expect(page.getByText('Next pill tomorrow')).toBeVisible();
  await expect(shotWording).toHaveCount(0);
  await expectAccessible(page);

  for (const tabName of ['Calendar', 'Progress', 'Today']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    await expect(shotWording).toHaveCount(0);
  }
  await clickButton(page, 'Settings');
  await expect(page.getByRole('button', { name: /^Start weight.*92,5.kg/ })).toBeVisible();
  await expect(shotWording).toHaveCount(0);
  await expectAccessible(page);
});
