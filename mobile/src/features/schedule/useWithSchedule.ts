import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schedule } from '@/core/schedule';

import { useSchedule } from './useSchedule';

/**
 * Derives a result from `query` and the cached schedule, so that the cards of one screen load the
 * schedule once between them. `buildResult` must have a stable identity.
 */
export function useWithSchedule<Data, Result>(
  query: UseQueryResult<Data>,
  buildResult: (data: Data, schedule: Schedule | null) => Result,
) {
  const scheduleQuery = useSchedule();
  const { data } = query;
  const { data: schedule } = scheduleQuery;
  const result = useMemo(
    () => (data === undefined || schedule === undefined ? undefined : buildResult(data, schedule)),
    [data, schedule, buildResult],
  );
  return {
    data: result,
    isError: query.isError || scheduleQuery.isError,
    refetch: () => Promise.all([query.refetch(), scheduleQuery.refetch()]),
  };
}
