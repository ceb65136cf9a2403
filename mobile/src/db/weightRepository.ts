import { and, asc, between, desc, eq, lte, type SQL } from 'drizzle-orm';

import { ALL_DATES, type DateRange } from '@/core/dates';
import type { WeightPoint } from '@/core/records/metric';

import type { Db } from './database';
import { findProfile } from './profileRepository';
import { metricTable } from './schema/metrics';

function selectWeights(db: Db, range: DateRange, condition?: SQL) {
  return db
    .select({ date: metricTable.date, weightKg: metricTable.value })
    .from(metricTable)
    .where(
      and(
        eq(metricTable.type, 'weight'),
        between(metricTable.date, range.from, range.to),
        condition,
      ),
    );
}

/** Returns the weights in `range`, oldest first. */
export function listWeights(db: Db, range: DateRange): Promise<WeightPoint[]> {
  return selectWeights(db, range).orderBy(asc(metricTable.date));
}

export async function findFirstWeight(db: Db, range = ALL_DATES): Promise<WeightPoint | null> {
  const [weight] = await selectWeights(db, range).orderBy(asc(metricTable.date)).limit(1);
  return weight ?? null;
}

/** Returns the weight with the latest date in `range`, which need not be the last one saved. */
export async function findLatestWeight(db: Db, range = ALL_DATES): Promise<WeightPoint | null> {
  const [weight] = await selectWeights(db, range).orderBy(desc(metricTable.date)).limit(1);
  return weight ?? null;
}

export async function findLowestWeight(db: Db, range: DateRange): Promise<WeightPoint | null> {
  const [weight] = await selectWeights(db, range).orderBy(asc(metricTable.value)).limit(1);
  return weight ?? null;
}

export async function findHighestWeight(db: Db, range: DateRange): Promise<WeightPoint | null> {
  const [weight] = await selectWeights(db, range)
    .orderBy(desc(metricTable.value), asc(metricTable.date))
    .limit(1);
  return weight ?? null;
}

export async function findFirstWeightAtMost(
  db: Db,
  range: DateRange,
  maxWeightKg: number,
): Promise<WeightPoint | null> {
  const [weight] = await selectWeights(db, range, lte(metricTable.value, maxWeightKg))
    .orderBy(asc(metricTable.date))
    .limit(1);
  return weight ?? null;
}

/** Returns the profile's start weight, or the first logged weight when the profile has none. */
export async function findStartWeightKg(db: Db): Promise<number | null> {
  const profile = await findProfile(db);
  return profile?.startWeightKg ?? (await findFirstWeight(db))?.weightKg ?? null;
}
