import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function readTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the UTC offset for the life of the runtime and React Native never resets it, so
 * `Date` would keep the previous zone after travel: https://github.com/facebook/hermes/issues/1751
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = readTimeZone();
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && readTimeZone() !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}
