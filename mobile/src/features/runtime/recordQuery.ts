import { queryOptions } from '@tanstack/react-query';

import type { Database, Db } from '@/db/database';

import type { RecordKind } from './refreshRecords';

export interface RecordQuery<Data> {
  /** A unique name, then every value that the loader closes over. */
  key: readonly unknown[];
  /** A write to any of these reloads the query. Empty for a form's initial values. */
  recordKinds: readonly RecordKind[];
  load: (db: Db) => Promise<Data>;
}

export function toQueryOptions<Data>(database: Database, query: RecordQuery<Data>) {
  return queryOptions({
    queryKey: query.key,
    queryFn: () => database.read(query.load),
    meta: { recordKinds: query.recordKinds },
  });
}
