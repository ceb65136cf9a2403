import { Redirect, router, Stack, usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/design/EmptyState';
import { LoadingCard } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { useStackOptions } from '@/features/shell/useStackOptions';
import { plusText } from '@/i18n/plus';

import { getPaywallHref } from './gatedFeatures';
import { useEntitlement } from './useEntitlement';

function PaywallRedirect() {
  return <Redirect href={getPaywallHref(usePathname())} />;
}

/** A screen that is open when Plus ends gets a notice, since the paywall never opens unasked. */
function PlusGate({ children }: { children: ReactNode }) {
  const { status, isActive } = useEntitlement();
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  if (isActive) return children;
  if (status === 'inactive' && !wasActive) return <PaywallRedirect />;
  return (
    <Screen title={plusText.name}>
      {status === 'unknown' ? (
        <LoadingCard />
      ) : (
        <EmptyState
          icon={Lock}
          {...plusText.lapsed}
          action={{ label: plusText.seePlans, onPress: () => router.navigate('/paywall') }}
        />
      )}
    </Screen>
  );
}

/** Gates every route of its group, so a deep link is gated too. */
export function PlusLayout() {
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => <PlusGate>{children}</PlusGate>}
    />
  );
}
