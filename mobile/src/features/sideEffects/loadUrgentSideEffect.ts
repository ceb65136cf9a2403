import type { SideEffect } from '@/core/records/sideEffect';
import { findUrgentSideEffect, URGENT_WINDOW_MS } from '@/core/urgency';
import type { Db } from '@/db/database';
import { listSideEffectsSince } from '@/db/sideEffectRepository';

export async function loadUrgentSideEffect(db: Db, now: Date): Promise<SideEffect | null> {
  const sideEffects = await listSideEffectsSince(db, now.getTime() - URGENT_WINDOW_MS);
  return findUrgentSideEffect(sideEffects, now);
}
