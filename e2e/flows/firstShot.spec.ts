import { expect, test } from '@playwright/test';

import { clickButton, expectAccessible, FIXED_NOW, openApp } from '../support/app';

test('a new user onboards, logs a shot, restarts and has a reminder', async ({ page }) => {
  await openApp(page, '/', { now: FIXED_NOW });
  await expectAccessible(page);
  await clickButton(page, 'Get started');
  await page.getByRole('radio', { name: 'Zepbound' }).click();
  await page.getByRole('radio', { name: '2.5 mg', exact: true }).click();
  await clickButton(page, 'Continue');
  await page.getByLabel('Start weight (optional)').fill('228');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Turn on reminders');
  await expect(page.getByText('Log your first shot')).toBeVisible();

  await clickButton(page, 'Log shot');
  await expect(page.getByText('Suggested')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save shot');
  await expect(page.getByText('Shot saved')).toBeVisible();
  // The toast appears before the form closes, and a reload reopens the current URL.
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(page.getByText('Mon, Jan 18')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => pennantServices.notifier.scheduled[0]?.date.toISOString()))
    .toBe('2027-01-18T14:00:00.000Z');
  await expectAccessible(page);

  await clickButton(page, /Next shot/);
  await expectAccessible(page);
  await clickButton(page, /^Shot history/);
  await expect(page.getByRole('button', { name: /Abdomen, left/ })).toBeVisible();
  await expectAccessible(page);
});
