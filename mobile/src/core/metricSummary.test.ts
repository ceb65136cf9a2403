import {
  countElapsedDays,
  summarizeMetric,
  summarizeMetrics,
  type DailyTotal,
  type MetricPeriod,
} from './metricSummary';

const WEEK = { from: '2027-01-10', to: '2027-01-16' };

function buildWaterTotal(date: string, total: number): DailyTotal {
  return { date, type: 'water', total, entryCount: 1 };
}

const PERIOD: MetricPeriod = {
  dailyTotals: [buildWaterTotal('2027-01-10', 1000), buildWaterTotal('2027-01-12', 2000)],
  dailyTargets: { water: 2000 },
  range: WEEK,
  today: '2027-01-12',
};

it.each([
  ['2027-01-03', 0],
  ['2027-01-10', 1],
  ['2027-01-12', 3],
  ['2027-02-01', 7],
])('counts the elapsed days of a week on %s as %d', (today, expectedCount) => {
  expect(countElapsedDays(WEEK, today)).toBe(expectedCount);
});

it('compares the total with the daily target times the days elapsed', () => {
  expect(summarizeMetric('water', PERIOD)).toMatchObject({
    total: 3000,
    periodTarget: 6000,
    targetRatio: 0.5,
  });
});

it('averages over logged days only', () => {
  expect(summarizeMetric('water', PERIOD).dailyAverage).toBe(1500);
});

it('ignores totals outside the range', () => {
  const dailyTotals = [buildWaterTotal('2027-01-09', 500), ...PERIOD.dailyTotals];
  expect(summarizeMetric('water', { ...PERIOD, dailyTotals }).total).toBe(3000);
});

it('has no ratio without a target', () => {
  expect(summarizeMetric('water', { ...PERIOD, dailyTargets: {} }).targetRatio).toBeNull();
});

it('has no average without a logged day', () => {
  expect(summarizeMetric('fiber', PERIOD).dailyAverage).toBeNull();
});

it('lists only the metrics that are logged or have a target', () => {
  const summaries = summarizeMetrics({ ...PERIOD, dailyTargets: { steps: 8000 } });
  expect(summaries.map((summary) => summary.type)).toEqual(['water', 'steps']);
});
