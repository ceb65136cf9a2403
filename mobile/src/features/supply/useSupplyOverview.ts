import { useToday } from '../runtime/useAppContext';
import { useRecordQuery } from '../runtime/useRecordQuery';
import { loadSupplyOverview } from './loadSupplyOverview';

export function useSupplyOverview() {
  const today = useToday();
  return useRecordQuery({
    key: ['supplyOverview', today],
    recordKinds: ['profile', 'shots', 'skippedDoses', 'supplies'],
    load: (db) => loadSupplyOverview(db, today),
  });
}
