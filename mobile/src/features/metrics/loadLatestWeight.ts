import type { WeightPoint } from '@/core/records/metric';
import type { Db } from '@/db/database';
import { findLatestWeight, findStartWeightKg } from '@/db/weightRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

export interface LatestWeight {
  weight: WeightPoint | null;
  startWeightKg: number | null;
}

export async function loadLatestWeight(db: Db): Promise<LatestWeight> {
  const [weight, startWeightKg] = await Promise.all([findLatestWeight(db), findStartWeightKg(db)]);
  return { weight, startWeightKg };
}

export const LATEST_WEIGHT_QUERY: RecordQuery<LatestWeight> = {
  key: ['latestWeight'],
  recordKinds: ['weights', 'profile'],
  load: loadLatestWeight,
};
