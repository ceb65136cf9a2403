import { roundToDigits } from '../units';
import type { ChartPoint } from './scale';

function formatCoordinates(x: number, y: number): string {
  return `${roundToDigits(x, 1)} ${roundToDigits(y, 1)}`;
}

function getSlope(start: ChartPoint, end: ChartPoint): number {
  return end.x === start.x ? 0 : (end.y - start.y) / (end.x - start.x);
}

/** The harmonic mean of the adjacent slopes keeps the curve between its points' values. */
function getTangent(point: ChartPoint, previous?: ChartPoint, next?: ChartPoint): number {
  if (!previous || !next) return getSlope(previous ?? point, next ?? point);
  const slopeBefore = getSlope(previous, point);
  const slopeAfter = getSlope(point, next);
  const slopeProduct = slopeBefore * slopeAfter;
  return slopeProduct > 0 ? (2 * slopeProduct) / (slopeBefore + slopeAfter) : 0;
}

/** Returns SVG path data for a monotone curve through `points`, which are in pixels. */
export function buildLinePath(points: readonly ChartPoint[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      const position = formatCoordinates(point.x, point.y);
      if (!previous) return `M${position}`;
      const offsetX = (point.x - previous.x) / 3;
      const startOffsetY = offsetX * getTangent(previous, points[index - 2], point);
      const endOffsetY = offsetX * getTangent(point, previous, points[index + 1]);
      const startControl = formatCoordinates(previous.x + offsetX, previous.y + startOffsetY);
      const endControl = formatCoordinates(point.x - offsetX, point.y - endOffsetY);
      return `C${startControl} ${endControl} ${position}`;
    })
    .join('');
}

/** Returns SVG path data for the area between the curve through `points` and `baselineY`. */
export function buildAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return '';
  const baselineEnd = formatCoordinates(last.x, baselineY);
  return `${buildLinePath(points)}L${baselineEnd}L${formatCoordinates(first.x, baselineY)}Z`;
}
