import { useQuery } from '@tanstack/react-query';

import { DEFAULT_PROFILE, type Profile } from '@/core/records/profile';

import { getProfileQueryOptions } from './profileQuery';
import { useAppContext } from './useAppContext';

function useStoredProfile(): Profile | null {
  return useQuery(getProfileQueryOptions(useAppContext().database)).data ?? null;
}

/** Returns the default profile until onboarding is complete. */
export function useProfile(): Profile {
  return useStoredProfile() ?? DEFAULT_PROFILE;
}

export function useHasProfile(): boolean {
  return useStoredProfile() !== null;
}
