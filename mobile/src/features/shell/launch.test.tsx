import { act, screen } from '@testing-library/react-native';

import type { AppContext } from '@/features/runtime/appContext';
import { buildDemoHistory } from '@dev/demoHistory';
import { buildShot } from '@dev/testing/records';
import { flushUpdates, mountApp, mountLaunchedApp, renderApp } from '@dev/testing/renderApp';
import { createSeededServices } from '@dev/testing/testContext';

import { startLaunch } from './launchStore';

const HISTORY = buildDemoHistory('2027-01-11', 6);

it('has loaded every query of Today when the app first renders', async () => {
  const listLoadingKeys = jest.fn<unknown[], [AppContext]>(({ queryClient }) =>
    queryClient
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching' })
      .map(({ queryKey }) => queryKey),
  );

  mountApp(await createSeededServices(HISTORY), '/', listLoadingKeys);
  await screen.findByText('Recent side effects');

  expect(listLoadingKeys).toHaveNthReturnedWith(1, []);
});

it('shows the other cards of Today when one query fails at launch', async () => {
  await renderApp({
    shots: [buildShot('2027-01-07')],
    configure: ({ connection }) => (connection.failingSqlPattern = /from "supplies"/),
  });

  expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
});

it('shows the other cards of Today when one query outlasts the prefetch timeout', async () => {
  const services = await createSeededServices({ shots: [buildShot('2027-01-07')] });
  services.connection.pendingSqlPattern = /from "supplies"/;

  mountApp(services);
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
});

it('updates the date when the app mounts on a later day than its launch', async () => {
  const services = await createSeededServices({});
  const launchStore = startLaunch(services);
  await new Promise((resolve) => launchStore.subscribe(resolve));

  services.clock.setNow(new Date('2027-01-13T08:00'));
  mountLaunchedApp(launchStore);
  await flushUpdates();

  expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
});
