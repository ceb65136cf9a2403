import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import type { AppContext } from '@/features/runtime/appContext';
import { useAppContext } from '@/features/runtime/useAppContext';
import { AppProviders } from '@/features/shell/AppProviders';
import { startLaunch, type LaunchStore } from '@/features/shell/launchStore';

import { createSeededServices, type TestContext, type TestOptions } from './testContext';
import { TestDateTimePicker } from './TestDateTimePicker';
import type { TestServices } from './testServices';

const ROUTE_DIRECTORY = './mobile/src/app';

type ContextListener = (context: AppContext) => void;

function ContextReporter({ onContext }: { onContext: ContextListener }) {
  const context = useAppContext();
  useEffect(() => {
    onContext(context);
  }, [context, onContext]);
  return null;
}

/** Lets the pending reads and writes finish and their results render. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 4; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
}

/** Renders the app of an existing launch, as a recreated Android activity does. */
export function mountLaunchedApp(
  launchStore: LaunchStore,
  url = '/',
  onContext: ContextListener = () => undefined,
) {
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders launchStore={launchStore}>
        {children}
        <ContextReporter onContext={onContext} />
      </AppProviders>
    );
  }
  return renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper: Wrapper });
}

/** Starts the app without waiting for it, for tests of the launch. */
export function mountApp(services: TestServices, url?: string, onContext?: ContextListener) {
  const launchStore = startLaunch({ ...services, DateTimePicker: TestDateTimePicker });
  return mountLaunchedApp(launchStore, url, onContext);
}

async function launchApp(services: TestServices, url?: string) {
  const onContext = jest.fn<void, [AppContext]>();
  const view = mountApp(services, url, onContext);
  const context = await waitFor(() => {
    const reportedContext = onContext.mock.lastCall?.[0];
    if (!reportedContext) throw new Error('The app has not started');
    return reportedContext;
  });
  await flushUpdates();
  const testContext: TestContext = { ...context, ...services };
  return { ...testContext, services, getPathname: () => view.getPathname() };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Renders the whole app at `url`, on real SQLite and under Jest's fake timers. */
export async function renderApp(options: TestOptions & { url?: string } = {}): Promise<TestApp> {
  return launchApp(await createSeededServices(options), options.url);
}

/** Unmounts `app` and starts it again on the same stored data. */
export function restartApp(app: TestApp, url?: string): Promise<TestApp> {
  screen.unmount();
  return launchApp(app.services, url);
}
