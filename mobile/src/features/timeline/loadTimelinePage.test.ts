import { addDays } from '@/core/dates';
import type { MetricEntry } from '@/core/records/metric';
import type { Shot } from '@/core/records/shot';
import type { TimelineEvent } from '@/core/timeline';
import { upsertGoal } from '@/db/goalRepository';
import { insertRows } from '@/db/insertRows';
import { upsertProfile } from '@/db/profileRepository';
import { metricTable } from '@/db/schema/metrics';
import { shotTable } from '@/db/schema/shots';
import { openTestDatabase } from '@dev/testing/nodeConnection';
import { buildMetric, buildProfile, buildShot } from '@dev/testing/records';

import { loadTimelinePage, TIMELINE_PAGE_SIZE } from './loadTimelinePage';

/** Returns the events of each page, for a start weight of 100 kg and a target of 88 kg. */
async function loadPages(shots: Shot[], weights: MetricEntry[] = []): Promise<TimelineEvent[][]> {
  const database = await openTestDatabase();
  return database.write(async (db) => {
    await upsertProfile(db, buildProfile({ startWeightKg: 100 }));
    await upsertGoal(db, { targetWeightKg: 88, dailyTargets: {}, createdAt: 0 });
    await insertRows(db, shotTable, shots);
    await insertRows(db, metricTable, weights);
    let page = await loadTimelinePage(db);
    const pages = [page.events];
    while (page.nextLastDate !== null) {
      page = await loadTimelinePage(db, page.nextLastDate);
      pages.push(page.events);
    }
    return pages;
  });
}

async function loadMilestones(weightsByDate: Record<string, number>) {
  const weights = Object.entries(weightsByDate).map(([date, kg]) =>
    buildMetric('weight', kg, date),
  );
  const events = (await loadPages([buildShot('2026-01-01')], weights)).flat();
  return events.flatMap((event) =>
    event.type === 'milestone' ? [[event.milestone.percentLost, event.date]] : [],
  );
}

test('marks the first shot and each change of dose or medication, newest first', async () => {
  const pages = await loadPages([
    buildShot('2026-01-01'),
    buildShot('2026-01-08'),
    buildShot('2026-01-15', { doseMg: 5 }),
    buildShot('2026-01-22', { medicationId: 'wegovy', doseMg: 1 }),
  ]);
  expect(pages.flat().map(({ type }) => type)).toEqual([
    'medication_change',
    'dose_change',
    'shot',
    'first_shot',
  ]);
});

test('pages hold each shot once, and only the oldest is the first shot', async () => {
  const dates = Array.from({ length: 70 }, (_, index) => addDays('2026-01-01', index));
  const pages = await loadPages(dates.map((date) => buildShot(date)));
  expect(pages.map((events) => events.length)).toEqual([
    TIMELINE_PAGE_SIZE,
    TIMELINE_PAGE_SIZE,
    10,
  ]);
  expect(pages.flat().map(({ date }) => date)).toEqual([...dates].reverse());
  expect(pages.flat().filter(({ type }) => type === 'first_shot')).toHaveLength(1);
});

test('each 5% and the target are milestones on the date they are first met', async () => {
  const milestones = await loadMilestones({
    '2026-02-01': 95,
    '2026-03-01': 96,
    '2026-04-01': 94,
    '2026-05-01': 90,
    '2026-06-01': 88,
  });
  expect(milestones).toEqual([
    [null, '2026-06-01'],
    [10, '2026-05-01'],
    [5, '2026-02-01'],
  ]);
});

test('a low weight from years before the first shot is not a milestone', async () => {
  expect(await loadMilestones({ '2019-05-01': 80, '2025-12-30': 99 })).toEqual([]);
});
