import { indexMarkersByDate, type MarkersByDate } from '@/core/calendar';
import { type IsoDate } from '@/core/dates';
import { getMonthRange } from '@/core/months';
import { listDueDates } from '@/core/schedule';
import type { Db } from '@/db/database';
import { listMetricDates } from '@/db/metricRepository';
import { listShots } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { loadSchedule } from '@/features/schedule/loadSchedule';

/** Returns the markers of the month that contains `date`. Dates before `today` have no prediction. */
export async function loadCalendarMonth(
  db: Db,
  date: IsoDate,
  today: IsoDate,
): Promise<MarkersByDate> {
  const month = getMonthRange(date);
  const schedule = await loadSchedule(db);
  const dueDates = schedule ? listDueDates(schedule, month) : [];
  return indexMarkersByDate({
    shot: (await listShots(db, month)).map((shot) => shot.localDate),
    metric: await listMetricDates(db, month),
    sideEffect: (await listSideEffects(db, month)).map((sideEffect) => sideEffect.localDate),
    predicted: dueDates.filter((dueDate) => dueDate >= today),
  });
}
