import type { Formatter } from '@/i18n/formatter';

/** Shows about two significant digits, since an estimate supports no more. */
export function formatLevel({ formatNumber }: Formatter, levelMg: number): string {
  return `${formatNumber(levelMg, levelMg < 1 ? 2 : 1)} mg`;
}
