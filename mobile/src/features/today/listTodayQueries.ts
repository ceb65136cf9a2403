import { findModeledIngredient } from '@/core/medicationLevel';
import type { Profile } from '@/core/records/profile';
import { getCompactLevelView } from '@/features/level/compactLevelView';
import { getLevelQuery } from '@/features/level/loadLevel';
import { LATEST_WEIGHT_QUERY } from '@/features/metrics/loadLatestWeight';
import { getQuickAddTilesQuery } from '@/features/metrics/loadQuickAddTiles';
import { getWeekTotalsQuery } from '@/features/metrics/loadWeekTotals';
import type { AppContext } from '@/features/runtime/appContext';
import type { RecordQuery } from '@/features/runtime/recordQuery';
import { SCHEDULE_QUERY } from '@/features/schedule/loadSchedule';
import { getUrgentSideEffectQuery } from '@/features/sideEffects/loadUrgentSideEffect';
import { RECENT_SIDE_EFFECTS_QUERY } from '@/features/sideEffects/recentSideEffectsQuery';
import { getSupplyRecordsQuery } from '@/features/supply/loadSupplyOverview';

import { FIRST_SHOT_QUERY } from './firstShotQuery';

/** Returns the queries that the cards of Today run, for the launch to prefetch. */
export function listTodayQueries(
  { clock, locale, todayStore }: AppContext,
  profile: Profile,
): RecordQuery<unknown>[] {
  const today = todayStore.getState();
  const ingredient = profile.medication && findModeledIngredient(profile.medication);
  return [
    SCHEDULE_QUERY,
    FIRST_SHOT_QUERY,
    LATEST_WEIGHT_QUERY,
    RECENT_SIDE_EFFECTS_QUERY,
    getUrgentSideEffectQuery(clock),
    getQuickAddTilesQuery(today, profile),
    getSupplyRecordsQuery(today),
    getWeekTotalsQuery(today, locale.firstWeekday),
    ...(ingredient ? [getLevelQuery(ingredient, getCompactLevelView(ingredient).span, clock)] : []),
  ];
}
