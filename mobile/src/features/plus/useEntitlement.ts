import { useStore } from 'zustand';

import { useAppContext } from '@/features/runtime/useAppContext';

/** While `status` is `unknown`, show a loading state and not a lock. */
export function useEntitlement() {
  const status = useStore(useAppContext().entitlementStore, (state) => state.status);
  return { status, isActive: status === 'active' };
}
