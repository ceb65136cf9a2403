import { findNewestQuizResult } from '@/db/quizResultRepository';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';

export function useQuizResult() {
  return useRecordQuery({
    key: ['quizResult'],
    recordKinds: ['quizResults'],
    load: findNewestQuizResult,
  });
}
