import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/db/database';

import type { RecordKind } from './refreshRecords';
import { useAppContext } from './useAppContext';

interface QueryOptions {
  /** A unique name, then every value that the loader closes over. */
  key: readonly unknown[];
  /** A write to any of these reloads the query. Empty for a form's initial values. */
  recordKinds: readonly RecordKind[];
}

interface RecordQueryOptions<Data> extends QueryOptions {
  load: (db: Db) => Promise<Data>;
  /** Shows the previous key's data while the next loads, for paging without a flash. */
  keepsPreviousData?: boolean;
}

/** Reads from the database while the screen is focused, so hidden screens add nothing to a save. */
export function useRecordQuery<Data>(options: RecordQueryOptions<Data>) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: options.key,
    queryFn: () => database.read(options.load),
    meta: { recordKinds: options.recordKinds },
    enabled: useIsFocused(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface PagedQueryOptions<Item> extends QueryOptions {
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
