import type { Locale } from '@/core/locale';

import { createDateFormatter } from './dateFormatter';
import { createNumberFormatter } from './numberFormatter';

export function createFormatter(locale: Locale) {
  return { ...createNumberFormatter(locale), ...createDateFormatter(locale) };
}

export type Formatter = ReturnType<typeof createFormatter>;
