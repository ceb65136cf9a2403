import type { Profile } from '@/core/records/profile';
import { findProfile } from '@/db/profileRepository';
import { createMedicationInput } from '@/features/medication/medicationInput';
import { saveRegimen } from '@/features/settings/saveRegimen';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { createTestContext, type TestContext } from '@dev/testing/testContext';

import { deleteShot, saveShot } from './shotOperations';

/** Saves and deletes a 15 mg Mounjaro shot, and returns the resulting profile. */
async function saveAndDeleteShot(context: TestContext) {
  const shot = buildShot('2027-01-11', { medicationId: 'mounjaro', doseMg: 15, time: '10:30' });
  await saveShot(context, shot);
  await deleteShot(context, shot);
  return context.database.read(findProfile);
}

describe('deleting a mistaken shot', () => {
  it('restores the medication and dose from onboarding', async () => {
    const profile = await saveAndDeleteShot(await createTestContext());

    expect(profile).toMatchObject({ medication: { medicationId: 'zepbound' }, doseMg: 2.5 });
  });

  it('restores a dose that was set in Settings after the previous shot', async () => {
    const context = await createTestContext({ shots: [buildShot('2027-01-04', { doseMg: 10 })] });
    const medication = createMedicationInput(context.formatter, buildMedication('zepbound'), 5);
    await saveRegimen(context, { medication, intervalDays: 7 });

    expect(await saveAndDeleteShot(context)).toMatchObject({ doseMg: 5 });
  });

  it('leaves a user who had not started without a medication', async () => {
    const profile = buildProfile({ medication: null, doseMg: null });

    expect(await saveAndDeleteShot(await createTestContext({ profile }))).toMatchObject({
      medication: null,
      doseMg: null,
    });
  });
});

describe('correcting a dose behind a declined one-off shot', () => {
  async function correctDose() {
    const shot = buildShot('2027-01-07', { doseMg: 15 });
    const requestConfirmation = jest.fn(async () => false);
    const context = { ...(await createTestContext()), requestConfirmation };
    await saveShot(context, shot);
    await saveShot(context, buildShot('2027-01-09', { medicationId: 'other', customName: 'B12' }));
    await saveShot(context, { ...shot, doseMg: 5 });
    return context;
  }

  it('corrects the current dose', async () => {
    const { database } = await correctDose();

    expect(await database.read(findProfile)).toMatchObject({ doseMg: 5 });
  });

  it('does not repeat the question', async () => {
    expect((await correctDose()).requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

it('says that a shot of another medication has reset a custom schedule', async () => {
  const context = await createTestContext({ profile: buildProfile({ intervalDays: 14 }) });

  await saveShot(context, buildShot('2027-01-11', { medicationId: 'mounjaro' }));

  expect(context.toastStore.getState().toasts[0]?.message).toMatch(/schedule was reset/);
});

describe('a custom schedule that a shot of another medication replaced', () => {
  const SCHEDULE = {
    scheduleMode: 'weekdays',
    scheduleWeekdays: [4],
    historyStartDate: '2026-12-01',
    movedDose: { afterDate: '2027-01-07', date: '2027-01-15' },
    reminderLeadHours: 24,
  } satisfies Partial<Profile>;
  const MISTAKEN_SHOT = buildShot('2027-01-11', { medicationId: 'saxenda', doseMg: 0.6 });

  async function saveMistakenShot(shots = [buildShot('2027-01-07')]) {
    const context = await createTestContext({ profile: buildProfile(SCHEDULE), shots });
    await saveShot(context, MISTAKEN_SHOT);
    return context;
  }

  it('returns when that shot is deleted days later', async () => {
    const context = await saveMistakenShot();
    context.clock.setNow(new Date('2027-01-16T09:00'));

    await deleteShot(context, MISTAKEN_SHOT);

    expect(await context.database.read(findProfile)).toMatchObject(SCHEDULE);
  });

  it('returns when that shot was the only one and is deleted', async () => {
    const context = await saveMistakenShot([]);

    await deleteShot(context, MISTAKEN_SHOT);

    expect(await context.database.read(findProfile)).toMatchObject(SCHEDULE);
  });

  it('returns when that shot is edited to the previous medication', async () => {
    const context = await saveMistakenShot();

    await saveShot(context, { ...MISTAKEN_SHOT, medicationId: 'zepbound', doseMg: 2.5 });

    expect(await context.database.read(findProfile)).toMatchObject(SCHEDULE);
  });

  it('returns after a second mistaken medication', async () => {
    const context = await saveMistakenShot();
    await saveShot(context, { ...MISTAKEN_SHOT, medicationId: 'wegovy' });

    await deleteShot(context, MISTAKEN_SHOT);

    expect(await context.database.read(findProfile)).toMatchObject(SCHEDULE);
  });

  it('does not return when the user switches back weeks later', async () => {
    const context = await saveMistakenShot();
    context.clock.setNow(new Date('2027-02-01T12:00'));

    await saveShot(context, buildShot('2027-02-01'));

    expect(await context.database.read(findProfile)).toMatchObject({ scheduleMode: 'history' });
  });
});
