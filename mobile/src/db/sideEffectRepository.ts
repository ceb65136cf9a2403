import { asc, between, count, desc, eq, gte, sql } from 'drizzle-orm';

import type { DateRange } from '@/core/dates';
import type { SideEffect } from '@/core/records/sideEffect';

import type { Db } from './database';
import { sideEffectTable } from './schema/sideEffects';

export interface SideEffectSummary {
  kind: string;
  entryCount: number;
  averageSeverity: number;
}

export async function upsertSideEffect(db: Db, sideEffect: SideEffect): Promise<void> {
  await db
    .insert(sideEffectTable)
    .values(sideEffect)
    .onConflictDoUpdate({ target: sideEffectTable.id, set: sideEffect });
}

export async function deleteSideEffectById(db: Db, id: string): Promise<void> {
  await db.delete(sideEffectTable).where(eq(sideEffectTable.id, id));
}

export async function findSideEffectById(db: Db, id: string): Promise<SideEffect | null> {
  const [sideEffect] = await db.select().from(sideEffectTable).where(eq(sideEffectTable.id, id));
  return sideEffect ?? null;
}

export function listNewestSideEffects(db: Db, limit: number): Promise<SideEffect[]> {
  return db.select().from(sideEffectTable).orderBy(desc(sideEffectTable.occurredAt)).limit(limit);
}

/** Returns the side effects that occurred at or after `fromEpochMs`, newest first. */
export function listSideEffectsSince(db: Db, fromEpochMs: number): Promise<SideEffect[]> {
  return db
    .select()
    .from(sideEffectTable)
    .where(gte(sideEffectTable.occurredAt, fromEpochMs))
    .orderBy(desc(sideEffectTable.occurredAt));
}

/**
 * Returns each kind ever logged, in index order. The recursion seeks the kind index once for each
 * kind, whereas SELECT DISTINCT can scan every row.
 */
export async function listSideEffectKinds(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    WITH RECURSIVE kinds(name) AS (
      SELECT min(kind) FROM ${sideEffectTable}
      UNION ALL
      SELECT (SELECT min(kind) FROM ${sideEffectTable} WHERE kind > name)
      FROM kinds WHERE name IS NOT NULL
    )
    SELECT name FROM kinds WHERE name IS NOT NULL`);
  return rows.map(([kind]) => kind);
}

/** Returns the side effects whose local date is in `range`, oldest first. */
export function listSideEffects(db: Db, range: DateRange): Promise<SideEffect[]> {
  return db
    .select()
    .from(sideEffectTable)
    .where(between(sideEffectTable.localDate, range.from, range.to))
    .orderBy(asc(sideEffectTable.localDate), asc(sideEffectTable.occurredAt));
}

/** Returns one row for each kind logged in `range`, most frequent first. */
export function summarizeSideEffects(db: Db, range: DateRange): Promise<SideEffectSummary[]> {
  return db
    .select({
      kind: sideEffectTable.kind,
      entryCount: count(),
      averageSeverity: sql<number>`avg(${sideEffectTable.severity})`,
    })
    .from(sideEffectTable)
    .where(between(sideEffectTable.localDate, range.from, range.to))
    .groupBy(sideEffectTable.kind)
    .orderBy(desc(count()), asc(sideEffectTable.kind));
}
