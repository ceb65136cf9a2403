import type { IsoDate } from '@/core/dates';
import { getUsualAmount, listQuickAmounts, USUAL_AMOUNT_SAMPLE_SIZE } from '@/core/quickAmounts';
import type { DailyMetricType } from '@/core/records/metric';
import type { UnitPreferences } from '@/core/units';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { listDailyTotals, listNewestValues } from '@/db/metricRepository';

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
  const dailyTotals = await listDailyTotals(db, { from: today, to: today });
  const dailyTargets = await findDailyTargets(db);
  const tiles: QuickAddTileData[] = [];
  for (const type of QUICK_ADD_TYPES) {
    const recentValues = await listNewestValues(db, type, USUAL_AMOUNT_SAMPLE_SIZE);
    tiles.push({
      type,
      total: dailyTotals.find((dailyTotal) => dailyTotal.type === type)?.total ?? 0,
      dailyTarget: dailyTargets[type] ?? null,
      usualAmount: getUsualAmount(recentValues, listQuickAmounts(type, units)[0]),
    });
  }
  return tiles;
}
