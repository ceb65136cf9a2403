import { asc, between, desc, lt, lte, min } from 'drizzle-orm';

import type { DateRange, IsoDate } from '@/core/dates';
import type { Photo } from '@/core/records/photo';
import type { Shot } from '@/core/records/shot';

import type { Db } from './database';
import { metricTable } from './schema/metrics';
import { photoTable } from './schema/photos';
import { shotTable } from './schema/shots';
import { sideEffectTable } from './schema/sideEffects';

function sortDates(rows: readonly { date: IsoDate | null }[]): IsoDate[] {
  return rows.flatMap(({ date }) => (date === null ? [] : [date])).sort();
}

/** Returns the earliest date that has a shot, a metric or a side effect. */
export async function findFirstEntryDate(db: Db): Promise<IsoDate | null> {
  const rows = await db
    .select({ date: min(shotTable.localDate) })
    .from(shotTable)
    .unionAll(db.select({ date: min(metricTable.date) }).from(metricTable))
    .unionAll(db.select({ date: min(sideEffectTable.localDate) }).from(sideEffectTable));
  return sortDates(rows)[0] ?? null;
}

/**
 * Returns the latest date from which `recordCount` shots, or as many photos, exist through
 * `lastDate`. Returns null when both have fewer.
 */
export async function findPageStartDate(
  db: Db,
  lastDate: IsoDate,
  recordCount: number,
): Promise<IsoDate | null> {
  const rows: { date: IsoDate }[] = [];
  for (const dateColumn of [shotTable.localDate, photoTable.takenOn]) {
    const tableRows = await db
      .select({ date: dateColumn })
      .from(dateColumn.table)
      .where(lte(dateColumn, lastDate))
      .orderBy(desc(dateColumn))
      .limit(1)
      .offset(recordCount - 1);
    rows.push(...tableRows);
  }
  return sortDates(rows).pop() ?? null;
}

export async function findLastShotBefore(db: Db, date: IsoDate): Promise<Shot | null> {
  const [shot] = await db
    .select()
    .from(shotTable)
    .where(lt(shotTable.localDate, date))
    .orderBy(desc(shotTable.localDate), desc(shotTable.takenAt))
    .limit(1);
  return shot ?? null;
}

/** Returns the photos taken in `range`, oldest first. */
export function listPhotosInRange(db: Db, range: DateRange): Promise<Photo[]> {
  return db
    .select()
    .from(photoTable)
    .where(between(photoTable.takenOn, range.from, range.to))
    .orderBy(asc(photoTable.takenOn), asc(photoTable.createdAt));
}
