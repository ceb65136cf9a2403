import { screen } from '@testing-library/react-native';

import { ALL_DATES } from '@/core/dates';
import { listShots } from '@/db/shotRepository';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/subscriber';
import { pressControl, setAppState } from '@dev/testing/userActions';

const GATED_ROUTES = [
  ['/insights', 'Insights'],
  ['/insights/history', 'Past answers'],
  ['/insights/some-id', 'Past answer'],
  ['/quiz', 'Match quiz'],
  ['/quiz/questions', 'What do you want help with?'],
  ['/library', 'Research library'],
  ['/library/wegovy', 'Wegovy'],
  ['/library/compare', 'Compare'],
];

it('opens the paywall for the library, while Log shot still works', async () => {
  const app = await renderApp({ url: '/learn' });

  await pressControl(/Research library/);
  expect(app.getPathname()).toBe('/paywall');

  await pressControl('Close');
  await pressControl('Add an entry');
  await pressControl('Shot');
  await pressControl('Save shot');
  expect(await app.database.read((db) => listShots(db, ALL_DATES))).toHaveLength(1);
});

it.each(GATED_ROUTES)('gates the deep link %s, then continues to it', async (url, heading) => {
  const app = await renderApp({ url });
  expect(app.getPathname()).toBe('/paywall');
  expect(screen.queryByRole('heading', { name: heading })).toBeNull();

  await pressControl('Start free trial');

  expect(app.getPathname()).toBe(url);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('closes a deep link’s paywall to Today', async () => {
  const app = await renderApp({ url: '/library' });

  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
});

it('opens a deep link for a subscriber who has no cache yet', async () => {
  const app = await renderSubscriberApp('/library');

  expect(app.getPathname()).toBe('/library');
});

it.each([
  ['2028-01-14T10:00:00.000', '/library'],
  ['2028-01-14T10:00:00.001', '/paywall'],
])('without the store at %s, 3 days after expiry, opens %s', async (now, expectedPathname) => {
  const app = await renderSubscriberApp('/', { now: '2027-01-11T10:00' });
  app.billing.controls.setState({ isStoreReachable: false });
  app.clock.setNow(new Date(now));

  const restartedApp = await restartApp(app, '/library');

  expect(restartedApp.getPathname()).toBe(expectedPathname);
});

it('locks an open screen when Plus ends, without opening the paywall', async () => {
  const app = await renderSubscriberApp('/library');

  app.billing.expireEntitlement();
  await setAppState('active');

  expect(app.getPathname()).toBe('/library');
  expect(screen.getByText('Plus isn’t active')).toBeOnTheScreen();
  expect(screen.queryByText('Wegovy')).toBeNull();
});

it('returns to the locked screen after subscribing again', async () => {
  const app = await renderSubscriberApp('/library');
  app.billing.expireEntitlement();
  await setAppState('active');

  await pressControl('See plans');
  await pressControl('Subscribe');

  expect(app.getPathname()).toBe('/library');
  expect(screen.getByText('Wegovy')).toBeOnTheScreen();
});

it('makes no network request in a free user’s whole flow', async () => {
  const app = await renderApp();

  await pressControl('Add an entry');
  await pressControl('Shot');
  await pressControl('Save shot');
  await pressControl('Calendar', 'tab');
  await pressControl('Progress', 'tab');
  await pressControl('Learn', 'tab');
  for (const feature of [/Insights/, /Research library/, /Match quiz/]) {
    await pressControl(feature);
    await pressControl('Close');
  }
  await pressControl(/Your medication’s warnings/);
  await pressControl('Back');
  await pressControl('Today', 'tab');
  await pressControl('Settings');
  await setAppState('background');
  await setAppState('active');
  await restartApp(app, '/library/wegovy');

  expect(app.server.requests).toEqual([]);
  expect(app.tokenStore.token).toBeNull();
});
