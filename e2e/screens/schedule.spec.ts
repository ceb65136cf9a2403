import { test } from '@playwright/test';

import type { History } from '@dev/insertHistory';
import type { LaunchOptions } from '@dev/launchOptions';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

function buildHistory(
  medicationId: string,
  doseMg: number,
  dates: string[],
  intervalDays = 7,
): History {
  return {
    profile: buildProfile({ medication: buildMedication(medicationId), doseMg, intervalDays }),
    shots: dates.map((date) => buildShot(date, { medicationId, doseMg })),
  };
}

const TODAY_STATES: Record<string, LaunchOptions> = {
  'not-started': { history: { profile: buildProfile({ medication: null, doseMg: null }) } },
  first: { history: buildHistory('zepbound', 2.5, []), notificationPermission: 'undetermined' },
  due: { history: buildHistory('ozempic', 0.25, ['2027-01-04']), notificationPermission: 'denied' },
  taken: { history: buildHistory('rybelsus', 7, ['2027-01-11'], 1) },
  overdue: { history: buildHistory('zepbound', 7.5, ['2027-01-02']) },
  switched: {
    history: {
      ...buildHistory('zepbound', 2.5, []),
      shots: [buildShot('2027-01-07', { medicationId: 'wegovy' })],
    },
  },
  'minimum-gap': {
    history: {
      profile: buildProfile({ scheduleMode: 'weekdays', scheduleWeekdays: [1] }),
      shots: [buildShot('2027-01-08', { time: '22:00' })],
    },
  },
  'long-gap': { history: buildHistory('wegovy', 1.7, ['2026-12-24']) },
};

for (const [name, options] of Object.entries(TODAY_STATES)) {
  test(`the countdown: ${name}`, async ({ page }) => {
    await openApp(page, '/', { ...options, now: FIXED_NOW });
    await captureScreen(page, `countdown-${name}`);
  });
}

test('the schedule and its forms', async ({ page }) => {
  const history = buildHistory('zepbound', 7.5, ['2026-12-24', '2026-12-31', '2027-01-07']);
  await openApp(page, '/schedule', { history, now: FIXED_NOW });
  await captureScreen(page, 'schedule');
  await clickButton(page, /Move next dose/);
  await captureScreen(page, 'schedule-move');
  await clickButton(page, 'Close');
  await clickButton(page, /Change schedule/);
  await captureScreen(page, 'schedule-history');
  await page.getByRole('radio', { name: /Fixed weekdays/ }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'schedule-weekdays');
});

test('a scheduling failure', async ({ page }) => {
  const history = buildHistory('zepbound', 2.5, ['2027-01-07']);
  await openApp(page, '/', { history, now: FIXED_NOW, failingSql: 'from "supplies"' });
  await captureScreen(page, 'countdown-reminders-failed');
});

test('the schedule of someone who has not started', async ({ page }) => {
  const history = { profile: buildProfile({ medication: null, doseMg: null }) };
  await openApp(page, '/schedule', { history, now: FIXED_NOW });
  await captureScreen(page, 'schedule-empty');
});
