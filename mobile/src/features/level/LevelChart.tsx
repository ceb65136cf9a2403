import { useMemo } from 'react';

import type { ChartPoint } from '@/core/chart/scale';
import type { TimeTick } from '@/core/chart/timeTicks';
import {
  DAY_MS,
  fromEpochDay,
  getLocalPosition,
  MINUTE_MS,
  toLocalDate,
  toLocalTime,
} from '@/core/dates';
import type { LevelCurve, LevelSample } from '@/core/medicationLevel';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { useTheme } from '@/design/useTheme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { levelText } from '@/i18n/level';

import { formatLevel } from './formatLevel';

const COMPACT_HEIGHT = 92;
const FULL_HEIGHT = 240;
const COMPACT_TICK_STEP_COUNTS = [-2, -1, 0, 1];

/** One UTC offset places every sample, so that the axis stays monotonic across a clock change. */
function useChartSeries(curve: LevelCurve) {
  const color = useTheme().colors.primary;
  return useMemo(() => {
    const offsetMs =
      getLocalPosition(new Date(curve.currentSample.epochMs)).utcOffsetMinutes * MINUTE_MS;
    const toPoint = ({ epochMs, levelMg }: LevelSample): ChartPoint => ({
      x: (epochMs + offsetMs) / DAY_MS,
      y: levelMg,
    });
    return {
      segments: [
        { points: curve.history.map(toPoint), color, isFilled: true },
        { points: curve.forecast.map(toPoint), color, isDashed: true },
      ],
      marker: toPoint(curve.currentSample),
      toInstant: ({ x }: ChartPoint) => new Date(Math.round(x * DAY_MS) - offsetMs),
    };
  }, [curve, color]);
}

function useSharedProps(curve: LevelCurve) {
  const formatter = useFormatter();
  const highestLevelMg = curve.history.reduce((max, { levelMg }) => Math.max(max, levelMg), 0);
  return {
    startsAtZero: true,
    summary: levelText.summary(
      formatLevel(formatter, curve.currentSample.levelMg),
      formatLevel(formatter, highestLevelMg),
    ),
    formatTick: ({ date, style }: TimeTick) => formatter.formatDate(date, style),
  };
}

/** A static chart without a value axis, whose ticks are `tickStepDays` apart around today. */
export function CompactLevelChart(props: { curve: LevelCurve; tickStepDays: number }) {
  const { formatDate } = useFormatter();
  const { segments, marker } = useChartSeries(props.curve);
  const firstX = segments[0]?.points[0]?.x ?? marker.x;
  const ticks = COMPACT_TICK_STEP_COUNTS.map((stepCount) => {
    const x = marker.x + stepCount * props.tickStepDays;
    const date = fromEpochDay(Math.floor(x));
    return { x, label: stepCount === 0 ? commonText.today : formatDate(date, 'monthDay') };
  });
  return (
    <TimeSeriesChart
      {...useSharedProps(props.curve)}
      segments={segments}
      marker={marker}
      ticks={ticks.filter(({ x }) => x >= firstX)}
      height={COMPACT_HEIGHT}
    />
  );
}

export function LevelChart({ curve }: { curve: LevelCurve }) {
  const formatter = useFormatter();
  const today = useToday();
  const { segments, marker, toInstant } = useChartSeries(curve);

  function describePoint(point: ChartPoint) {
    const instant = toInstant(point);
    const date = formatter.formatRelativeDate(toLocalDate(instant), today);
    const time = `${date}, ${formatter.formatClockTime(toLocalTime(instant))}`;
    return {
      title: levelText.approximateLevel(formatLevel(formatter, point.y)),
      detail: point.x > marker.x ? levelText.forecastTime(time) : time,
    };
  }

  return (
    <TimeSeriesChart
      {...useSharedProps(curve)}
      segments={segments}
      marker={marker}
      formatValue={(levelMg) => formatter.formatNumber(levelMg, 2)}
      describePoint={describePoint}
      height={FULL_HEIGHT}
    />
  );
}
