import type { DateRange, IsoDate } from '../dates';
import type { SourcedRecords } from './importTypes';

export interface RecordCounts {
  shotCount: number;
  weightCount: number;
  otherMetricCount: number;
  sideEffectCount: number;
}

export function countRecords({ shots, metrics, sideEffects }: SourcedRecords): RecordCounts {
  const weightCount = metrics.filter(({ record }) => record.type === 'weight').length;
  return {
    shotCount: shots.length,
    weightCount,
    otherMetricCount: metrics.length - weightCount,
    sideEffectCount: sideEffects.length,
  };
}

export function getTotalCount(counts: RecordCounts): number {
  return counts.shotCount + counts.weightCount + counts.otherMetricCount + counts.sideEffectCount;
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
