import { expect, test } from '@playwright/test';

import { FIXED_NOW, openApp } from '../support/app';
import { captureLoadingScreen, captureScreen } from '../support/captureScreen';

/** The app reads the profile before its first screen. */
const RECORD_QUERY_SQL = '^select(?!.* from "profile")';

const LAUNCH_OPTIONS = { history: 'newUser', plan: 'yearly', now: FIXED_NOW } as const;

/** Each screen that reads from the database, by screenshot name. */
const SCREEN_PATHS = {
  today: '/',
  calendar: '/calendar',
  week: '/progress',
  results: '/progress?section=results',
  journey: '/progress?section=journey',
  photos: '/progress?section=photos',
  'photos-viewer': '/photos/a',
  'photos-compare': '/photos/compare',
  'photos-form': '/log/photo?id=a',
  goals: '/goals',
  level: '/level',
  schedule: '/schedule',
  'schedule-move': '/schedule/move',
  'shot-history': '/shots',
  'shot-form': '/log/shot',
  'metric-form': '/log/metric?id=a',
  'log-water': '/log/metric?type=water',
  'side-effect-form': '/log/side-effect?id=a',
  supply: '/supply',
  'supply-form': '/supply/edit?id=a',
  'journey-card': '/journey-card',
  report: '/report',
  'report-question': '/log/question?id=a',
  safety: '/safety',
  insights: '/insights',
  'insights-history': '/insights/history',
  'insights-past-answer': '/insights/a',
  quiz: '/quiz',
};

for (const [name, path] of Object.entries(SCREEN_PATHS)) {
  test(`a pending read: ${name}`, async ({ page }) => {
    await openApp(page, path, { ...LAUNCH_OPTIONS, pendingSql: RECORD_QUERY_SQL });
    await captureLoadingScreen(page, `${name}-loading`);
  });

  test(`a failed read: ${name}`, async ({ page }) => {
    await openApp(page, path, { ...LAUNCH_OPTIONS, failingSql: RECORD_QUERY_SQL });
    await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
    await captureScreen(page, `${name}-load-error`);
  });
}
