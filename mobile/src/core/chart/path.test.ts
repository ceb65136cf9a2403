import { buildAreaPath, buildLinePath } from './path';

test('an empty series has empty paths', () => {
  expect([buildLinePath([]), buildAreaPath([], 10)]).toEqual(['', '']);
});

test('two points give a straight line, and its area closes at the baseline', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 30, y: 60 },
  ];
  expect(buildAreaPath(points, 100)).toBe('M0 0C10 20 20 40 30 60L30 100L0 100Z');
});

test('the curve is level at a peak, so it does not overshoot', () => {
  const points = [
    { x: 0, y: 30 },
    { x: 30, y: 0 },
    { x: 60, y: 90 },
  ];
  expect(buildLinePath(points)).toBe('M0 30C10 20 20 0 30 0C40 0 50 60 60 90');
});

test('points with equal x give finite coordinates', () => {
  expect(buildLinePath([1, 2, 3].map((y) => ({ x: 5, y })))).not.toMatch(/NaN|Infinity/);
});
