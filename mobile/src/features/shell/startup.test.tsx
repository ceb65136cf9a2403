import { act, screen } from '@testing-library/react-native';

import { buildShot } from '@dev/testing/records';
import { flushUpdates, mountApp, renderApp } from '@dev/testing/renderApp';
import { createSeededServices } from '@dev/testing/testContext';
import { createTestServices } from '@dev/testing/testServices';
import { pressControl } from '@dev/testing/userActions';

const FAILURE_TITLE = 'Pennant couldn’t open your data';

it('offers a retry when the database fails to open, and keeps its records', async () => {
  const services = await createSeededServices({ shots: [buildShot('2027-01-07')] });
  services.connection.failingSqlPattern = /PRAGMA/;
  mountApp(services);
  await screen.findByText(FAILURE_TITLE);

  services.connection.failingSqlPattern = null;
  await pressControl('Try again');

  expect(await screen.findByText('Thu, Jan 14')).toBeOnTheScreen();
});

it('completes an interrupted migration on retry', async () => {
  const services = createTestServices();
  services.connection.failingSqlPattern = /user_version = /;
  mountApp(services);
  await screen.findByText(FAILURE_TITLE);

  services.connection.failingSqlPattern = null;
  await pressControl('Try again');

  expect(await screen.findByText('Welcome to Pennant')).toBeOnTheScreen();
});

it('asks for an update when a newer release wrote the database', async () => {
  const services = createTestServices();
  await services.connection.execute('PRAGMA user_version = 999');

  mountApp(services);
  await flushUpdates();

  expect(screen.getByText(/newer version of Pennant/)).toBeOnTheScreen();
});

it('starts, and says so, when the stored settings are not JSON', async () => {
  await renderApp({
    configure: ({ keyValueStore }) => keyValueStore.items.set('settings', '{"th'),
  });

  expect(screen.getByText(/Some settings couldn’t be read/)).toBeOnTheScreen();
});

it('keeps the valid settings when one value is corrupt', async () => {
  const storedText = JSON.stringify({ theme: 7, hasInsightConsent: true });

  const app = await renderApp({
    configure: ({ keyValueStore }) => keyValueStore.items.set('settings', storedText),
  });

  expect(app.settingsStore.getState()).toMatchObject({ theme: 'system', hasInsightConsent: true });
});

it('removes a photo file that an interrupted operation left behind', async () => {
  const app = await renderApp({
    configure: ({ photoStore }) => photoStore.files.set('staged.jpg', new Uint8Array(1)),
  });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(app.photoStore.files.size).toBe(0);
});
