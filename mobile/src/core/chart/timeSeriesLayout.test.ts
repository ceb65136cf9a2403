import { MAX_CHART_POINTS } from './downsample';
import { computeTimeSeriesLayout, positionLabels } from './timeSeriesLayout';

const plot = { left: 0, right: 300, top: 0, bottom: 100 };

function computePixels(xs: number[]) {
  const points = xs.map((x) => ({ x, y: 100 - x / 100 }));
  return computeTimeSeriesLayout([{ points }], { plot, minSpan: 4 }).segments[0]?.points ?? [];
}

describe('computeTimeSeriesLayout', () => {
  test('no points give no pixels', () => {
    expect(computePixels([])).toEqual([]);
  });

  test('one point is centered', () => {
    expect(computePixels([0])).toEqual([{ x: 150, y: 50 }]);
  });

  test('points are spaced by time, not by index', () => {
    expect(computePixels([0, 1, 10]).map(({ x }) => x)).toEqual([0, 30, 300]);
  });

  test('2,000 points are bounded in number and stay inside the plot', () => {
    const pixels = computePixels(Array.from({ length: 2000 }, (_, x) => x));
    expect(pixels.length).toBeLessThanOrEqual(MAX_CHART_POINTS);
    expect(pixels.filter(({ x, y }) => x < 0 || x > 300 || y < 0 || y > 100)).toEqual([]);
  });
});

describe('positionLabels', () => {
  const size = { width: 50, height: 20 };
  const line = [10, 30, 290].map((x) => ({ x, y: 60 }));

  test('of two overlapping labels, the later one stays', () => {
    const labels = [10, 30].map((x) => ({ x, ...size }));
    expect(positionLabels(labels, line, plot)).toMatchObject([{ left: 30, bottom: 60 }]);
  });

  test('a label clears a sloping line between two distant points', () => {
    const slope = [
      { x: 0, y: 30 },
      { x: 300, y: 90 },
    ];
    expect(positionLabels([{ x: 300, ...size }], slope, plot)).toMatchObject([{ bottom: 80 }]);
  });

  test('a label at the end moves inside the container', () => {
    expect(positionLabels([{ x: 290, ...size }], line, plot)).toMatchObject([{ right: 300 }]);
  });
});
