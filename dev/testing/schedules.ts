import { randomUUID } from 'node:crypto';

import { addDays, toLocalDate, toLocalTime, type IsoDate } from '@/core/dates';
import { getPresetIntervalDays } from '@/core/records/medication';
import type { Profile } from '@/core/records/profile';
import type { SkippedDose } from '@/core/records/skippedDose';
import type { Supply } from '@/core/records/supply';
import { computeSchedule, type Schedule } from '@/core/schedule';

import type { FakeNotifier } from '../fakeNotifier';
import { buildMedication, buildProfile, buildShot } from './records';

/** Returns `firstDate` and the dates that follow it at `gaps`, in days. */
export function buildDateSeries(firstDate: IsoDate, gaps: readonly number[]): IsoDate[] {
  const dates = [firstDate];
  for (const gap of gaps) dates.push(addDays(dates.at(-1) ?? firstDate, gap));
  return dates;
}

export function buildSkippedDose(date: IsoDate, medicationId = 'zepbound'): SkippedDose {
  return { id: randomUUID(), ...buildMedication(medicationId), date };
}

/** A box of four single Zepbound doses that counts every shot, with a 7-day refill lead. */
export function buildSupply(overrides: Partial<Supply> = {}): Supply {
  return {
    id: randomUUID(),
    ...buildMedication(overrides.medicationId ?? 'zepbound'),
    container: 'single_dose',
    doseCount: 4,
    countedFrom: 0,
    openedOn: null,
    expiresOn: null,
    refillLeadDays: 7,
    createdAt: 0,
    ...overrides,
  };
}

export interface ScheduleOptions extends Partial<Profile> {
  medicationId?: string;
  skippedDates?: IsoDate[];
}

/** The schedule after 08:00 shots on `shotDates`, for Zepbound unless `medicationId` is given. */
export function buildSchedule(
  shotDates: readonly IsoDate[],
  { medicationId = 'zepbound', skippedDates = [], ...overrides }: ScheduleOptions = {},
): Schedule {
  const medication = buildMedication(medicationId);
  const intervalDays = getPresetIntervalDays(medication);
  const schedule = computeSchedule({
    profile: buildProfile({ medication, intervalDays, ...overrides }),
    shots: shotDates.map((date) => buildShot(date, { medicationId })),
    skippedDoses: skippedDates.map((date) => buildSkippedDose(date, medicationId)),
  });
  if (!schedule) throw new Error('shotDates must contain at least one date');
  return schedule;
}

/** Returns each pending notification as `date time` on the phone's wall clock. */
export function listReminderTimes({ scheduled }: FakeNotifier): string[] {
  return scheduled.map(({ date }) => `${toLocalDate(date)} ${toLocalTime(date)}`);
}
