import type { IsoDate } from '@/core/dates';
import { getUsualAmount, listQuickAmounts, USUAL_AMOUNT_SAMPLE_SIZE } from '@/core/quickAmounts';
import type { DailyMetricType } from '@/core/records/metric';
import type { UnitPreferences } from '@/core/units';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { listDailyTotals, listNewestValues } from '@/db/metricRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

const QUICK_ADD_TYPES = ['water', 'protein'] as const;

/** Amounts are in the stored unit of `type`. */
export interface QuickAddTileData {
  type: DailyMetricType;
  total: number;
  dailyTarget: number | null;
  usualAmount: number;
}

export async function loadQuickAddTiles(
  db: Db,
  today: IsoDate,
  units: UnitPreferences,
): Promise<QuickAddTileData[]> {
  const [dailyTotals, dailyTargets, newestValuesByIndex] = await Promise.all([
    listDailyTotals(db, { from: today, to: today }),
    findDailyTargets(db),
    Promise.all(
      QUICK_ADD_TYPES.map((type) => listNewestValues(db, type, USUAL_AMOUNT_SAMPLE_SIZE)),
    ),
  ]);
  return QUICK_ADD_TYPES.map((type, index) => ({
    type,
    total: dailyTotals.find((dailyTotal) => dailyTotal.type === type)?.total ?? 0,
    dailyTarget: dailyTargets[type] ?? null,
    usualAmount: getUsualAmount(newestValuesByIndex[index] ?? [], listQuickAmounts(type, units)[0]),
  }));
}

export function getQuickAddTilesQuery(
  today: IsoDate,
  units: UnitPreferences,
): RecordQuery<QuickAddTileData[]> {
  return {
    key: ['quickAddTiles', today, units.waterUnit],
    recordKinds: ['metrics', 'goal'],
    load: (db) => loadQuickAddTiles(db, today, units),
  };
}
