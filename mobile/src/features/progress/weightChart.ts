import type { ChartPoint } from '@/core/chart/scale';
import { fromEpochDay, toEpochDay } from '@/core/dates';
import type { WeightPoint } from '@/core/records/metric';
import {
  fromStoredValue,
  getScalarWeightUnit,
  toStoneAndPounds,
  toStoredValue,
  type WeightUnit,
} from '@/core/units';
import type { TimeSeriesChartProps } from '@/design/charts/TimeSeriesChart';
import type { Formatter } from '@/i18n/formatter';
import { progressText } from '@/i18n/progress';

/** Keeps an ordinary daily fluctuation from filling the chart. */
export const MIN_WEIGHT_SPAN_KG = 2;

const STONE_AXIS_WIDTH = 52;

function formatStoneTick(totalPounds: number): string {
  const { stone, pounds } = toStoneAndPounds(toStoredValue(totalPounds, 'lb'));
  return `${stone} st ${pounds}`;
}

export function toChartPoints(weights: readonly WeightPoint[], unit: WeightUnit): ChartPoint[] {
  return weights.map(({ date, weightKg }) => ({
    x: toEpochDay(date),
    y: fromStoredValue(weightKg, getScalarWeightUnit(unit)),
  }));
}

/** Returns the props that every chart of `weights` shares. */
export function createWeightChartProps(
  { formatDate, formatNumber, formatWeight }: Formatter,
  weights: readonly WeightPoint[],
  unit: WeightUnit,
) {
  const axisUnit = getScalarWeightUnit(unit);
  const endWeights = weights.length > 2 ? [...weights.slice(0, 1), ...weights.slice(-1)] : weights;
  const descriptions = endWeights.map(({ date, weightKg }) =>
    progressText.weightOnDate(formatWeight(weightKg, unit), formatDate(date, 'monthDayYear')),
  );
  const axisProps =
    unit === 'st'
      ? { formatValue: formatStoneTick, valueAxisWidth: STONE_AXIS_WIDTH }
      : { formatValue: (y: number) => formatNumber(y), valueUnit: unit };
  return {
    ...axisProps,
    summary: progressText.weightChartSummary(descriptions),
    minValueSpan: fromStoredValue(MIN_WEIGHT_SPAN_KG, axisUnit),
    formatTick: ({ date, style }) => formatDate(date, style),
    describePoint: ({ x, y }: ChartPoint) => ({
      title: formatWeight(toStoredValue(y, axisUnit), unit),
      detail: formatDate(fromEpochDay(x), 'monthDayYear'),
    }),
  } satisfies Partial<TimeSeriesChartProps>;
}
