import fc from 'fast-check';

import { addDays, ALL_DATES, HOUR_MS, toLocalDate, toLocalInstant } from '@/core/dates';
import { predictNextShot } from '@/core/prediction';
import type { MetricEntry } from '@/core/records/metric';
import type { Shot } from '@/core/records/shot';
import { listDailyTotals } from '@/db/metricRepository';
import { findProfile } from '@/db/profileRepository';
import { upsertSupply } from '@/db/supplyRepository';
import { listWeights } from '@/db/weightRepository';
import {
  deleteMetricEntry,
  revertMetricChange,
  saveMetricEntry,
} from '@/features/metrics/metricOperations';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { deleteShot, saveShot } from '@/features/shots/shotOperations';
import { loadSupplyUsages } from '@/features/supply/loadSupplyUsages';
import { buildMetric, buildShot } from '@dev/testing/records';
import { buildSupply, listReminderTimes } from '@dev/testing/schedules';
import { createTestContext, type TestContext } from '@dev/testing/testContext';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { loadSchedule } from './loadSchedule';

const SUPPLY_DOSE_COUNT = 40;
const ONBOARDING_DOSE_MG = 2.5;

/** The records that the app should hold. */
interface Records {
  shots: Shot[];
  metrics: MetricEntry[];
}

interface Model extends Records {
  /** Reverses the last change to the records, if it offers Undo, and returns the earlier records. */
  undo?: () => Promise<Records>;
}

const index = fc.nat();
const shotFields = {
  daysAgo: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constant(1)),
  doseMg: fc.constantFrom(2.5, 5, 15),
};
const metricFields = {
  metricType: fc.constantFrom('water', 'protein', 'weight'),
  daysAgo: fc.integer({ min: 0, max: 2 }),
  value: fc.integer({ min: 20, max: 400 }),
};

