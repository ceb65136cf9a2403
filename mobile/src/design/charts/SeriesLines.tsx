import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildAreaPath, buildLinePath } from '@/core/chart/path';
import type { ChartPoint } from '@/core/chart/scale';

export interface ChartSegment {
  /** Ascending in `x`. To join two segments, give both the point at which they meet. */
  points: readonly ChartPoint[];
  color: string;
  isFilled?: boolean;
  isDashed?: boolean;
  /** A short badge above the start of the segment. */
  label?: string;
}

/** A series this sparse marks each point, to tell the measurements from the line between them. */
const MAX_DOTTED_POINTS = 12;

interface SeriesLinesProps {
  /** In pixels. */
  segments: readonly ChartSegment[];
  baselineY: number;
}

/** Memoized, so that a drag across the chart rebuilds no path. */
export const SeriesLines = memo(function SeriesLines({ segments, baselineY }: SeriesLinesProps) {
  const gradientPrefix = useId();
  const colors = [...new Set(segments.map(({ color }) => color))];
  const isSparse = segments.flatMap(({ points }) => points).length <= MAX_DOTTED_POINTS;
  return (
    <>
      <Defs>
        {colors.map((color, index) => (
          <LinearGradient key={color} id={gradientPrefix + index} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.28} />
            <Stop offset={1} stopColor={color} stopOpacity={0.02} />
          </LinearGradient>
        ))}
      </Defs>
      {segments.map(({ points, color, isFilled, isDashed }, index) => (
        <G key={index}>
          {isFilled && (
            <Path
              d={buildAreaPath(points, baselineY)}
              fill={`url(#${gradientPrefix}${colors.indexOf(color)})`}
            />
          )}
          <Path
            d={buildLinePath(points)}
            fill="none"
            stroke={color}
            strokeWidth={isDashed ? 2 : 2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? '2 5' : undefined}
          />
          {isSparse &&
            points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />)}
        </G>
      ))}
    </>
  );
});
