import { createLinearScale, findNearestPoint, getDomain } from './scale';

test('a scale maps its domain onto an inverted pixel range', () => {
  const scale = createLinearScale(getDomain([90, 100, 80]), 200, 0);
  expect([80, 90, 100].map(scale)).toEqual([200, 100, 0]);
});

test('a scale centers the only value of a zero-width domain', () => {
  expect(createLinearScale(getDomain([5]), 0, 300)(5)).toBe(150);
});

test.each([
  [-5, 0],
  [4, 0],
  [6, 10],
  [54, 10],
  [56, 100],
  [500, 100],
])('the point nearest to x = %d is at %d', (x, expectedX) => {
  const points = [0, 10, 100].map((pointX) => ({ x: pointX, y: 1 }));
  expect(findNearestPoint(points, x)?.x).toBe(expectedX);
});

test('no point is nearest in an empty series', () => {
  expect(findNearestPoint([], 1)).toBeUndefined();
});
