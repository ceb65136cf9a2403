import { downsamplePoints, downsampleSegments, MAX_CHART_POINTS } from './downsample';

const points = Array.from({ length: 2000 }, (_, x) => ({ x, y: x === 777 ? 50 : Math.sin(x) }));

test('a short series is unchanged', () => {
  expect(downsamplePoints(points.slice(0, 100))).toEqual(points.slice(0, 100));
});

test('a long series is bounded and stays in order', () => {
  const actual = downsamplePoints(points);
  expect(actual.length).toBeLessThanOrEqual(MAX_CHART_POINTS);
  expect(actual).toEqual([...actual].sort((first, second) => first.x - second.x));
});

test('both ends and an isolated peak are kept', () => {
  expect(downsamplePoints(points)).toEqual(
    expect.arrayContaining([points[0], points[777], points[1999]]),
  );
});

test('segments share one point limit and keep their ends', () => {
  const segments = [{ points: points.slice(0, 3) }, { points: points.slice(3) }];
  const [shortSegment, longSegment] = downsampleSegments(segments);
  expect(shortSegment?.points).toEqual([points[0], points[2]]);
  expect(longSegment?.points.length).toBeLessThan(MAX_CHART_POINTS);
});
