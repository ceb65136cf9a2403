import { useQuery } from '@tanstack/react-query';

import { useAppContext } from '@/features/runtime/useAppContext';

import { refreshStaleLabels } from './refreshStaleLabels';

/** Refreshes stale labels once for all the library screens that are open together. */
export function useLabelRefresh() {
  const context = useAppContext();
  const { isFetching, refetch } = useQuery({
    queryKey: ['labelRefresh'],
    queryFn: () => refreshStaleLabels(context),
  });
  return { isRefreshing: isFetching, retryRefresh: () => void refetch() };
}
