import type { SideEffect } from '@/core/records/sideEffect';
import { findUrgentSideEffect, URGENT_WINDOW_MS } from '@/core/urgency';
import type { Db } from '@/db/database';
import { listSideEffectsSince } from '@/db/sideEffectRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';
import type { Clock } from '@/services/clock';

export async function loadUrgentSideEffect(db: Db, now: Date): Promise<SideEffect | null> {
  const sideEffects = await listSideEffectsSince(db, now.getTime() - URGENT_WINDOW_MS);
  return findUrgentSideEffect(sideEffects, now);
}

export function getUrgentSideEffectQuery(clock: Clock): RecordQuery<SideEffect | null> {
  return {
    key: ['urgentSideEffect'],
    recordKinds: ['sideEffects'],
    load: (db) => loadUrgentSideEffect(db, clock.now()),
  };
}
