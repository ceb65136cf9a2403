import type { MedicationChoice } from '@/core/records/medication';
import type { Profile } from '@/core/records/profile';
import type { Formatter } from '@/i18n/formatter';

import type { Report } from '../loadReport';

export interface Dose {
  medication: MedicationChoice;
  doseMg: number;
}

/** What each section of the document renders from. */
export interface DocumentContext {
  report: Report;
  profile: Profile;
  formatter: Formatter;
  getDoseColor(dose: Dose): string;
}
