import { addDays } from './dates';
import { computeWeightTrend, projectGoalDate } from './goalProjection';

const today = '2027-01-11';

/** Takes each weight in kilograms, keyed by the number of days before `today`. */
function buildWeights(weightsByDaysAgo: Record<number, number>) {
  return Object.entries(weightsByDaysAgo).map(([daysAgo, weightKg]) => ({
    date: addDays(today, -Number(daysAgo)),
    weightKg,
  }));
}

function projectWeights(weightsByDaysAgo: Record<number, number>, targetWeightKg = 90) {
  return projectGoalDate({ weights: buildWeights(weightsByDaysAgo), targetWeightKg, today });
}

function buildProjection(dayCount: number) {
  return { status: 'projected', date: addDays(today, dayCount) };
}

describe('projectGoalDate', () => {
  test('a kilogram a week with 8 kg to go is 56 days', () => {
    expect(projectWeights({ 14: 100, 7: 99, 0: 98 })).toEqual(buildProjection(56));
  });

  test('the days count from today and from the latest weight, not the fitted one', () => {
    expect(projectWeights({ 17: 100, 10: 101, 3: 98 })).toEqual(buildProjection(56));
  });

  test.each([
    [97.8, 1],
    [97.75, 2],
  ])('a target of %d kg rounds to %d days', (targetWeightKg, dayCount) => {
    expect(projectWeights({ 14: 100, 7: 99, 0: 98 }, targetWeightKg)).toEqual(
      buildProjection(dayCount),
    );
  });

  test('the window includes the weight of 27 days ago', () => {
    expect(projectWeights({ 27: 100, 7: 99, 0: 98 }).status).toBe('projected');
  });

  test('the window excludes the weight of 28 days ago', () => {
    expect(projectWeights({ 28: 100, 7: 99, 0: 98 }).status).toBe('insufficient_data');
  });

  test('a weight dated after today is ignored', () => {
    expect(projectWeights({ 14: 100, 7: 99, 0: 98, [-1]: 80 })).toEqual(buildProjection(56));
  });

  test('no weights are insufficient', () => {
    expect(projectWeights({}).status).toBe('insufficient_data');
  });

  test.each([
    ['equalled', { 14: 92, 7: 91, 0: 90 }],
    ['passed with a rising trend', { 14: 87, 7: 88, 0: 89 }],
    ['passed by one weight older than the window', { 40: 89 }],
  ])('the target is reached when %s', (_, weights) => {
    expect(projectWeights(weights).status).toBe('target_reached');
  });

  test('a target that only an earlier weight met is not reached', () => {
    expect(projectWeights({ 14: 89, 7: 90, 0: 91 }).status).toBe('non_negative_slope');
  });

  test.each([90.1, 97.3, 100.7, 151 * 0.45359237])('equal weights of %d kg have no date', (kg) => {
    const weights = { 23: kg, 16: kg, 10: kg, 3: kg, 2: kg, 1: kg };
    expect(projectWeights(weights, 50).status).toBe('non_negative_slope');
  });

  test('730 days is projected', () => {
    expect(projectWeights({ 20: 102, 10: 101, 0: 100 }, 27)).toEqual(buildProjection(730));
  });

  test('731 days exceeds the horizon', () => {
    expect(projectWeights({ 20: 102, 10: 101, 0: 100 }, 26.9).status).toBe('exceeds_max_horizon');
  });
});

describe('computeWeightTrend', () => {
  test('counts the weights that the window still needs', () => {
    const trend = computeWeightTrend(buildWeights({ 40: 100, 0: 98 }), today);
    expect(trend).toMatchObject({ missingWeightCount: 2, slopeKgPerDay: null });
  });

  test.each([
    [13, true],
    [14, false],
  ])('weights that span %d days have isEarlyEstimate %s', (spanDays, expected) => {
    const weights = buildWeights({ [spanDays]: 100, 7: 99, 0: 98 });
    expect(computeWeightTrend(weights, today).isEarlyEstimate).toBe(expected);
  });
});
