import { router } from 'expo-router';

import { GATED_FEATURES, getPaywallHref, type GatedFeature } from './gatedFeatures';
import { useEntitlement } from './useEntitlement';

/** Returns a function that opens a gated feature, through the paywall for a free user. */
export function useOpenFeature(): (feature: GatedFeature) => void {
  const { status } = useEntitlement();
  return (feature) => {
    const { href } = GATED_FEATURES[feature];
    router.navigate(status === 'inactive' ? getPaywallHref(href) : href);
  };
}
