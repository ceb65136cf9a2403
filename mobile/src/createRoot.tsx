import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import { startLaunch } from '@/features/shell/launchStore';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

/**
 * Starts to open the stored data, and returns the component of the whole app. `overlay` is drawn
 * above the app and can read its context.
 */
export function createRoot(services: Services, overlay?: ReactNode) {
  const launchStore = startLaunch(services);

  // As the router's wrapper, this lets the router build its routes while the database opens.
  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders launchStore={launchStore}>
        {children}
        {overlay}
      </AppProviders>
    );
  }

  return function Root() {
    return <ExpoRoot context={routeContext} wrapper={Providers} />;
  };
}
