import type { SideEffect } from '@/core/records/sideEffect';
import { listNewestSideEffects } from '@/db/sideEffectRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

const ROW_COUNT = 3;

export const RECENT_SIDE_EFFECTS_QUERY: RecordQuery<SideEffect[]> = {
  key: ['recentSideEffects'],
  recordKinds: ['sideEffects'],
  load: (db) => listNewestSideEffects(db, ROW_COUNT),
};
