import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';

import { indexMarkersByDate, listDayItems, listMonthWeeks } from './calendar';

const DATE = '2027-01-07';

describe('listMonthWeeks', () => {
  it.each([
    [0, '2026-12-27', 6],
    [1, '2026-12-28', 5],
    [6, '2026-12-26', 6],
  ])('starts on weekday %d at %s with %d weeks', (firstWeekday, expectedDate, weekCount) => {
    const weeks = listMonthWeeks(DATE, firstWeekday);
    expect([weeks[0]?.[0], weeks.length]).toEqual([expectedDate, weekCount]);
  });

  it('adds no adjacent date to a month of whole weeks', () => {
    expect(listMonthWeeks('2027-02-10', 1).flat()).toHaveLength(28);
  });
});

it('marks a date once for each kind of record', () => {
  const datesByMarker = { sideEffect: [DATE, DATE], shot: [DATE], metric: [], predicted: [] };
  expect(indexMarkersByDate(datesByMarker)).toEqual({ [DATE]: ['shot', 'sideEffect'] });
});

describe('listDayItems', () => {
  it('orders records of every kind by time', () => {
    const items = listDayItems({
      shots: [buildShot(DATE, { time: '20:00' })],
      sideEffects: [buildSideEffect(DATE, { time: '06:00' })],
      metricEntries: [buildMetric('weight', 90, DATE)],
    });
    expect(items.map((item) => item.kind)).toEqual(['sideEffect', 'metric', 'shot']);
  });

  it('puts a metric that was logged on another date last', () => {
    const movedEntry = { ...buildMetric('water', 250, '2027-01-01'), date: DATE };
    const items = listDayItems({
      shots: [buildShot(DATE)],
      sideEffects: [],
      metricEntries: [movedEntry],
    });
    expect(items.map((item) => item.kind)).toEqual(['shot', 'metric']);
  });

  it('groups the entries of one metric under their total', () => {
    const entries = [buildMetric('water', 500, DATE), buildMetric('water', 250, DATE)];
    expect(listDayItems({ shots: [], sideEffects: [], metricEntries: entries })).toEqual([
      { kind: 'metric', group: { type: 'water', total: 750, entries } },
    ]);
  });
});
