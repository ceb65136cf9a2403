import { listDates } from '@/core/dates';
import type { Profile } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import type { SkippedDose } from '@/core/records/skippedDose';
import { upsertProfile } from '@/db/profileRepository';
import { upsertShot } from '@/db/shotRepository';
import { insertSkippedDose } from '@/db/skippedDoseRepository';
import { openTestDatabase } from '@dev/testing/nodeConnection';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { buildDateSeries, buildSkippedDose } from '@dev/testing/schedules';

import { loadSchedule } from './loadSchedule';

async function loadStoredSchedule(
  shots: Shot[],
  profile: Partial<Profile> = {},
  skippedDoses: SkippedDose[] = [],
) {
  const database = await openTestDatabase();
  return database.write(async (db) => {
    await upsertProfile(db, buildProfile(profile));
    for (const shot of shots) await upsertShot(db, shot);
    for (const skippedDose of skippedDoses) await insertSkippedDose(db, skippedDose);
    return loadSchedule(db);
  });
}

function buildOtherShot(date: string, customName: string): Shot {
  return buildShot(date, { medicationId: 'other', customName });
}

const TEN_DAY_SHOTS = buildDateSeries('2026-12-01', [10, 10]).map((date) => buildShot(date));

it('is null for a user who has not started', async () => {
  expect(await loadStoredSchedule([], { medication: null, doseMg: null })).toBeNull();
});

it('never lets daily history set the interval of a weekly medication', async () => {
  const dailyShots = listDates({ from: '2027-01-01', to: '2027-01-09' }).map((date) =>
    buildShot(date, { medicationId: 'saxenda' }),
  );
  const shots = [...dailyShots, buildShot('2027-01-10', { medicationId: 'wegovy' })];
  const schedule = await loadStoredSchedule(shots, { medication: buildMedication('wegovy') });
  expect(schedule?.nextDate).toBe('2027-01-17');
});

it('is null when the newest catalog shot is of another medication', async () => {
  const shots = [...TEN_DAY_SHOTS, buildShot('2026-12-28', { medicationId: 'wegovy' })];
  expect(await loadStoredSchedule(shots)).toBeNull();
});

it('ignores the shots before a switch away and back', async () => {
  const shots = [
    ...TEN_DAY_SHOTS,
    buildShot('2026-12-26', { medicationId: 'wegovy' }),
    buildShot('2026-12-31'),
  ];
  expect((await loadStoredSchedule(shots))?.recurrence).toEqual({
    basis: 'default',
    intervalDays: 7,
  });
});

it('does not treat a one-off shot of another name as a switch', async () => {
  const shots = [...TEN_DAY_SHOTS, buildOtherShot('2026-12-26', 'B12')];
  expect((await loadStoredSchedule(shots))?.nextDate).toBe('2026-12-31');
});

it('matches a custom name ignoring case, behind many one-off shots', async () => {
  const oneOffShots = listDates({ from: '2027-01-02', to: '2027-02-28' }).map((date) =>
    buildOtherShot(date, 'B12'),
  );
  const schedule = await loadStoredSchedule(
    [buildOtherShot('2027-01-01', 'ÉTUDE'), ...oneOffShots],
    {
      medication: { medicationId: 'other', customName: 'étude', form: 'injection' },
    },
  );
  expect(schedule?.nextDate).toBe('2027-01-08');
});

it('ignores a skipped dose of another medication', async () => {
  const skippedDoses = [buildSkippedDose('2026-12-31', 'wegovy')];
  expect((await loadStoredSchedule(TEN_DAY_SHOTS, {}, skippedDoses))?.nextDate).toBe('2026-12-31');
});
