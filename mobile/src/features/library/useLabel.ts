import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { loadLabel } from './loadLabel';

/** Reads the text on the phone and sends no request. */
export function useLabel(medicationId: string) {
  return useRecordQuery({
    key: ['label', medicationId],
    recordKinds: ['labels'],
    load: (db) => loadLabel(db, medicationId),
  });
}
