import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { pressControl, setAppState } from '@dev/testing/userActions';

it('opens on Today for a user with a profile', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('sends a deep link to onboarding on a fresh install', async () => {
  const app = await renderApp({ profile: null, url: '/log/shot' });

  expect(app.getPathname()).toBe('/onboarding');
});

it('updates the date on foreground', async () => {
  const app = await renderApp();

  app.clock.setNow(new Date('2027-01-13T08:00'));
  await setAppState('active');

  expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
});

it('offers each kind of entry behind the add button', async () => {
  await renderApp();

  await pressControl('Add an entry');

  for (const name of ['Shot', 'Weight', 'Side effect', 'Photo', 'Fiber']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('updates the date at midnight', async () => {
  const app = await renderApp({ now: '2027-01-11T23:59' });

  app.clock.setNow(new Date('2027-01-12T00:00'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
});

it('leads back to Today from an unknown link', async () => {
  const app = await renderApp({ url: '/unknown' });

  await pressControl('Go to Today');

  expect(app.getPathname()).toBe('/');
});

it('leads back to onboarding from a page that a link opened on a fresh install', async () => {
  const app = await renderApp({ profile: null, url: '/privacy' });

  await pressControl('Back');

  expect(app.getPathname()).toBe('/onboarding');
});
