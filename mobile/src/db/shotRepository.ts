import { and, asc, between, count, desc, eq, lte, ne } from 'drizzle-orm';

import type { DateRange } from '@/core/dates';
import type { InjectionSite, Shot } from '@/core/records/shot';

import type { Db } from './database';
import { shotTable } from './schema/shots';

export async function upsertShot(db: Db, shot: Shot): Promise<void> {
  await db.insert(shotTable).values(shot).onConflictDoUpdate({ target: shotTable.id, set: shot });
}

export async function deleteShotById(db: Db, id: string): Promise<void> {
  await db.delete(shotTable).where(eq(shotTable.id, id));
}

export async function findShotById(db: Db, id: string): Promise<Shot | null> {
  const [shot] = await db.select().from(shotTable).where(eq(shotTable.id, id));
  return shot ?? null;
}

export async function findFirstShot(db: Db): Promise<Shot | null> {
  const [shot] = await db.select().from(shotTable).orderBy(asc(shotTable.takenAt)).limit(1);
  return shot ?? null;
}

export async function findNewestShot(db: Db): Promise<Shot | null> {
  const [shot] = await listNewestShots(db, { limit: 1 });
  return shot ?? null;
}

/** Returns the newest shot of `shot`'s medication id that is not after it, excluding itself. */
export async function findPrecedingShot(db: Db, shot: Shot): Promise<Shot | null> {
  const [precedingShot] = await db
    .select()
    .from(shotTable)
    .where(
      and(
        eq(shotTable.medicationId, shot.medicationId),
        lte(shotTable.takenAt, shot.takenAt),
        ne(shotTable.id, shot.id),
      ),
    )
    .orderBy(desc(shotTable.takenAt))
    .limit(1);
  return precedingShot ?? null;
}

export async function findNewestShotAtSite(db: Db, site: InjectionSite): Promise<Shot | null> {
  const [shot] = await db
    .select()
    .from(shotTable)
    .where(eq(shotTable.site, site))
    .orderBy(desc(shotTable.takenAt))
    .limit(1);
  return shot ?? null;
}

/** Returns one page of shots, newest first. */
export function listNewestShots(
  db: Db,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<Shot[]> {
  return db.select().from(shotTable).orderBy(desc(shotTable.takenAt)).limit(limit).offset(offset);
}

/** Returns the shots whose local date is in `range`, oldest first. */
export function listShots(db: Db, range: DateRange): Promise<Shot[]> {
  return db
    .select()
    .from(shotTable)
    .where(between(shotTable.localDate, range.from, range.to))
    .orderBy(asc(shotTable.localDate), asc(shotTable.takenAt));
}

/** Returns the shots taken from `fromEpochMs` through `toEpochMs`, oldest first. */
export function listShotsByInstant(
  db: Db,
  fromEpochMs: number,
  toEpochMs: number,
): Promise<Shot[]> {
  return db
    .select()
    .from(shotTable)
    .where(between(shotTable.takenAt, fromEpochMs, toEpochMs))
    .orderBy(asc(shotTable.takenAt));
}

export async function countShots(db: Db): Promise<number> {
  const [row] = await db.select({ shotCount: count() }).from(shotTable);
  return row?.shotCount ?? 0;
}
