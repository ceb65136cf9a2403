import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './renderApp';

type Name = string | RegExp;

/** Taps the one control that has `role` and the accessible name `name`. */
export async function pressControl(
  name: Name,
  role: 'button' | 'radio' | 'checkbox' | 'tab' | 'link' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function setSwitch(label: Name, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', isOn);
  await flushUpdates();
}

export async function pickDate(date: string, fieldLabel = 'Date'): Promise<void> {
  await pressControl(new RegExp(`^${fieldLabel}, `));
  await enterText('date picker', date);
}

export async function pickTime(time: string, fieldLabel = 'Time'): Promise<void> {
  await pressControl(new RegExp(`^${fieldLabel}, `));
  await enterText('time picker', time);
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Moves the app to the background or the foreground, as the phone does. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
  await flushUpdates();
}
