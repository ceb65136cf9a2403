import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/core/locale';

export function readDeviceLocale(): Locale {
  const [{ languageTag, decimalSeparator, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    // expo-localization numbers weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24HourClock: uses24hourClock ?? false,
    usesUsUnits: regionCode === 'US',
  };
}
