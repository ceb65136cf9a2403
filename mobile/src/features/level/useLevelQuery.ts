import type { Ingredient } from '@/core/catalog/catalog';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { useWithSchedule } from '@/features/schedule/useWithSchedule';

import { buildLevel, getLevelQuery, type LevelSpan } from './loadLevel';

export function useLevelQuery(ingredient: Ingredient, span: LevelSpan) {
  const { clock } = useAppContext();
  const query = useRecordQuery({
    ...getLevelQuery(ingredient, span, clock),
    keepsPreviousData: true,
  });
  return useWithSchedule(query, buildLevel);
}
