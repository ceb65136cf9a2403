import type { ChartPoint } from './scale';

/** About one point for each point of a phone chart's width. */
export const MAX_CHART_POINTS = 240;

/**
 * Returns at most `maxPointCount` of `points`, which ascend in `x`: both ends, and the lowest and
 * highest point of each equal interval of `x`, so that no peak or trough is lost.
 */
export function downsamplePoints<Point extends ChartPoint>(
  points: readonly Point[],
  maxPointCount = MAX_CHART_POINTS,
): readonly Point[] {
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last || points.length <= Math.max(2, maxPointCount)) return points;

  const bucketCount = Math.floor((maxPointCount - 2) / 2);
  if (bucketCount < 1) return [first, last];
  const bucketWidth = (last.x - first.x) / bucketCount || 1;
  const extremesByBucket = new Map<number, { low: Point; high: Point }>();
  for (const point of points.slice(1, -1)) {
    const bucketIndex = Math.min(bucketCount - 1, Math.floor((point.x - first.x) / bucketWidth));
    const extremes = extremesByBucket.get(bucketIndex);
    if (!extremes) extremesByBucket.set(bucketIndex, { low: point, high: point });
    else if (point.y < extremes.low.y) extremes.low = point;
    else if (point.y > extremes.high.y) extremes.high = point;
  }
  const innerPoints = [...extremesByBucket.values()].flatMap(({ low, high }) => {
    if (low === high) return [low];
    return low.x <= high.x ? [low, high] : [high, low];
  });
  return [first, ...innerPoints, last];
}

/** Shares `maxPointCount` among `segments` by their size. Each segment keeps both its ends. */
export function downsampleSegments<Segment extends { points: readonly ChartPoint[] }>(
  segments: readonly Segment[],
  maxPointCount = MAX_CHART_POINTS,
): Segment[] {
  const totalCount = segments.reduce((sum, { points }) => sum + points.length, 0);
  return segments.map((segment) => {
    const allowedCount = Math.floor((maxPointCount * segment.points.length) / totalCount);
    return { ...segment, points: downsamplePoints(segment.points, allowedCount) };
  });
}
