import { findCatalogMedication } from './catalog/catalog';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from './dates';
import { listDoseDates, removeSkippedGaps } from './doseDates';
import { predictNextShot } from './prediction';
import type { MedicationChoice } from './records/medication';
import { getFrequencyDays, type Profile } from './records/profile';
import type { Shot } from './records/shot';
import type { SkippedDose } from './records/skippedDose';
import {
  advancePosition,
  createPosition,
  type Recurrence,
  type SeriesPosition,
} from './recurrence';
import { createWeekdayRule } from './weekdaySchedule';

const MAX_MOVE_DAYS = 60;

export interface Schedule extends SeriesPosition {
  medication: MedicationChoice;
  doseMg: number;
  recurrence: Recurrence;
  isDaily: boolean;
  /** The current medication's newest shot. */
  lastShot: Shot;
  /** The date for which `lastShot` counts; the previous date for a daily dose after midnight. */
  lastDoseDate: IsoDate;
  /** The newest dose skipped after `lastDoseDate`. */
  skippedDose: SkippedDose | null;
  isMoved: boolean;
}

export interface ScheduleInput {
  profile: Profile;
  /** The current medication's recent shots since the last switch, oldest first. */
  shots: readonly Shot[];
  /** The current medication's skipped doses, oldest first. */
  skippedDoses: readonly SkippedDose[];
}

function getLatestDate(...dates: IsoDate[]): IsoDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

/** Returns the label's minimum gap, or 1 without one, at most the profile's interval. */
function getMinimumGapDays(medication: MedicationChoice, intervalDays: number): number {
  const labelDays = findCatalogMedication(medication.medicationId)?.minimumGapDays;
  return Math.min(labelDays ?? 1, intervalDays);
}

function getRecurrence(
  { profile, skippedDoses }: ScheduleInput,
  medication: MedicationChoice,
  doseDates: readonly IsoDate[],
): Recurrence {
  const { scheduleMode, scheduleWeekdays, intervalDays, historyStartDate } = profile;
  if (scheduleMode === 'fixed_interval') return { basis: 'fixed_interval', intervalDays };
  if (scheduleMode === 'weekdays' && scheduleWeekdays.length > 0) {
    const labelDays = findCatalogMedication(medication.medicationId)?.minimumGapDays ?? null;
    return { basis: 'weekdays', ...createWeekdayRule(scheduleWeekdays, labelDays) };
  }
  const prediction = predictNextShot({
    shotDates: removeSkippedGaps(
      doseDates.filter((date) => historyStartDate === null || date >= historyStartDate),
      skippedDoses.map(({ date }) => date),
    ),
    baseIntervalDays: intervalDays,
    minimumGapDays: getMinimumGapDays(medication, intervalDays),
  });
  return {
    basis: prediction?.basis ?? 'default',
    intervalDays: prediction?.intervalDays ?? intervalDays,
  };
}

/** Applies the move and the skips that follow the dose at `position.previousDate`. */
function applyUserChanges(
  recurrence: Recurrence,
  position: SeriesPosition,
  { movedDose }: Profile,
  skippedDoses: readonly SkippedDose[],
): SeriesPosition {
  const doseDate = position.previousDate;
  const movedDate = movedDose?.afterDate === doseDate ? movedDose.date : null;
  const skippedThrough = getLatestDate(doseDate, ...skippedDoses.map(({ date }) => date));
  const isMoveSkipped = movedDate !== null && movedDate <= skippedThrough;

  let result = isMoveSkipped ? { ...position, nextDate: movedDate } : position;
  while (result.nextDate <= skippedThrough) result = advancePosition(recurrence, result);
  return {
    previousDate: getLatestDate(result.previousDate, skippedThrough),
    nextDate: movedDate === null || isMoveSkipped ? result.nextDate : movedDate,
    unmovedDate: result.unmovedDate,
  };
}

/** Replays `doseDates`, because whether a dose is early depends on the date that was due before it. */
function findPosition(
  { profile, skippedDoses }: ScheduleInput,
  recurrence: Recurrence,
  [firstDate, ...laterDates]: readonly [IsoDate, ...IsoDate[]],
): SeriesPosition {
  let position = createPosition(recurrence, firstDate);
  for (const doseDate of laterDates) {
    const earlierSkips = skippedDoses.filter(({ date }) => date < doseDate);
    const duePosition = applyUserChanges(recurrence, position, profile, earlierSkips);
    position = advancePosition(recurrence, duePosition, doseDate);
  }
  return applyUserChanges(recurrence, position, profile, skippedDoses);
}

/** Returns null until the profile has a medication with a shot. */
export function computeSchedule(input: ScheduleInput): Schedule | null {
  const { profile, shots, skippedDoses } = input;
  const { medication } = profile;
  const lastShot = shots.at(-1);
  if (!medication || !lastShot) return null;

  const isDaily = getFrequencyDays(medication, profile) === 1;
  const doseDates = listDoseDates(shots, isDaily);
  const [firstDate = lastShot.localDate, ...laterDates] = doseDates;
  const lastDoseDate = laterDates.at(-1) ?? firstDate;
  const recurrence = getRecurrence(input, medication, doseDates);
  const position = findPosition(input, recurrence, [firstDate, ...laterDates]);

  return {
    ...position,
    medication,
    doseMg: profile.doseMg ?? lastShot.doseMg,
    recurrence,
    isDaily,
    lastShot,
    lastDoseDate,
    skippedDose: skippedDoses.filter(({ date }) => date > lastDoseDate).at(-1) ?? null,
    isMoved: position.nextDate !== position.unmovedDate,
  };
}

/** Yields `schedule.nextDate` and each predicted date after it, without end. */
export function* iterateDueDates(schedule: Schedule): Generator<IsoDate, never> {
  let position: SeriesPosition = schedule;
  for (;;) {
    yield position.nextDate;
    position = advancePosition(schedule.recurrence, position);
  }
}

/** Returns the predicted dates in `range`, ascending. Overdue dates lie in the past. */
export function listDueDates(schedule: Schedule, range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (const date of iterateDueDates(schedule)) {
    if (date > range.to) break;
    if (date >= range.from) dates.push(date);
  }
  return dates;
}

/** Returns the date that a skip records: the last overdue date, or else the next one. */
export function getSkipDate(schedule: Schedule, today: IsoDate): IsoDate {
  const overdueDates = listDueDates(schedule, { from: schedule.nextDate, to: addDays(today, -1) });
  return overdueDates.at(-1) ?? schedule.nextDate;
}

/** Returns the dates to which the next dose can move: none inside the label's minimum gap. */
export function getMoveRange(schedule: Schedule, today: IsoDate): DateRange {
  const { medication, lastDoseDate, skippedDose, nextDate } = schedule;
  const afterMinimumGap = addDays(lastDoseDate, getMinimumGapDays(medication, Infinity));
  const afterSkip = skippedDose ? addDays(skippedDose.date, 1) : today;
  const from = getLatestDate(today, afterMinimumGap, afterSkip);
  return { from, to: addDays(getLatestDate(from, nextDate), MAX_MOVE_DAYS) };
}

export type DoseStatus = 'upcoming' | 'due_today' | 'taken_today' | 'overdue';

export function getDoseStatus({ nextDate, lastDoseDate }: Schedule, today: IsoDate): DoseStatus {
  if (lastDoseDate >= today) return 'taken_today';
  const daysUntilDue = countDaysBetween(today, nextDate);
  if (daysUntilDue === 0) return 'due_today';
  return daysUntilDue > 0 ? 'upcoming' : 'overdue';
}
