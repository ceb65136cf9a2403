import type { MetricType } from '../records/metric';
import { STORED_UNITS } from '../units';
import { convertAmount, parseAmountCell, parseNumberCell, splitAmountCell } from './amounts';
import type { FileDateTime } from './dateCell';
import type { ValueSource } from './importTypes';
import { resolveLocalDate } from './localTime';
import type { RecordCollector } from './recordCollector';

export interface MetricCell {
  type: MetricType;
  source: ValueSource;
  /** The unit that the file states outside the cell. */
  unit: string | null;
  /** Null while the order of day and month is unknown; the unit is then only asked for. */
  dateTime: FileDateTime | null;
}

/** Returns undefined, and requires the option, when `type` has several usual units. */
function getDefaultUnit(collector: RecordCollector, { type, source }: MetricCell) {
  if (type !== 'weight' && type !== 'water') return STORED_UNITS[type];
  const optionName = type === 'weight' ? 'weightUnit' : 'waterUnit';
  const unit = collector.options[optionName];
  if (!unit) collector.requireOption(optionName, source);
  return unit;
}

/** Converts `value` from `unit` to the stored unit and collects it. */
export function addAmount(
  collector: RecordCollector,
  { type, source, unit, dateTime }: MetricCell & { unit: string },
  value: number,
): void {
  const storedValue = convertAmount(type, value, unit);
  if (storedValue === null) return collector.skipValue({ ...source, text: unit }, 'unknown_unit');
  if (!dateTime) return;
  const { date, sortKey } = resolveLocalDate(dateTime, collector.options.now);
  collector.addMetric(source, { type, value: storedValue, date }, sortKey);
}

/** Reads a non-empty cell. A daily amount of 0 is no entry. */
export function readMetricCell(collector: RecordCollector, cell: MetricCell): void {
  const { numberText, unit: cellUnit } = splitAmountCell(cell.source.text);
  const plainValue = parseNumberCell(numberText);
  if (plainValue === null) return collector.skipValue(cell.source, 'unreadable_number');
  if (plainValue === 0 && cell.type !== 'weight') return;

  const unit = cellUnit ?? cell.unit ?? getDefaultUnit(collector, cell);
  if (!unit) return;
  const value = parseAmountCell(cell.type, numberText, unit) ?? plainValue;
  addAmount(collector, { ...cell, unit }, value);
}
