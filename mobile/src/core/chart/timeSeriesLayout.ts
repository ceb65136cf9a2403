import { downsampleSegments } from './downsample';
import {
  clampValue,
  createLinearScale,
  getDomain,
  scalePoints,
  type ChartPoint,
  type Domain,
  type Scale,
} from './scale';
import { computeValueAxis, type ValueAxisOptions } from './valueAxis';

/** A rectangle in pixels; `top` is less than `bottom`. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TimeSeriesLayoutOptions extends ValueAxisOptions {
  plot: Bounds;
  /** Defaults to the extent of the points. */
  xDomain?: Domain;
  startsAtZero?: boolean;
}

export interface TimeSeriesLayout<Segment> {
  xDomain: Domain;
  scaleX: Scale;
  scaleY: Scale;
  valueTicks: number[];
  /** Downsampled, with `points` in pixels. */
  segments: Segment[];
}

export function computeTimeSeriesLayout<Segment extends { points: readonly ChartPoint[] }>(
  segments: readonly Segment[],
  { plot, xDomain: fixedXDomain, startsAtZero, ...axisOptions }: TimeSeriesLayoutOptions,
): TimeSeriesLayout<Segment> {
  const sampledSegments = downsampleSegments(segments);
  const points = sampledSegments.flatMap((segment) => segment.points);
  const xDomain = fixedXDomain ?? getDomain(points.map(({ x }) => x));
  const values = points.map(({ y }) => y);
  const axis = computeValueAxis(getDomain(startsAtZero ? [0, ...values] : values), axisOptions);
  const scaleX = createLinearScale(xDomain, plot.left, plot.right);
  const scaleY = createLinearScale(axis.domain, plot.bottom, plot.top);
  return {
    xDomain,
    scaleX,
    scaleY,
    valueTicks: axis.ticks,
    segments: sampledSegments.map((segment) => ({
      ...segment,
      points: scalePoints(segment.points, scaleX, scaleY),
    })),
  };
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the y of each point from `left` to `right`, and of the line where it crosses them. */
function listCoveredYs(line: readonly ChartPoint[], left: number, right: number): number[] {
  return line.flatMap((end, index) => {
    const start = line[index - 1] ?? end;
    if (end.x < left || start.x > right) return [];
    const interpolateY = createLinearScale({ min: start.x, max: end.x }, start.y, end.y);
    return [interpolateY(Math.max(left, start.x)), interpolateY(Math.min(right, end.x))];
  });
}

/**
 * Positions each label above `line`, starting at its `x` and kept inside `container`. A label
 * that would overlap a later one is omitted, so the most recent always shows.
 */
export function positionLabels<Label extends { x: number; width: number; height: number }>(
  labels: readonly Label[],
  line: readonly ChartPoint[],
  container: Bounds,
): (Label & Bounds)[] {
  const positionedLabels: (Label & Bounds)[] = [];
  for (const label of [...labels].reverse()) {
    const left = clampValue(label.x, container.left, container.right - label.width);
    const right = left + label.width;
    const coveredYs = listCoveredYs(line, left, right);
    const top = Math.max(container.top, Math.min(container.bottom, ...coveredYs) - label.height);
    const bounds = { left, right, top, bottom: top + label.height };
    if (positionedLabels.some((other) => isOverlapping(bounds, other))) continue;
    positionedLabels.unshift({ ...label, ...bounds });
  }
  return positionedLabels;
}

/** Returns the last of `segments` that starts at or before `x`. */
export function findSegmentAt<Segment extends { points: readonly ChartPoint[] }>(
  segments: readonly Segment[],
  x: number,
): Segment | undefined {
  return segments.filter(({ points: [start] }) => start !== undefined && start.x <= x).pop();
}
