import type { IsoDate } from '@/core/dates';
import type { DailyMetricType, MetricEntry, WeightPoint } from '@/core/records/metric';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { findMetricEntryById, listMetricEntries } from '@/db/metricRepository';

import { findPrecedingWeight } from './findPrecedingWeight';

/** Loads the target of `type`, and its entries on `date` other than `entryId`. */
export async function loadMetricDay(
  db: Db,
  type: DailyMetricType,
  date: IsoDate,
  entryId: string,
): Promise<{ otherEntries: MetricEntry[]; dailyTarget: number | null }> {
  return {
    otherEntries: await listMetricEntries(db, date, { type, excludedId: entryId }),
    dailyTarget: (await findDailyTargets(db))[type] ?? null,
  };
}

/** Loads the weights that `entryId` would follow and replace on `date`. Neither is that entry. */
export async function loadWeightDay(
  db: Db,
  date: IsoDate,
  entryId: string,
): Promise<{ precedingWeight: WeightPoint | null; replacedWeightKg: number | null }> {
  const [replacedEntry] = await listMetricEntries(db, date, {
    type: 'weight',
    excludedId: entryId,
  });
  const storedEntry = await findMetricEntryById(db, entryId);
  let precedingWeight = await findPrecedingWeight(db, date);
  if (storedEntry && precedingWeight?.date === storedEntry.date) {
    precedingWeight = await findPrecedingWeight(db, storedEntry.date);
  }
  return { precedingWeight, replacedWeightKg: replacedEntry?.value ?? null };
}
