import { useMemo, useState } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { findNearestPoint, type ChartPoint, type Domain } from '@/core/chart/scale';
import { computeTimeSeriesLayout, findSegmentAt } from '@/core/chart/timeSeriesLayout';
import { computeTimeTicks, type TimeTick } from '@/core/chart/timeTicks';

import { useTheme } from '../useTheme';
import { ChartLabel, GridLines, X_AXIS_HEIGHT, XAxisLabels, YAxisLabels } from './axes';
import { ChartFrame } from './ChartFrame';
import { ChartReadout, type PointDescription } from './ChartReadout';
import { SEGMENT_LABEL_HEIGHT, SegmentLabels } from './SegmentLabels';
import { SeriesLines, type ChartSegment } from './SeriesLines';

const Y_AXIS_WIDTH = 34;
const MARKER_RADIUS = 6;
const MIN_TIME_TICK_SPACING = 52;
const MIN_VALUE_TICK_SPACING = 24;

export interface TimeSeriesChartProps {
  /** In time order, with any number of points. Memoize a long series. */
  segments: readonly ChartSegment[];
  /** Replaces the chart for screen readers. */
  summary: string;
  formatTick: (tick: TimeTick) => string;
  /** Replaces the computed time ticks. */
  ticks?: readonly { x: number; label: string }[];
  /** Without it there is no value axis. */
  formatValue?: (y: number) => string;
  /** Widens the value axis for labels of more than four characters. */
  valueAxisWidth?: number;
  /** Shown above the value axis. */
  valueUnit?: string;
  /** Without it the chart ignores touches. */
  describePoint?: (point: ChartPoint) => PointDescription;
  xDomain?: Domain;
  startsAtZero?: boolean;
  minValueSpan?: number;
  /** Where the dot is; by default, at the last point. */
  marker?: ChartPoint;
  height?: number;
}

interface PlotProps extends TimeSeriesChartProps {
  width: number;
  height: number;
  touchOffsetX: number | null;
}

function usePlotLayout(props: PlotProps) {
  const { segments, width, height, xDomain, startsAtZero, minValueSpan, valueUnit } = props;
  const hasValueAxis = props.formatValue !== undefined;
  const axisWidth = hasValueAxis ? (props.valueAxisWidth ?? Y_AXIS_WIDTH) : 0;
  return useMemo(() => {
    const hasTopLabels =
      valueUnit !== undefined || segments.some(({ label }) => label !== undefined);
    const plot = {
      left: MARKER_RADIUS,
      right: width - MARKER_RADIUS - axisWidth,
      top: hasTopLabels ? SEGMENT_LABEL_HEIGHT : MARKER_RADIUS + 2,
      bottom: height - X_AXIS_HEIGHT,
    };
    // A hidden axis can have dense ticks, which fit the data more closely.
    const tickSpacing = hasValueAxis ? MIN_VALUE_TICK_SPACING : MARKER_RADIUS;
    const maxTickCount = Math.max(3, Math.floor((plot.bottom - plot.top) / tickSpacing) + 1);
    const options = { plot, xDomain, startsAtZero, minSpan: minValueSpan, maxTickCount };
    const points = segments.flatMap((segment) => segment.points);
    return { ...computeTimeSeriesLayout(segments, options), plot, points };
  }, [
    segments,
    width,
    height,
    xDomain,
    startsAtZero,
    minValueSpan,
    valueUnit,
    hasValueAxis,
    axisWidth,
  ]);
}

function Plot(props: PlotProps) {
  const { width, height, touchOffsetX, formatValue, describePoint } = props;
  const { colors } = useTheme();
  const { plot, points, segments, xDomain, valueTicks, scaleX, scaleY } = usePlotLayout(props);
  const lastPoint = points[points.length - 1];
  if (!lastPoint) return null;

  const plotWidth = plot.right - plot.left;
  const daysPerPixel = (xDomain.max - xDomain.min) / plotWidth;
  const touchedPoint =
    touchOffsetX === null
      ? undefined
      : findNearestPoint(points, xDomain.min + (touchOffsetX - plot.left) * daysPerPixel);
  const marker = touchedPoint ?? props.marker ?? lastPoint;
  const markerX = scaleX(marker.x);
  const markerY = scaleY(marker.y);
  const markerSegment = findSegmentAt(props.segments, marker.x);
  const ticks =
    props.ticks ??
    computeTimeTicks(xDomain, Math.max(3, Math.floor(plotWidth / MIN_TIME_TICK_SPACING))).map(
      (tick) => ({ x: tick.x, label: props.formatTick(tick) }),
    );

  return (
    <>
      <Svg width={width} height={height}>
        {formatValue && <GridLines ys={valueTicks.map(scaleY)} width={plot.right} />}
        <SeriesLines segments={segments} baselineY={plot.bottom} />
        {touchedPoint && (
          <Line x1={markerX} x2={markerX} y1={0} y2={plot.bottom} stroke={colors.outline} />
        )}
        <Circle
          cx={markerX}
          cy={markerY}
          r={MARKER_RADIUS - 1}
          fill={markerSegment?.color ?? colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      {formatValue && (
        <YAxisLabels
          labels={valueTicks.map((y) => ({ position: scaleY(y), text: formatValue(y) }))}
        />
      )}
      {props.valueUnit ? (
        <ChartLabel style={{ top: 0, right: 0 }}>{props.valueUnit}</ChartLabel>
      ) : null}
      <XAxisLabels
        labels={ticks.map(({ x, label }) => ({ position: scaleX(x), text: label }))}
        width={width}
      />
      {touchedPoint && describePoint ? (
        <ChartReadout
          {...describePoint(touchedPoint)}
          centerX={markerX}
          chartWidth={width}
          inset={markerY > plot.bottom / 2 ? { top: 0 } : { bottom: X_AXIS_HEIGHT }}
        />
      ) : (
        <SegmentLabels segments={segments} container={{ ...plot, top: 0 }} />
      )}
    </>
  );
}

/** A line chart on a true time axis. Change its `key` to clear the touched point. */
export function TimeSeriesChart({ height = 200, ...props }: TimeSeriesChartProps) {
  const [touchOffsetX, setTouchOffsetX] = useState<number | null>(null);
  return (
    <ChartFrame
      summary={props.summary}
      height={height}
      onTouch={props.describePoint && ((offsetX) => setTouchOffsetX(offsetX))}
    >
      {(width) => <Plot {...props} width={width} height={height} touchOffsetX={touchOffsetX} />}
    </ChartFrame>
  );
}
