import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

/** The whole app. `children` are drawn above it and can read the app context. */
export function Root({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
