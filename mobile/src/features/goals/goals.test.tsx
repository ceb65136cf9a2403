import { screen } from '@testing-library/react-native';

import { addDays } from '@/core/dates';
import type { Goal } from '@/core/records/goal';
import { findGoal } from '@/db/goalRepository';
import { buildMetric, buildProfile } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

const goal: Goal = { targetWeightKg: 90, dailyTargets: { water: 2000 }, createdAt: 1 };

/** The last weight is today's. */
function buildWeights(weightsKg: number[], intervalDays = 7) {
  return weightsKg.map((weightKg, index) =>
    buildMetric(
      'weight',
      weightKg,
      addDays('2027-01-11', (index + 1 - weightsKg.length) * intervalDays),
    ),
  );
}

describe('projection', () => {
  test('100, 99 and 98 kg a week apart reach 90 kg in 56 days', async () => {
    await renderApp({ url: '/progress', goal, metrics: buildWeights([100, 99, 98]) });
    await pressControl('Goals');
    expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('90');
    expect(screen.getByText('Around March 8 at your current pace')).toBeVisible();
    expect(screen.queryByText(/early estimate/)).toBeNull();
  });

  test('a rising trend has no projected date', async () => {
    await renderApp({ url: '/goals', goal, metrics: buildWeights([98, 99, 100]) });
    expect(screen.getByText('No projected date at current pace')).toBeVisible();
  });

  test('a reached target has no date and congratulates', async () => {
    await renderApp({ url: '/goals', goal, metrics: buildWeights([92, 91, 90]) });
    expect(screen.getByText('No projected date at current pace')).toBeVisible();
    expect(screen.getByText(/Congratulations/)).toBeVisible();
  });

  test.each([
    ['Log 2 more weights to see a projected date', buildWeights([100])],
    ['More than 2 years', buildWeights([100.02, 100.01, 100])],
    ['This is an early estimate, from under 2 weeks of weights.', buildWeights([100, 99, 98], 3)],
  ])('says “%s”', async (expectedText, metrics) => {
    await renderApp({ url: '/goals', goal, metrics });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('follows the target as it is typed', async () => {
    await renderApp({ url: '/goals', goal, metrics: buildWeights([100, 99, 98]) });
    await enterText('Target weight', '97');
    expect(screen.getByText('Around January 18 at your current pace')).toBeVisible();
  });
});

describe('form', () => {
  test('a saved goal shows on Progress', async () => {
    await renderApp({ url: '/progress', metrics: buildWeights([100, 98]) });
    await pressControl(/Set a goal/);
    await enterText('Target weight', '90');
    await pressControl('Save goals');
    expect(screen.getByRole('button', { name: /Goal 90 kg/ })).toHaveTextContent(/8 kg to go/);
  });

  test('typed targets are stored in metric units', async () => {
    const profile = buildProfile({ weightUnit: 'lb', waterUnit: 'oz' });
    const app = await renderApp({ url: '/goals', profile });
    await enterText('Target weight', '175');
    await enterText('Water, oz a day', '80');
    await pressControl('Save goals');
    expect(await app.database.read(findGoal)).toMatchObject({
      targetWeightKg: 175 * 0.45359237,
      dailyTargets: { water: 80 * 29.5735 },
    });
  });

  test('saving in other units leaves unedited values unchanged', async () => {
    const profile = buildProfile({ weightUnit: 'st', waterUnit: 'oz' });
    const app = await renderApp({ url: '/goals', profile, goal });
    await enterText('Protein, g a day', '100');
    await pressControl('Save goals');
    expect(await app.database.read(findGoal)).toEqual({
      ...goal,
      dailyTargets: { water: 2000, protein: 100 },
    });
  });

  test('an emptied field removes its target', async () => {
    const app = await renderApp({ url: '/goals', goal });
    await enterText('Target weight', '');
    await enterText('Water, ml a day', '');
    await pressControl('Save goals');
    expect(await app.database.read(findGoal)).toEqual({
      ...goal,
      targetWeightKg: null,
      dailyTargets: {},
    });
  });

  test.each([
    ['Target weight', '5', 'Enter a weight between 20 kg and 400 kg.'],
    ['Water, ml a day', '0', 'Enter a target above 0, or leave it empty.'],
    ['Fiber, g a day', '12abc', 'Enter a number.'],
    ['Steps, steps a day', '100001', 'A day can have at most 100,000 steps.'],
  ])('%s of %s is refused', async (label, text, expectedError) => {
    const app = await renderApp({ url: '/goals' });
    await enterText(label, text);
    await pressControl('Save goals');
    expect(screen.getByText(expectedError)).toBeVisible();
    expect(await app.database.read(findGoal)).toBeNull();
  });

  test('a failed save is shown and keeps the typed values', async () => {
    const app = await renderApp({ url: '/goals' });
    await enterText('Target weight', '90');
    app.connection.failingSqlPattern = /insert into "goal"/;
    await pressControl('Save goals');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('90');
  });
});
