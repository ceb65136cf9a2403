import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  cachedEntitlementSchema,
  isHonoredOffline,
  NO_ENTITLEMENT,
  type CachedEntitlement,
  type Entitlement,
} from '@/core/entitlement';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { KeyValueStore } from '@/services/keyValueStore';

export const ENTITLEMENT_CACHE_KEY = 'entitlement';

export interface EntitlementState {
  /** `unknown` lasts until the cache grants access, or the store first answers or fails. */
  status: 'unknown' | 'active' | 'inactive';
  entitlement: Entitlement;
  /** Whether the last attempt to reach the store failed, so that `status` rests on the cache. */
  isStoreUnreachable: boolean;
  /** Asks the store, and falls back on the cache. Never rejects. */
  refresh: () => Promise<void>;
  /** Applies and caches an answer from the store. Never rejects. */
  applyStoreAnswer: (entitlement: Entitlement) => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

interface EntitlementDependencies {
  billing: Billing;
  clock: Clock;
  keyValueStore: KeyValueStore;
}

/** A missing, unreadable or corrupt cache grants nothing. */
async function readCache(keyValueStore: KeyValueStore): Promise<Entitlement> {
  try {
    const text = await keyValueStore.getItem(ENTITLEMENT_CACHE_KEY);
    return cachedEntitlementSchema.safeParse(JSON.parse(text ?? 'null')).data ?? NO_ENTITLEMENT;
  } catch {
    return NO_ENTITLEMENT;
  }
}

export function createEntitlementStore({
  billing,
  clock,
  keyValueStore,
}: EntitlementDependencies): EntitlementStore {
  // Each refresh and answer takes a new revision, so a slow refresh cannot undo a later purchase.
  let latestRevision = 0;

  return createStore<EntitlementState>((set, get) => ({
    status: 'unknown',
    entitlement: NO_ENTITLEMENT,
    isStoreUnreachable: false,

    async refresh() {
      const revision = ++latestRevision;
      if (get().status === 'unknown') {
        const entitlement = await readCache(keyValueStore);
        if (revision !== latestRevision) return;
        const isHonored = isHonoredOffline(entitlement, clock.now());
        set({ entitlement, status: isHonored ? 'active' : 'unknown' });
      }

      const answer = await billing.getEntitlement().catch(() => null);
      if (revision !== latestRevision) return;
      if (answer) return get().applyStoreAnswer(answer);
      const isHonored = isHonoredOffline(get().entitlement, clock.now());
      set({ status: isHonored ? 'active' : 'inactive', isStoreUnreachable: true });
    },

    async applyStoreAnswer({ active, plan, expires_at }) {
      latestRevision += 1;
      // An ended plan keeps its last known expiry, which distinguishes it from never having had one.
      const lastExpiry = active ? null : get().entitlement.expires_at;
      const entitlement = { active, plan, expires_at: expires_at ?? lastExpiry };
      set({ entitlement, status: active ? 'active' : 'inactive', isStoreUnreachable: false });
      const cache: CachedEntitlement = { ...entitlement, checked_at: clock.now().toISOString() };
      // Access does not depend on this write, and the next refresh repeats it.
      await keyValueStore
        .setItem(ENTITLEMENT_CACHE_KEY, JSON.stringify(cache))
        .catch(() => undefined);
    },
  }));
}
