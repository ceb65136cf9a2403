import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { SCHEDULE_QUERY } from './loadSchedule';

export function useSchedule() {
  return useRecordQuery(SCHEDULE_QUERY);
}
