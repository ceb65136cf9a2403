import { DAYS_PER_WEEK, getWeekRange, listDates, toLocalDate, type IsoDate } from './dates';
import { sumEntryValues } from './metricSummary';
import { getMonthRange } from './months';
import { METRIC_TYPES, type MetricEntry, type MetricType } from './records/metric';
import type { Shot } from './records/shot';
import type { SideEffect } from './records/sideEffect';

export const CALENDAR_MARKERS = ['shot', 'metric', 'sideEffect', 'predicted'] as const;
export type CalendarMarker = (typeof CALENDAR_MARKERS)[number];

export type MarkersByDate = Partial<Record<IsoDate, CalendarMarker[]>>;

export interface DayRecords {
  shots: readonly Shot[];
  sideEffects: readonly SideEffect[];
  /** In the order they were created. */
  metricEntries: readonly MetricEntry[];
}

/** One metric's entries on one date. */
export interface MetricGroup {
  type: MetricType;
  total: number;
  entries: [MetricEntry, ...MetricEntry[]];
}

export type DayItem =
  | { kind: 'shot'; shot: Shot }
  | { kind: 'sideEffect'; sideEffect: SideEffect }
  | { kind: 'metric'; group: MetricGroup };

/** Returns the whole weeks that cover the month of `date`, adjacent months' dates included. */
export function listMonthWeeks(date: IsoDate, firstWeekday: number): IsoDate[][] {
  const month = getMonthRange(date);
  const dates = listDates({
    from: getWeekRange(month.from, firstWeekday).from,
    to: getWeekRange(month.to, firstWeekday).to,
  });
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** Each date's markers are unique and in the order of `CALENDAR_MARKERS`. */
export function indexMarkersByDate(
  datesByMarker: Record<CalendarMarker, readonly IsoDate[]>,
): MarkersByDate {
  const markersByDate: MarkersByDate = {};
  for (const marker of CALENDAR_MARKERS) {
    for (const date of new Set(datesByMarker[marker])) {
      (markersByDate[date] ??= []).push(marker);
    }
  }
  return markersByDate;
}

/** Returns when `entry` was logged, or null when it was logged for another date. */
export function findEntryInstant(entry: MetricEntry): Date | null {
  const instant = new Date(entry.createdAt);
  return entry.importId === null && toLocalDate(instant) === entry.date ? instant : null;
}

function groupMetricEntries(metricEntries: readonly MetricEntry[]): MetricGroup[] {
  return METRIC_TYPES.flatMap((type): MetricGroup[] => {
    const entries = metricEntries.filter((entry) => entry.type === type);
    const [firstEntry, ...laterEntries] = entries;
    if (!firstEntry) return [];
    return [{ type, total: sumEntryValues(entries), entries: [firstEntry, ...laterEntries] }];
  });
}

function getSortKey(item: DayItem): number {
  if (item.kind === 'shot') return item.shot.takenAt;
  if (item.kind === 'sideEffect') return item.sideEffect.occurredAt;
  return findEntryInstant(item.group.entries[0])?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

/** Orders a date's records by time. A metric sorts by its first entry, or last without a time. */
export function listDayItems({ shots, sideEffects, metricEntries }: DayRecords): DayItem[] {
  const items: DayItem[] = [
    ...shots.map((shot) => ({ kind: 'shot', shot }) as const),
    ...sideEffects.map((sideEffect) => ({ kind: 'sideEffect', sideEffect }) as const),
    ...groupMetricEntries(metricEntries).map((group) => ({ kind: 'metric', group }) as const),
  ];
  return items.sort((first, second) => getSortKey(first) - getSortKey(second));
}
