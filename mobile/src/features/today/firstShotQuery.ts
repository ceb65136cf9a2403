import type { Shot } from '@/core/records/shot';
import { findFirstShot } from '@/db/shotRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

export const FIRST_SHOT_QUERY: RecordQuery<Shot | null> = {
  key: ['firstShot'],
  recordKinds: ['shots'],
  load: findFirstShot,
};
