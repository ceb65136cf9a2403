import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { AuthenticationResult } from '@/services/authenticator';
import { flushUpdates, renderApp, restartApp, type TestApp } from '@dev/testing/renderApp';
import { enterText, pressControl, setAppState, setSwitch } from '@dev/testing/userActions';

/** Starts the app with the lock on, and with `result` as the answer to the first prompt. */
function launchWithLock(result: AuthenticationResult, url = '/'): Promise<TestApp> {
  return renderApp({
    url,
    configure({ authenticator, keyValueStore }) {
      authenticator.result = result;
      keyValueStore.items.set('settings', JSON.stringify({ isAppLockEnabled: true }));
    },
  });
}

async function cycleAppState(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

function listHeadings(): unknown[] {
  return screen.getAllByRole('heading').map(({ children }) => children[0]);
}

describe('the setting', () => {
  it('is off by default', async () => {
    const app = await renderApp();

    await cycleAppState();

    expect(listHeadings()).toContain('Today');
    expect(app.authenticator.promptMessages).toEqual([]);
  });

  it('locks the next launch once turned on', async () => {
    const app = await renderApp({ url: '/settings' });
    await setSwitch('App lock', true);

    app.authenticator.result = 'cancelled';
    await restartApp(app);

    expect(listHeadings()).toEqual(['Pennant is locked']);
  });

  it.each(['cancelled', 'failed', 'not_enrolled'] as const)(
    'stays off after %s',
    async (result) => {
      const app = await renderApp({ url: '/settings' });
      app.authenticator.result = result;

      await setSwitch('App lock', true);

      expect(app.settingsStore.getState().isAppLockEnabled).toBe(false);
    },
  );

  it('hides the app switcher preview only while on', async () => {
    const app = await launchWithLock('authenticated', '/settings');
    expect(app.screenPrivacy.isPreviewHidden).toBe(true);

    await setSwitch('App lock', false);

    expect(app.screenPrivacy.isPreviewHidden).toBe(false);
  });
});

it('locks on leaving and prompts once on return', async () => {
  const app = await launchWithLock('authenticated');
  app.authenticator.result = 'cancelled';

  await cycleAppState();

  expect(listHeadings()).toEqual(['Pennant is locked']);
  expect(app.authenticator.promptMessages).toHaveLength(2);
});

it('covers the content while inactive, without prompting afterwards', async () => {
  const app = await launchWithLock('authenticated');

  await setAppState('inactive');
  expect(screen.getByTestId('app-cover')).toBeOnTheScreen();
  await setAppState('active');

  expect(screen.queryByTestId('app-cover')).toBeNull();
  expect(app.authenticator.promptMessages).toHaveLength(1);
});

it('covers a deep link at launch and opens it after unlocking', async () => {
  const app = await launchWithLock('cancelled', '/settings/data');
  expect(listHeadings()).toEqual(['Pennant is locked']);

  app.authenticator.result = 'authenticated';
  await pressControl('Unlock');

  expect(listHeadings()).toContain('Backup and data');
});

it('covers a deep link that arrives while locked', async () => {
  await launchWithLock('cancelled');

  act(() => router.push('/settings/data'));
  await flushUpdates();

  expect(listHeadings()).toEqual(['Pennant is locked']);
});

it('closes the modal of an open sheet while locked', async () => {
  await launchWithLock('authenticated');
  await pressControl('Add an entry');
  expect(screen.getByText('Side effect')).toBeOnTheScreen();

  await setAppState('background');

  expect(screen.queryByText('Side effect', { includeHiddenElements: true })).toBeNull();
});

it('keeps typed text across a lock', async () => {
  await launchWithLock('authenticated', '/settings/delete');
  await enterText('Type DELETE to confirm', 'DEL');

  await cycleAppState();

  expect(screen.getByDisplayValue('DEL')).toBeOnTheScreen();
});

it('does not prompt again when the passcode screen itself backgrounds the app', async () => {
  const app = await launchWithLock('cancelled');
  let answerPrompt = (_result: AuthenticationResult): void => undefined;
  app.authenticator.result = new Promise((resolve) => (answerPrompt = resolve));
  await pressControl('Unlock');

  await setAppState('background');
  await act(async () => answerPrompt('authenticated'));
  await setAppState('active');

  expect(listHeadings()).toContain('Today');
  expect(app.authenticator.promptMessages).toHaveLength(2);
});

it('stays locked and says so when the authenticator throws', async () => {
  const app = await launchWithLock('cancelled');
  app.authenticator.error = new Error('No activity');

  await pressControl('Unlock');

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
});

it('opens and turns itself off when the phone has no passcode any more', async () => {
  const app = await launchWithLock('not_enrolled');

  expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
  expect(app.settingsStore.getState().isAppLockEnabled).toBe(false);
});
