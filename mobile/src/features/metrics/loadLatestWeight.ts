import type { WeightPoint } from '@/core/records/metric';
import type { Db } from '@/db/database';
import { findLatestWeight, findStartWeightKg } from '@/db/weightRepository';

export interface LatestWeight {
  weight: WeightPoint | null;
  startWeightKg: number | null;
}

export async function loadLatestWeight(db: Db): Promise<LatestWeight> {
  return { weight: await findLatestWeight(db), startWeightKg: await findStartWeightKg(db) };
}
