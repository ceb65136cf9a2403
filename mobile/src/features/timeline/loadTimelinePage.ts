import { addDays, ALL_DATES, type IsoDate } from '@/core/dates';
import {
  buildTimelineEvents,
  listMetThresholds,
  type Milestone,
  type TimelineEvent,
} from '@/core/timeline';
import type { Db } from '@/db/database';
import { findGoal } from '@/db/goalRepository';
import { findLastShotBefore, findPageStartDate, listPhotosInRange } from '@/db/historyRepository';
import { findFirstShot, listShots } from '@/db/shotRepository';
import {
  findFirstWeightAtMost,
  findHighestWeight,
  findLowestWeight,
  findStartWeightKg,
} from '@/db/weightRepository';

export const TIMELINE_PAGE_SIZE = 30;

export interface TimelinePage {
  /** Newest first. */
  events: TimelineEvent[];
  /** The `lastDate` of the next, earlier page; null on the last page. */
  nextLastDate: IsoDate | null;
}

/**
 * Milestones count from the highest weight up to the first shot, so that a low weight from years
 * earlier, such as one imported from a scale, is not a milestone.
 */
async function loadMilestones(db: Db): Promise<Milestone[]> {
  const firstShot = await findFirstShot(db);
  const peakRange = { ...ALL_DATES, to: firstShot?.localDate ?? ALL_DATES.to };
  const peakWeight = await findHighestWeight(db, peakRange);
  const range = { ...ALL_DATES, from: peakWeight?.date ?? ALL_DATES.from };
  const startKg = await findStartWeightKg(db);
  const lowestWeight = await findLowestWeight(db, range);
  if (startKg === null || !lowestWeight) return [];

  const targetKg = (await findGoal(db))?.targetWeightKg ?? null;
  const thresholds = listMetThresholds(startKg, lowestWeight.weightKg, targetKg);
  const milestones: Milestone[] = [];
  for (const { percentLost, maxWeightKg } of thresholds) {
    const weight = await findFirstWeightAtMost(db, range, maxWeightKg);
    if (weight) milestones.push({ ...weight, percentLost, changeKg: weight.weightKg - startKg });
  }
  return milestones;
}

/** Loads the whole dates through `lastDate` that hold about `TIMELINE_PAGE_SIZE` records. */
export async function loadTimelinePage(db: Db, lastDate = ALL_DATES.to): Promise<TimelinePage> {
  const startDate = await findPageStartDate(db, lastDate, TIMELINE_PAGE_SIZE);
  const range = { from: startDate ?? ALL_DATES.from, to: lastDate };
  const milestones = await loadMilestones(db);
  const events = buildTimelineEvents({
    shots: await listShots(db, range),
    precedingShot: await findLastShotBefore(db, range.from),
    milestones: milestones.filter(({ date }) => date >= range.from && date <= range.to),
    photos: await listPhotosInRange(db, range),
  });
  return { events, nextLastDate: startDate === null ? null : addDays(startDate, -1) };
}
