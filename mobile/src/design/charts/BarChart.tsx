import { useState } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import { clampValue, createLinearScale } from '@/core/chart/scale';
import { computeValueAxis } from '@/core/chart/valueAxis';

import { Caption } from '../AppText';
import { Column } from '../layout';
import type { AccentName } from '../theme';
import { useTheme } from '../useTheme';
import {
  estimateLabelWidth,
  GridLines,
  LABEL_HEIGHT,
  X_AXIS_HEIGHT,
  XAxisLabels,
  YAxisLabels,
} from './axes';
import { ChartFrame } from './ChartFrame';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.62;
const MUTED_OPACITY = 0.35;

interface Bar {
  /** Null when there is no data, as opposed to a value of 0. */
  value: number | null;
  /** Omit it on some bars when they are too narrow for one each. */
  label?: string;
  /** Shown when the bar is touched, and read by screen readers. */
  description: string;
  isMuted?: boolean;
}

interface BarChartProps {
  /** Precedes the descriptions of the bars for screen readers. */
  title: string;
  bars: readonly Bar[];
  accent: AccentName;
  /** Shown below the chart until a bar is touched. */
  caption: string;
  /** Always shown below the caption. */
  footnote?: string;
  formatValue: (value: number) => string;
  /** Replaces the computed value ticks. */
  ticks?: readonly number[];
  /** Drawn as a dashed line. */
  target?: number | null;
  height?: number;
}

function computeAxis({ bars, ticks, target, formatValue }: BarChartProps) {
  const maxValue = Math.max(
    1,
    target ?? 0,
    ...(ticks ?? []),
    ...bars.map(({ value }) => value ?? 0),
  );
  const valueTicks =
    ticks ??
    computeValueAxis({ min: 0, max: maxValue }, { maxTickCount: 4 }).ticks.filter(
      (tick) => tick <= maxValue && Number.isInteger(tick),
    );
  const axisWidth = Math.max(...valueTicks.map((tick) => estimateLabelWidth(formatValue(tick))));
  return { maxValue, valueTicks, axisWidth };
}

export function BarChart(props: BarChartProps) {
  const { title, bars, accent, caption, footnote, formatValue, target, height = 112 } = props;
  const { accents, colors } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const touchedBar = touchedIndex === null ? undefined : bars[touchedIndex];
  const { maxValue, valueTicks, axisWidth } = computeAxis(props);
  const baselineY = height - X_AXIS_HEIGHT;
  const scaleY = createLinearScale({ min: 0, max: maxValue }, baselineY, LABEL_HEIGHT / 2);

  function selectBar(offsetX: number, width: number): void {
    const index = Math.floor((offsetX / (width - axisWidth)) * bars.length);
    setTouchedIndex(clampValue(index, 0, bars.length - 1));
  }

  function renderPlot(width: number) {
    const plotWidth = width - axisWidth;
    const slotWidth = plotWidth / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    return (
      <>
        <Svg width={width} height={height}>
          <GridLines ys={valueTicks.filter((tick) => tick > 0).map(scaleY)} width={plotWidth} />
          {bars.map(({ value, isMuted }, index) => {
            const barHeight = Math.max(MIN_BAR_HEIGHT, baselineY - scaleY(value ?? 0));
            const isDimmed = touchedBar ? index !== touchedIndex : isMuted;
            return (
              <Rect
                key={index}
                x={(index + 0.5) * slotWidth - barWidth / 2}
                y={baselineY - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(7, barWidth / 3, barHeight / 2)}
                fill={value ? accents[accent].color : colors.track}
                opacity={isDimmed && value ? MUTED_OPACITY : 1}
              />
            );
          })}
          {target ? (
            <Line
              x1={0}
              x2={plotWidth}
              y1={scaleY(target)}
              y2={scaleY(target)}
              stroke={colors.text}
              strokeWidth={1.25}
              strokeDasharray="5 4"
            />
          ) : null}
        </Svg>
        <YAxisLabels
          labels={valueTicks.map((tick) => ({ position: scaleY(tick), text: formatValue(tick) }))}
        />
        <XAxisLabels
          labels={bars.flatMap(({ label }, index) =>
            label === undefined ? [] : [{ position: (index + 0.5) * slotWidth, text: label }],
          )}
          width={width}
        />
      </>
    );
  }

  return (
    <Column gap="sm">
      <ChartFrame
        summary={[title, ...bars.map(({ description }) => description)].join('. ')}
        height={height}
        onTouch={selectBar}
      >
        {renderPlot}
      </ChartFrame>
      <Column>
        <Caption tone={touchedBar ? 'text' : 'mutedText'}>
          {touchedBar?.description ?? caption}
        </Caption>
        {footnote ? <Caption>{footnote}</Caption> : null}
      </Column>
    </Column>
  );
}
