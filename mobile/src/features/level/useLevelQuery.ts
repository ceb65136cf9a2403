import type { Ingredient } from '@/core/catalog/catalog';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { useWithSchedule } from '@/features/schedule/useWithSchedule';

import { buildLevel, loadLevelShots, type LevelSpan } from './loadLevel';

export function useLevelQuery(ingredient: Ingredient, span: LevelSpan) {
  const { clock } = useAppContext();
  const query = useRecordQuery({
    key: ['level', ingredient, span],
    recordKinds: ['shots'],
    load: (db) => loadLevelShots(db, ingredient, span, clock.now()),
    keepsPreviousData: true,
  });
  return useWithSchedule(query, buildLevel);
}
