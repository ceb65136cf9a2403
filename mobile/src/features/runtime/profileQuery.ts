import { queryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { findProfile } from '@/db/profileRepository';

/** Loaded before the first screen and always kept, so that screens read it synchronously. */
export function getProfileQueryOptions(database: Database) {
  return queryOptions({
    queryKey: ['profile'],
    queryFn: () => database.read(findProfile),
    meta: { recordKinds: ['profile'] },
    gcTime: Infinity,
  });
}
