import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { ALL_DATES } from '@/core/dates';
import { useAppContext } from '@/features/runtime/useAppContext';

import { loadTimelinePage } from './loadTimelinePage';

/** Pages by date, because the events come from several tables and share no offset. */
export function useTimelineQuery() {
  const { database } = useAppContext();
  const { data, isError, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['timeline'],
    queryFn: ({ pageParam }) => database.read((db) => loadTimelinePage(db, pageParam)),
    initialPageParam: ALL_DATES.to,
    getNextPageParam: ({ nextLastDate }) => nextLastDate,
    meta: { recordKinds: ['shots', 'weights', 'photos', 'goal', 'profile'] },
    enabled: useIsFocused(),
  });

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { data: data?.pages.flatMap(({ events }) => events), isError, refetch, loadNextPage };
}
