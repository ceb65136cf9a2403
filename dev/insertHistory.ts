import type { Goal } from '@/core/records/goal';
import type { MetricEntry } from '@/core/records/metric';
import type { Photo } from '@/core/records/photo';
import type { Profile } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import type { SideEffect } from '@/core/records/sideEffect';
import type { SkippedDose } from '@/core/records/skippedDose';
import type { Supply } from '@/core/records/supply';
import type { Db } from '@/db/database';
import { upsertGoal } from '@/db/goalRepository';
import { insertRows } from '@/db/insertRows';
import { upsertProfile } from '@/db/profileRepository';
import { metricTable } from '@/db/schema/metrics';
import { photoTable } from '@/db/schema/photos';
import { shotTable } from '@/db/schema/shots';
import { sideEffectTable } from '@/db/schema/sideEffects';
import { skippedDoseTable } from '@/db/schema/skippedDoses';
import { supplyTable } from '@/db/schema/supplies';

export interface History {
  profile?: Profile | null;
  goal?: Goal;
  shots?: Shot[];
  metrics?: MetricEntry[];
  sideEffects?: SideEffect[];
  photos?: Photo[];
  skippedDoses?: SkippedDose[];
  supplies?: Supply[];
}

export async function insertHistory(db: Db, history: History): Promise<void> {
  if (history.profile) await upsertProfile(db, history.profile);
  if (history.goal) await upsertGoal(db, history.goal);
  await insertRows(db, shotTable, history.shots ?? []);
  await insertRows(db, metricTable, history.metrics ?? []);
  await insertRows(db, sideEffectTable, history.sideEffects ?? []);
  await insertRows(db, photoTable, history.photos ?? []);
  await insertRows(db, skippedDoseTable, history.skippedDoses ?? []);
  await insertRows(db, supplyTable, history.supplies ?? []);
}
