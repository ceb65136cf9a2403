import { addDays, DAYS_PER_WEEK, type DateRange } from './dates';
import type { SideEffect } from './records/sideEffect';

export interface WeekSeverity {
  range: DateRange;
  entryCount: number;
  /** Null for a week without entries. */
  averageSeverity: number | null;
}

/** Summarizes the `weekCount` weeks that end with `lastWeek`, oldest first. */
export function summarizeWeeklySeverity(
  sideEffects: readonly SideEffect[],
  lastWeek: DateRange,
  weekCount: number,
): WeekSeverity[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const dayOffset = (index + 1 - weekCount) * DAYS_PER_WEEK;
    const range = { from: addDays(lastWeek.from, dayOffset), to: addDays(lastWeek.to, dayOffset) };
    const entries = sideEffects.filter(
      ({ localDate }) => localDate >= range.from && localDate <= range.to,
    );
    const severitySum = entries.reduce((sum, { severity }) => sum + severity, 0);
    return {
      range,
      entryCount: entries.length,
      averageSeverity: entries.length > 0 ? severitySum / entries.length : null,
    };
  });
}
