import { listMetricEntries } from '@/db/metricRepository';
import { buildMetric } from '@dev/testing/records';
import { createTestContext, type TestContext } from '@dev/testing/testContext';

import { loadLatestWeight } from './loadLatestWeight';
import { loadWeightDay } from './loadMetricDay';
import { deleteMetricEntry, revertMetricChange, saveMetricEntry } from './metricOperations';

const TODAY = '2027-01-11';
const YESTERDAY = '2027-01-10';

function readEntries({ database }: TestContext, date = TODAY) {
  return database.read((db) => listMetricEntries(db, date));
}

it('stores each addition as its own entry', async () => {
  const context = await createTestContext({ metrics: [buildMetric('water', 500, TODAY)] });

  await saveMetricEntry(context, buildMetric('water', 250, TODAY));

  expect(await readEntries(context)).toHaveLength(2);
});

it('detaches an edited entry from its import', async () => {
  const entry = { ...buildMetric('water', 500, TODAY), importId: 'import-1' };
  const context = await createTestContext({ metrics: [entry] });

  await saveMetricEntry(context, { ...entry, value: 600 });

  expect(await readEntries(context)).toEqual([{ ...entry, value: 600, importId: null }]);
});

it.each([
  ['a future date', buildMetric('water', 250, '2027-01-12'), { date: 'date_in_future' }],
  ['a negative amount', buildMetric('fiber', -1, TODAY), { value: 'negative_value' }],
  ['a weight under 20 kg', buildMetric('weight', 19.9, TODAY), { value: 'weight_out_of_range' }],
  ['a weight over 400 kg', buildMetric('weight', 400.1, TODAY), { value: 'weight_out_of_range' }],
  ['100,001 steps', buildMetric('steps', 100_001, TODAY), { value: 'steps_out_of_range' }],
])('rejects %s', async (_title, entry, fieldErrors) => {
  await expect(saveMetricEntry(await createTestContext(), entry)).rejects.toMatchObject({
    fieldErrors,
  });
});

describe('the step limit', () => {
  const storedEntry = buildMetric('steps', 60_000, TODAY);

  it('rejects an entry that takes the total of its date past the limit', async () => {
    const context = await createTestContext({ metrics: [storedEntry] });

    await expect(
      saveMetricEntry(context, buildMetric('steps', 40_001, TODAY)),
    ).rejects.toMatchObject({ fieldErrors: { value: 'steps_out_of_range' } });
  });

  it('accepts a total equal to the limit', async () => {
    const context = await createTestContext({ metrics: [storedEntry] });

    await saveMetricEntry(context, buildMetric('steps', 40_000, TODAY));

    expect(await readEntries(context)).toHaveLength(2);
  });

  it('does not count an edited entry twice', async () => {
    const context = await createTestContext({ metrics: [storedEntry] });

    await saveMetricEntry(context, { ...storedEntry, value: 70_000 });

    expect(await readEntries(context)).toMatchObject([{ value: 70_000 }]);
  });
});

describe('a weight', () => {
  const todayWeight = buildMetric('weight', 90, TODAY);
  const yesterdayWeight = buildMetric('weight', 91, YESTERDAY);

  it('replaces the weight of its date', async () => {
    const context = await createTestContext({ metrics: [todayWeight] });

    await saveMetricEntry(context, buildMetric('weight', 89, TODAY));

    expect(await readEntries(context)).toMatchObject([{ value: 89 }]);
  });

  it('keeps the replaced weight when the write fails', async () => {
    const context = await createTestContext({ metrics: [todayWeight] });
    context.connection.failingSqlPattern = /^insert/i;

    await expect(saveMetricEntry(context, buildMetric('weight', 89, TODAY))).rejects.toThrow();

    expect(await readEntries(context)).toEqual([todayWeight]);
  });

  it('is the latest by its date, not by when it was saved', async () => {
    const context = await createTestContext({ metrics: [todayWeight] });

    await saveMetricEntry(context, { ...yesterdayWeight, createdAt: todayWeight.createdAt + 1 });

    const { weight } = await context.database.read(loadLatestWeight);
    expect(weight).toEqual({ date: TODAY, weightKg: 90 });
  });

  it('is not compared with itself when moved to a later date', async () => {
    const metrics = [buildMetric('weight', 92, '2027-01-05'), yesterdayWeight];
    const { database } = await createTestContext({ metrics });

    const day = await database.read((db) => loadWeightDay(db, TODAY, yesterdayWeight.id));

    expect(day.precedingWeight?.weightKg).toBe(92);
  });

  it('returns to its date, as does the one it replaced, when a move is undone', async () => {
    const context = await createTestContext({ metrics: [yesterdayWeight, todayWeight] });
    const change = await saveMetricEntry(context, { ...yesterdayWeight, date: TODAY });

    await revertMetricChange(context, change);

    expect(await readEntries(context, YESTERDAY)).toEqual([yesterdayWeight]);
    expect(await readEntries(context, TODAY)).toEqual([todayWeight]);
  });
});

it('restores a deleted entry with its import', async () => {
  const entry = { ...buildMetric('protein', 30, TODAY), importId: 'import-1' };
  const context = await createTestContext({ metrics: [entry] });

  await revertMetricChange(context, await deleteMetricEntry(context, entry));

  expect(await readEntries(context)).toEqual([entry]);
});
