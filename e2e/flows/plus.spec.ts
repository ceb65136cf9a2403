import { expect, test } from '@playwright/test';

import { STANDARD_SIDE_EFFECT_KINDS } from '@/core/records/sideEffect';
import { buildMedication, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';

import { clickButton, openApp } from '../support/app';

const DAILY_LIMIT = 30;

test('a trial unlocks insights up to the server’s daily limit', async ({ page }) => {
  await openApp(page, '/learn', { history: 'sixMonths' });
  await clickButton(page, /^Insights/);
  await clickButton(page, 'Start free trial');

  await clickButton(page, 'Get insight');
  await clickButton(page, 'Agree and send');
  for (let remainingCount = DAILY_LIMIT - 1; remainingCount >= 0; remainingCount -= 1) {
    await expect(page.getByText(`Written by AI · ${remainingCount} left today`)).toBeVisible();
    await clickButton(page, 'Ask again');
  }

  await expect(page.getByText(/reached the daily limit.*You can ask again after/)).toBeVisible();
});

test('the server accepts a request with “Other”, a dose dated tomorrow and over 100 side effects', async ({
  page,
}) => {
  const medication = { ...buildMedication('other'), customName: 'Victoza' };
  const history = {
    profile: buildProfile({ medication, doseMg: 50 }),
    shots: [buildShot('2040-01-02', { ...medication, doseMg: 50 })],
    sideEffects: [...STANDARD_SIDE_EFFECT_KINDS, 'Hiccups'].flatMap((kind) =>
      Array.from({ length: 9 }, () => buildSideEffect('2039-12-19', { kind })),
    ),
  };
  await openApp(page, '/insights', { history, plan: 'yearly', now: '2040-01-01T23:30' });

  await expect(page.getByText(/50 mg, today, and 100 side effects/)).toBeVisible();
  await clickButton(page, 'Get insight');
  await clickButton(page, 'Agree and send');

  await expect(page.getByText(/Written by AI/)).toBeVisible();
});

test('the library refreshes a stale label from the server', async ({ page }) => {
  // The clock is far ahead, so that the bundled text is stale whenever it was written.
  await openApp(page, '/learn', { history: 'newUser', plan: 'yearly', now: '2040-01-01T09:00' });
  const labelResponse = page.waitForResponse('**/labels/wegovy');

  await clickButton(page, /^Research library/);
  await clickButton(page, /^Wegovy/);
  await page.getByRole('radio', { name: 'Warnings' }).click();

  const response = await labelResponse;
  expect(response.status()).toBe(200);
  expect(await response.request().headerValue('Authorization')).toBeNull();
  await expect(page.getByText('Boxed warning: thyroid tumors')).toBeVisible();
  await expect(page.getByText(/check(ing)? for updates/i)).toHaveCount(0);
});
