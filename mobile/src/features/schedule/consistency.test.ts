import fc from 'fast-check';

import { addDays, HOUR_MS, toLocalDate, toLocalInstant } from '@/core/dates';
import { predictNextShot } from '@/core/prediction';
import type { Shot } from '@/core/records/shot';
import { upsertSupply } from '@/db/supplyRepository';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { deleteShot, saveShot } from '@/features/shots/shotOperations';
import { loadSupplyUsages } from '@/features/supply/loadSupplyUsages';
import { buildShot } from '@dev/testing/records';
import { buildSupply, listReminderTimes } from '@dev/testing/schedules';
import { createTestContext, type TestContext } from '@dev/testing/testContext';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { loadSchedule } from './loadSchedule';

const SUPPLY_DOSE_COUNT = 30;

const daysAgoArbitrary = fc.integer({ min: 1, max: 40 });
const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constant('save'), daysAgo: daysAgoArbitrary }),
  fc.record({ type: fc.constant('save'), daysAgo: fc.constant(1) }),
  fc.record({ type: fc.constant('edit'), index: fc.nat(), daysAgo: daysAgoArbitrary }),
  fc.record({ type: fc.constant('delete'), index: fc.nat() }),
  fc.record({ type: fc.constant('advance_clock'), hours: fc.integer({ min: 1, max: 300 }) }),
  fc.record({ type: fc.constant('change_zone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies `command` to the app, and returns the model: the shots that the app should now hold. */
async function runCommand(context: TestContext, shots: Shot[], command: Command): Promise<Shot[]> {
  const now = context.clock.now();
  if (command.type === 'advance_clock' || command.type === 'change_zone') {
    if (command.type === 'change_zone') setTimeZone(command.timeZone);
    else context.clock.setNow(new Date(now.getTime() + command.hours * HOUR_MS));
    await rescheduleReminders(context);
    return shots;
  }

  const target = command.type === 'save' ? undefined : shots[command.index % shots.length];
  const otherShots = shots.filter((shot) => shot !== target);
  if (command.type === 'delete') {
    if (target) await deleteShot(context, target);
    return otherShots;
  }
  const shot = buildShot(addDays(toLocalDate(now), -command.daysAgo), target && { id: target.id });
  await saveShot(context, shot);
  return [...otherShots, shot];
}

async function expectConsistentState(context: TestContext, shots: Shot[]): Promise<void> {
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

  const [usage] = await context.database.read(loadSupplyUsages);
  expect(usage?.remainingCount).toBe(SUPPLY_DOSE_COUNT - shots.length);
}

it('keeps the prediction, the reminders and the supply consistent under random changes', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      setTimeZone('UTC');
      const supply = buildSupply({ doseCount: SUPPLY_DOSE_COUNT, refillLeadDays: null });
      const context = await createTestContext({
        now: '2027-03-01T10:00',
        seed: (db) => upsertSupply(db, supply),
      });
      let shots: Shot[] = [];
      for (const command of commands) {
        shots = await runCommand(context, shots, command);
        await expectConsistentState(context, shots);
      }
    }),
    { seed: 20270111, numRuns: 25 },
  );
});
