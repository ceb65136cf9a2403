import type { DecimalSeparator } from './decimal';

/** The phone's regional conventions. */
export interface Locale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesUsUnits: boolean;
}
