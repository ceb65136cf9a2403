import { reloadAppAsync } from 'expo';
import { getCalendars, type Calendar } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function setTimeZone(timeZone: string): void {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

function emitAppState(status: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

beforeEach(() => {
  jest.clearAllMocks();
  setTimeZone('America/New_York');
  reloadOnTimeZoneChange();
});

it('reloads on returning to the foreground in another zone', () => {
  setTimeZone('Europe/Berlin');

  emitAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload in the same zone', () => {
  emitAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload on entering the background', () => {
  setTimeZone('Europe/Berlin');

  emitAppState('background');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
