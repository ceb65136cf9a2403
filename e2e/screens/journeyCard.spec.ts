import { test } from '@playwright/test';

import { buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Journey card and provider report', async ({ page }) => {
  await openApp(page, '/journey-card', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'journey-card');
  await clickButton(page, /^Add a photo/);
  await captureScreen(page, 'journey-card-photo');
  await clickButton(page, /^Full report/);
  await clickButton(page, 'Add question');
  await page.getByRole('textbox').fill('What should I do before my dental surgery in March?');
  await captureScreen(page, 'report-question');
  await clickButton(page, 'Save');
  await captureScreen(page, 'report');
});

test('Journey card with long names and no weight or goal', async ({ page }) => {
  const customName = 'Compounded retatrutide with vitamin B12 from the city clinic';
  const medication = { medicationId: 'other', customName, form: 'injection' } as const;
  const history = {
    profile: buildProfile({ medication }),
    shots: [buildShot('2026-12-21', medication), buildShot('2027-01-04', medication)],
    sideEffects: [
      buildSideEffect('2027-01-05', { kind: 'Tingling in both hands after waking up' }),
    ],
  };
  await openApp(page, '/journey-card', { history, now: FIXED_NOW });
  await captureScreen(page, 'journey-card-long-names');
});

test('Journey card and provider report of a new user', async ({ page }) => {
  await openApp(page, '/journey-card', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'journey-card-new');
  await clickButton(page, /^Full report/);
  await captureScreen(page, 'report-empty');
});