/** A save with an `index` edits the record at that index, modulo the record count. */
const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constant('save_shot'), index: fc.constant(null), ...shotFields }),
  fc.record({
    type: fc.constant('save_shot'),
    index: fc.option(index, { freq: 2 }),
    ...shotFields,
  }),
  fc.record({ type: fc.constant('delete_shot'), index }),
  fc.record({ type: fc.constant('save_metric'), index: fc.constant(null), ...metricFields }),
  fc.record({
    type: fc.constant('save_metric'),
    index: fc.option(index, { freq: 2 }),
    ...metricFields,
  }),
  fc.record({ type: fc.constant('delete_metric'), index }),
  { arbitrary: fc.record({ type: fc.constant('undo') }), weight: 2 },
  fc.record({ type: fc.constant('advance_clock'), hours: fc.integer({ min: 1, max: 300 }) }),
  fc.record({ type: fc.constant('change_zone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type CommandOf<Type> = Extract<Command, { type: Type }>;

function findTarget<Item>(items: readonly Item[], targetIndex: number | null): Item | undefined {
  return targetIndex === null ? undefined : items[targetIndex % items.length];
}

function getPastDate({ clock }: TestContext, daysAgo: number): string {
  return addDays(toLocalDate(clock.now()), -daysAgo);
}

/** Presses Undo on the visible toast, and waits for the operation that it starts. */
async function pressUndo({ toastStore }: TestContext): Promise<void> {
  toastStore
    .getState()
    .toasts.find(({ action }) => action)
    ?.action?.onPress();
  await new Promise((resolve) => setTimeout(resolve));
}

async function runShotCommand(
  context: TestContext,
  model: Model,
  command: CommandOf<'save_shot' | 'delete_shot'>,
): Promise<Model> {
  const target = findTarget(model.shots, command.index);
  const shots = model.shots.filter((shot) => shot !== target);
  if (command.type === 'delete_shot') {
    if (!target) return model;
    await deleteShot(context, target);
    return { ...model, shots, undo: () => pressUndo(context).then(() => model) };
  }
  const shot = buildShot(getPastDate(context, command.daysAgo), {
    doseMg: command.doseMg,
    ...(target && { id: target.id }),
  });
  await saveShot(context, shot);
  return { metrics: model.metrics, shots: [...shots, shot] };
}

async function runMetricCommand(
  context: TestContext,
  model: Model,
  command: CommandOf<'save_metric' | 'delete_metric'>,
): Promise<Model> {
  const target = findTarget(model.metrics, command.index);
  const others = model.metrics.filter((entry) => entry !== target);
  if (command.type === 'delete_metric') {
    if (!target) return model;
    const change = await deleteMetricEntry(context, target);
    return {
      ...model,
      metrics: others,
      undo: () => revertMetricChange(context, change).then(() => model),
    };
  }
  const entry = {
    ...buildMetric(command.metricType, command.value, getPastDate(context, command.daysAgo)),
    ...(target && { id: target.id, type: target.type }),
  };
  const change = await saveMetricEntry(context, entry);
  const isReplaced = ({ type, date }: MetricEntry) =>
    entry.type === 'weight' && type === 'weight' && date === entry.date;
  return {
    ...model,
    metrics: [...others.filter((other) => !isReplaced(other)), entry],
    undo: () => revertMetricChange(context, change).then(() => model),
  };
}

/** Applies `command` to the app, and returns the model that the app should now match. */
async function runCommand(context: TestContext, model: Model, command: Command): Promise<Model> {
  switch (command.type) {
    case 'save_shot':
    case 'delete_shot':
      return runShotCommand(context, model, command);
    case 'save_metric':
    case 'delete_metric':
      return runMetricCommand(context, model, command);
    case 'undo':
      return model.undo ? { ...(await model.undo()), undo: undefined } : model;
    case 'advance_clock':
      context.clock.setNow(new Date(context.clock.now().getTime() + command.hours * HOUR_MS));
      break;
    case 'change_zone':
      setTimeZone(command.timeZone);
  }
  // The app reschedules on each foreground.
  await rescheduleReminders(context);
  return model;
}

async function expectPredictionAndReminders(
  context: TestContext,
  { shots }: Records,
): Promise<void> {
  const expectedDate = predictNextShot({
    shotDates: shots.map(({ localDate }) => localDate),
    baseIntervalDays: 7,
    minimumGapDays: 3,
  })?.nextDate;
  expect((await context.database.read(loadSchedule))?.nextDate).toBe(expectedDate);

  const now = context.clock.now();
  const isUpcoming = expectedDate !== undefined && toLocalInstant(expectedDate, '09:00') > now;
  expect(listReminderTimes(context.notifier)[0] === `${expectedDate} 09:00`).toBe(isUpcoming);
  expect(context.notifier.scheduled.filter(({ date }) => date <= now)).toEqual([]);
}

async function expectCurrentDose({ database }: TestContext, { shots }: Records): Promise<void> {
  const newestInstant = Math.max(...shots.map(({ takenAt }) => takenAt));
  const newestDoses = shots
    .filter(({ takenAt }) => takenAt === newestInstant)
    .map(({ doseMg }) => doseMg);
  const expectedDoses = shots.length === 0 ? [ONBOARDING_DOSE_MG] : newestDoses;
  expect(expectedDoses).toContain((await database.read(findProfile))?.doseMg);
}

async function expectSupplyCount({ database }: TestContext, { shots }: Records): Promise<void> {
  const [usage] = await database.read(loadSupplyUsages);
  expect(usage?.remainingCount).toBe(SUPPLY_DOSE_COUNT - shots.length);
}

async function expectDailyTotals({ database }: TestContext, { metrics }: Records): Promise<void> {
  const expectedTotals: Record<string, number> = {};
  for (const { type, date, value } of metrics) {
    expectedTotals[`${type} ${date}`] = (expectedTotals[`${type} ${date}`] ?? 0) + value;
  }
  const totals = await database.read((db) => listDailyTotals(db, ALL_DATES));
  const weights = await database.read((db) => listWeights(db, ALL_DATES));
  const actualEntries = [
    ...totals.map(({ type, date, total }) => [`${type} ${date}`, total]),
    ...weights.map(({ date, weightKg }) => [`weight ${date}`, weightKg]),
  ];
  expect(actualEntries.sort()).toEqual(Object.entries(expectedTotals).sort());
}

it('keeps the prediction, reminders, dose, supply and totals consistent under random changes', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, {
    minLength: 20,
    maxLength: SUPPLY_DOSE_COUNT,
  });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      setTimeZone('UTC');
      const supply = buildSupply({ doseCount: SUPPLY_DOSE_COUNT, refillLeadDays: null });
      const context = await createTestContext({
        now: '2027-03-01T10:00',
        seed: (db) => upsertSupply(db, supply),
      });
      let model: Model = { shots: [], metrics: [] };
      for (const command of commands) {
        model = await runCommand(context, model, command);
        await expectPredictionAndReminders(context, model);
        await expectCurrentDose(context, model);
        await expectSupplyCount(context, model);
        await expectDailyTotals(context, model);
      }
    }),
    { seed: 20270111, numRuns: 25 },
  );
});
