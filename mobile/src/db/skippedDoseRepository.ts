import { asc, between, eq } from 'drizzle-orm';

import type { DateRange } from '@/core/dates';
import type { SkippedDose } from '@/core/records/skippedDose';

import type { Db } from './database';
import { skippedDoseTable } from './schema/skippedDoses';

export async function insertSkippedDose(db: Db, skippedDose: SkippedDose): Promise<void> {
  await db.insert(skippedDoseTable).values(skippedDose);
}

export async function deleteSkippedDoseById(db: Db, id: string): Promise<void> {
  await db.delete(skippedDoseTable).where(eq(skippedDoseTable.id, id));
}

/** Returns the skipped doses dated in `range`, oldest first. */
export function listSkippedDoses(db: Db, range: DateRange): Promise<SkippedDose[]> {
  return db
    .select()
    .from(skippedDoseTable)
    .where(between(skippedDoseTable.date, range.from, range.to))
    .orderBy(asc(skippedDoseTable.date));
}
