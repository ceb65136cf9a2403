import { useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { loadSupplyOverview } from './loadSupplyOverview';

export function useSupplyOverview() {
  const today = useToday();
  return useRecordQuery({
    key: ['supplyOverview', today],
    recordKinds: ['profile', 'shots', 'skippedDoses', 'supplies'],
    load: (db) => loadSupplyOverview(db, today),
  });
}
