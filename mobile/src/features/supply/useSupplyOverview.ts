import { useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { useWithSchedule } from '@/features/schedule/useWithSchedule';

import { buildSupplyOverview, loadSupplyRecords } from './loadSupplyOverview';

export function useSupplyOverview() {
  const today = useToday();
  const query = useRecordQuery({
    key: ['supplyOverview', today],
    recordKinds: ['profile', 'shots', 'supplies'],
    load: (db) => loadSupplyRecords(db, today),
  });
  return useWithSchedule(query, buildSupplyOverview);
}
