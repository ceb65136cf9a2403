import { addDays, ALL_DATES, type IsoDate } from '@/core/dates';
import type { WeightPoint } from '@/core/records/metric';
import type { Db } from '@/db/database';
import { findLatestWeight } from '@/db/weightRepository';

/** Returns the latest weight dated before `date`. */
export function findPrecedingWeight(db: Db, date: IsoDate): Promise<WeightPoint | null> {
  return findLatestWeight(db, { from: ALL_DATES.from, to: addDays(date, -1) });
}
