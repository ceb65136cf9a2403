import { asc, between } from 'drizzle-orm';

import { ALL_DATES } from '@/core/dates';
import { groupDosePeriods, type DosePeriod } from '@/core/dosePeriods';

import type { Db } from './database';
import { shotTable } from './schema/shots';

/** Returns the periods that the shots in `range` form, oldest first. */
export async function listDosePeriods(db: Db, range = ALL_DATES): Promise<DosePeriod[]> {
  const { medicationId, customName, form, doseMg, localDate, takenAt } = shotTable;
  const doses = await db
    .select({ medicationId, customName, form, doseMg, localDate })
    .from(shotTable)
    .where(between(localDate, range.from, range.to))
    .orderBy(asc(localDate), asc(takenAt));
  return groupDosePeriods(doses);
}
