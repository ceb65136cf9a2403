import type { Ingredient } from '@/core/catalog/catalog';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { loadLevel, type LevelSpan } from './loadLevel';

export function useLevelQuery(ingredient: Ingredient, span: LevelSpan) {
  const { clock } = useAppContext();
  return useRecordQuery({
    key: ['level', ingredient, span],
    recordKinds: ['profile', 'shots', 'skippedDoses'],
    load: (db) => loadLevel(db, ingredient, span, clock.now()),
    keepsPreviousData: true,
  });
}
