import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/db/database';

import { toQueryOptions, type RecordQuery } from './recordQuery';
import { useAppContext } from './useAppContext';

interface RecordQueryOptions<Data> extends RecordQuery<Data> {
  /** Shows the previous key's data while the next loads, for paging without a flash. */
  keepsPreviousData?: boolean;
}

/** Reads from the database while the screen is focused, so hidden screens add nothing to a save. */
export function useRecordQuery<Data>(options: RecordQueryOptions<Data>) {
  const { database } = useAppContext();
  return useQuery({
    ...toQueryOptions(database, options),
    enabled: useIsFocused(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface PagedQueryOptions<Item> extends Omit<RecordQuery<Item[]>, 'load'> {
  loadPage: (db: Db, page: { limit: number; offset: number }) => Promise<Item[]>;
}

const PAGE_SIZE = 60;

/** Reads a long list a page at a time. Pass `loadNextPage` to the list's `onEndReached`. */
export function usePagedRecordQuery<Item>(options: PagedQueryOptions<Item>) {
  const { database } = useAppContext();
  const { data, isError, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: options.key,
    queryFn: ({ pageParam }) =>
      database.read((db) => options.loadPage(db, { limit: PAGE_SIZE, offset: pageParam })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
    meta: { recordKinds: options.recordKinds },
    enabled: useIsFocused(),
  });

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { data: data?.pages.flat(), isError, refetch, loadNextPage };
}
