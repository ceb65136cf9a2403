import { expect, test } from '@playwright/test';

import { FIXED_NOW, openApp } from '../support/app';

test('the weight chart reads the day under a tap and follows a sideways drag', async ({ page }) => {
  const options = { history: 'sixMonths', now: FIXED_NOW, plan: 'yearly' } as const;
  await openApp(page, '/progress?section=results', options);
  const chart = page.getByRole('img', { name: /^Weight chart/ });

  await chart.click({ position: { x: 2, y: 100 } });
  await expect(chart).toContainText(/2026 · 2\.5 mg/);

  await page.mouse.down();
  await page.mouse.move(370, 300, { steps: 20 });
  await page.mouse.up();
  await expect(chart).toContainText('Jan 11, 2027 · 7.5 mg');
});

test('a vertical swipe that starts on the chart scrolls the screen', async ({ page }) => {
  const options = { history: 'sixMonths', now: FIXED_NOW, plan: 'yearly' } as const;
  await openApp(page, '/progress?section=results', options);
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  await expect(chart).toBeInViewport({ ratio: 1 });

  const session = await page.context().newCDPSession(page);
  for (let y = 380; y >= 140; y -= 20) {
    const type = y === 380 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 180, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(chart).not.toBeInViewport({ ratio: 1 });
  await expect(chart).not.toContainText('·');
});

test('the journey loads earlier pages down to the first shot', async ({ page }) => {
  const options = { history: 'fiveYears', now: FIXED_NOW, plan: 'yearly' } as const;
  await openApp(page, '/progress?section=journey', options);
  const firstShot = page.getByText('First shot');
  await page.getByRole('group', { name: 'Journey timeline' }).hover();
  await expect(firstShot).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(firstShot).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
