import type { DateRange, IsoDate } from '../dates';
import type { SourcedRecords } from './importTypes';

/** The number of records of each kind. */
export interface RecordCounts {
  shots: number;
  weights: number;
  otherMetrics: number;
  sideEffects: number;
}

export function countRecords({ shots, metrics, sideEffects }: SourcedRecords): RecordCounts {
  const weightCount = metrics.filter(({ record }) => record.type === 'weight').length;
  return {
    shots: shots.length,
    weights: weightCount,
    otherMetrics: metrics.length - weightCount,
    sideEffects: sideEffects.length,
  };
}

export function getTotalCount(counts: RecordCounts): number {
  return counts.shots + counts.weights + counts.otherMetrics + counts.sideEffects;
}

/** Returns null when there is no record. */
export function getDateRange({ shots, metrics, sideEffects }: SourcedRecords): DateRange | null {
  let from: IsoDate | undefined;
  let to: IsoDate | undefined;
  function includeDate(date: IsoDate): void {
    if (!from || date < from) from = date;
    if (!to || date > to) to = date;
  }
  for (const { record } of shots) includeDate(record.localDate);
  for (const { record } of metrics) includeDate(record.date);
  for (const { record } of sideEffects) includeDate(record.localDate);
  return from && to ? { from, to } : null;
}
