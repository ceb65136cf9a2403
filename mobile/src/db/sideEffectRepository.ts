import { asc, between, count, desc, sql } from 'drizzle-orm';

import type { DateRange } from '@/core/dates';
import type { SideEffect } from '@/core/records/sideEffect';

import type { Db } from './database';
import { sideEffectTable } from './schema/sideEffects';

export interface SideEffectSummary {
  kind: string;
  entryCount: number;
  averageSeverity: number;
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
