import { expect, test, type Page } from '@playwright/test';

import { addDays } from '@/core/dates';
import { MAX_NAME_LENGTH } from '@/core/records/fields';
import { STANDARD_SIDE_EFFECT_KINDS } from '@/core/records/sideEffect';
import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '@/core/records/visitQuestion';
import { buildMetric, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';

/** The size of a Letter page in WebKit, which is smaller than in Chromium. */
const WEBKIT_PAGE_SIZE = { width: 765, height: 990 };

/** A different dose each week, under the widest name, with every kind of side effect. */
function buildLargestHistory() {
  const customName = 'W'.repeat(MAX_NAME_LENGTH);
  const medication = { medicationId: 'other', customName, form: 'injection' } as const;
  const dates = Array.from({ length: 44 }, (_, week) => addDays('2026-03-02', week * 7));
  return {
    profile: buildProfile({ medication, weightUnit: 'st', startWeightKg: 130 }),
    shots: dates.map((date, week) => buildShot(date, { ...medication, doseMg: 1.125 + week })),
    metrics: dates.map((date, week) => buildMetric('weight', 130 - week, date)),
    sideEffects: dates.flatMap((date) =>
      STANDARD_SIDE_EFFECT_KINDS.map((kind) => buildSideEffect(date, { kind, severity: 5 })),
    ),
  };
}

async function openWholeReport(page: Page): Promise<Page> {
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('heading', { name: /^Oct 12, 2026/ })).toBeHidden();
  const popupPromise = page.waitForEvent('popup');
  await clickButton(page, 'Preview and print');
  const reportPage = await popupPromise;
  await expect(reportPage.getByRole('heading', { name: 'Medication report' })).toBeVisible();
  return reportPage;
}

async function countPdfPages(reportPage: Page): Promise<number> {
  const pdf = await reportPage.pdf({
    format: 'Letter',
    path: test.info().outputPath('report.pdf'),
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

for (const history of ['sixMonths', 'fiveYears'] as const) {
  test(`prints the ${history} history on two pages`, async ({ page }) => {
    await openApp(page, '/report', { history, now: FIXED_NOW });
    expect(await countPdfPages(await openWholeReport(page))).toBe(2);
  });
}

test('fits two pages with every section at its limit', async ({ page }) => {
  await openApp(page, '/report', { history: buildLargestHistory(), now: FIXED_NOW });
  for (let index = 0; index < MAX_QUESTION_COUNT; index += 1) {
    await clickButton(page, 'Add question');
    await page.getByRole('textbox').fill('W'.repeat(MAX_QUESTION_LENGTH));
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^W+$/ })).toHaveCount(index + 1);
  }
  const reportPage = await openWholeReport(page);
  await reportPage.setViewportSize(WEBKIT_PAGE_SIZE);

  const pageHeights = await reportPage
    .locator('.page')
    .evaluateAll((elements) => elements.map((element) => element.clientHeight));
  expect(Math.max(...pageHeights)).toBeLessThanOrEqual(WEBKIT_PAGE_SIZE.height);
  expect(await countPdfPages(reportPage)).toBe(2);
});
