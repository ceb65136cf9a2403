/** On a time axis, `x` is an epoch day of the wall clock; its fraction is the time of day. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface Domain {
  min: number;
  max: number;
}

export type Scale = (value: number) => number;

/** Returns the smallest domain that contains `values`, or 0 to 0 when there are none. */
export function getDomain(values: readonly number[]): Domain {
  const [firstValue = 0] = values;
  const domain = { min: firstValue, max: firstValue };
  for (const value of values) {
    domain.min = Math.min(domain.min, value);
    domain.max = Math.max(domain.max, value);
  }
  return domain;
}

/** Maps `domain.min` to `start` and `domain.max` to `end`; a zero-width domain maps midway. */
export function createLinearScale({ min, max }: Domain, start: number, end: number): Scale {
  if (min === max) return () => (start + end) / 2;
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

export function scalePoints(
  points: readonly ChartPoint[],
  scaleX: Scale,
  scaleY: Scale,
): ChartPoint[] {
  return points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the point closest to `x`, by binary search. `points` ascend in `x`. */
export function findNearestPoint<Point extends ChartPoint>(
  points: readonly Point[],
  x: number,
): Point | undefined {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((points[middleIndex]?.x ?? x) < x) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const low = points[lowIndex];
  const high = points[highIndex];
  return low && high && high.x - x < x - low.x ? high : low;
}
