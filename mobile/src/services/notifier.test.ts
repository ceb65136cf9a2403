import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function buildPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

  expect(await createNotifier().permissionStatus()).toBe(expected);
});

it('creates the Android channel before the permission prompt', async () => {
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return buildPermission(hasChannel ? 'granted' : 'denied', false);
  });

  expect(await createNotifier().requestPermission()).toBe('granted');
});

it('reports and clears the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'due:2027-01-14' } },
  } as Notifications.NotificationResponse);
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['due:2027-01-14']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
