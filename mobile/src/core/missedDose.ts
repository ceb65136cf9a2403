import { findCatalogMedication } from './catalog/catalog';
import { countDaysBetween, DAYS_PER_WEEK, type IsoDate } from './dates';
import { matchesFrequency } from './recurrence';
import type { Schedule } from './schedule';

/**
 * The delay, in days, at which each weekly label's late-dose window closes. On that date the
 * answer depends on the hour at which the dose was due, and a schedule holds only dates.
 */
const LATE_LIMIT_DAYS = { ozempic: 5, wegovy: 5, mounjaro: 4, zepbound: 4, trulicity: 4 };

/** Saxenda's restart rule applies past this many days since the last dose. */
const SAXENDA_MAX_GAP_DAYS = 3;

export type WeeklyLabelId = keyof typeof LATE_LIMIT_DAYS;

export type MissedDoseGuidance =
  | { kind: 'within_limit' | 'at_limit' | 'past_limit'; labelId: WeeklyLabelId }
  | {
      kind:
        | 'wegovy_long_gap'
        | 'saxenda_skip'
        | 'saxenda_at_gap_limit'
        | 'saxenda_long_gap'
        | 'tablet_skip'
        | 'multiple_missed'
        | 'off_label_schedule'
        | 'no_label';
    };

function isWeeklyLabelId(medicationId: string): medicationId is WeeklyLabelId {
  return medicationId in LATE_LIMIT_DAYS;
}

function getLongGapGuidance(medicationId: string, gapDays: number): MissedDoseGuidance | null {
  if (medicationId === 'wegovy' && gapDays > 2 * DAYS_PER_WEEK) return { kind: 'wegovy_long_gap' };
  if (medicationId !== 'saxenda' || gapDays < SAXENDA_MAX_GAP_DAYS) return null;
  return { kind: gapDays > SAXENDA_MAX_GAP_DAYS ? 'saxenda_long_gap' : 'saxenda_at_gap_limit' };
}

/** Whether `guidance` is a label's rule to call the provider before the next dose. */
export function isRestartGuidance(guidance: MissedDoseGuidance | null): boolean {
  return guidance?.kind === 'wegovy_long_gap' || guidance?.kind === 'saxenda_long_gap';
}

function getWeeklyGuidance(
  labelId: WeeklyLabelId,
  { lastDoseDate, nextDate }: Schedule,
  today: IsoDate,
): MissedDoseGuidance {
  const delayDays = countDaysBetween(lastDoseDate, today) - DAYS_PER_WEEK;
  if (delayDays > DAYS_PER_WEEK) return { kind: 'multiple_missed' };
  // The label's window assumes that the missed dose was due one week after the last.
  if (countDaysBetween(lastDoseDate, nextDate) !== DAYS_PER_WEEK) {
    return { kind: 'off_label_schedule' };
  }
  if (delayDays === LATE_LIMIT_DAYS[labelId]) return { kind: 'at_limit', labelId };
  return { kind: delayDays < LATE_LIMIT_DAYS[labelId] ? 'within_limit' : 'past_limit', labelId };
}

/**
 * Returns null unless a dose is overdue or a label's restart rule applies. A restart rule outlasts
 * a skip, because it concerns the next dose.
 */
export function getMissedDoseGuidance(
  schedule: Schedule,
  today: IsoDate,
): MissedDoseGuidance | null {
  const { medicationId } = schedule.medication;
  const medication = findCatalogMedication(medicationId);
  const isOverdue = schedule.nextDate < today;

  if (!medication?.hasLabel) return isOverdue ? { kind: 'no_label' } : null;
  if (!matchesFrequency(schedule.recurrence, medication.frequencyDays)) {
    return isOverdue ? { kind: 'off_label_schedule' } : null;
  }

  const longGap = getLongGapGuidance(medicationId, countDaysBetween(schedule.lastDoseDate, today));
  if (longGap || !isOverdue) return longGap;
  if (isWeeklyLabelId(medicationId)) return getWeeklyGuidance(medicationId, schedule, today);
  return { kind: medication.form === 'oral' ? 'tablet_skip' : 'saxenda_skip' };
}
