import { useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { useWithSchedule } from '@/features/schedule/useWithSchedule';

import { buildSupplyOverview, getSupplyRecordsQuery } from './loadSupplyOverview';

export function useSupplyOverview() {
  const today = useToday();
  const query = useRecordQuery(getSupplyRecordsQuery(today));
  return useWithSchedule(query, buildSupplyOverview);
}
