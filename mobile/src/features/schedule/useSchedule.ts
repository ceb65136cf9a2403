import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { loadSchedule } from './loadSchedule';

export function useSchedule() {
  return useRecordQuery({
    key: ['schedule'],
    recordKinds: ['profile', 'shots', 'skippedDoses'],
    load: loadSchedule,
  });
}
