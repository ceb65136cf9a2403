import type { Shot } from '@/core/records/shot';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';

import { loadShotWarnings } from './confirmShot';

const SAXENDA = { medicationId: 'saxenda', doseMg: 0.6 };
const VITAMIN = { medicationId: 'other', customName: 'B12', doseMg: 1 };

async function listWarningKinds(shot: Shot, options: TestOptions = {}): Promise<string[]> {
  const { database } = await createTestContext(options);
  const warnings = await database.read((db) => loadShotWarnings(db, shot));
  return warnings.map(({ kind }) => kind);
}

describe('a nearby shot', () => {
  it.each<[string, Shot, Shot]>([
    ['an hour earlier', buildShot('2027-01-11', { time: '07:00' }), buildShot('2027-01-11')],
    ['an hour later', buildShot('2027-01-11', { time: '09:00' }), buildShot('2027-01-11')],
    [
      'within the label’s minimum gap',
      buildShot('2027-01-08', { time: '08:01' }),
      buildShot('2027-01-11'),
    ],
    ['of another catalog medication', buildShot('2027-01-11', SAXENDA), buildShot('2027-01-11')],
    [
      'of a weekly medication the day before a daily one',
      buildShot('2027-01-10'),
      buildShot('2027-01-11', SAXENDA),
    ],
    [
      'of a daily medication 11 hours earlier',
      buildShot('2027-01-10', { ...SAXENDA, time: '21:00' }),
      buildShot('2027-01-11', SAXENDA),
    ],
    [
      'of the same custom name',
      buildShot('2027-01-11', { ...VITAMIN, customName: 'b12' }),
      buildShot('2027-01-11', VITAMIN),
    ],
  ])('raises a warning when it is %s', async (_description, storedShot, shot) => {
    expect(await listWarningKinds(shot, { shots: [storedShot] })).toEqual(['nearby_shot']);
  });

  it.each<[string, Shot, Shot]>([
    ['exactly the minimum gap earlier', buildShot('2027-01-08'), buildShot('2027-01-11')],
    [
      'of a daily medication 23 hours earlier',
      buildShot('2027-01-10', { ...SAXENDA, time: '09:00' }),
      buildShot('2027-01-11', SAXENDA),
    ],
    [
      'of an unrelated custom medication',
      buildShot('2027-01-11', VITAMIN),
      buildShot('2027-01-11'),
    ],
  ])('raises no warning when it is %s', async (_description, storedShot, shot) => {
    expect(await listWarningKinds(shot, { shots: [storedShot] })).toEqual([]);
  });

  it('is never the edited shot itself', async () => {
    const storedShot = buildShot('2027-01-11');
    const editedShot = { ...storedShot, takenAt: storedShot.takenAt + 60_000 };

    expect(await listWarningKinds(editedShot, { shots: [storedShot] })).toEqual([]);
  });
});

describe('the dose', () => {
  it.each([
    ['zepbound', 17.5],
    ['compounded_semaglutide', 25],
  ])('of %s is above the maximum at %d mg', async (medicationId, doseMg) => {
    const shot = buildShot('2027-01-11', { medicationId, doseMg });

    expect(await listWarningKinds(shot)).toEqual(['above_maximum']);
  });

  it.each([
    [2.4, ['skipped_step']],
    [0.5, []],
    [0.25, []],
  ])('of %d mg after 0.25 mg of Wegovy raises %j', async (doseMg, expected) => {
    const shots = [buildShot('2027-01-04', { medicationId: 'wegovy', doseMg: 0.25 })];
    const shot = buildShot('2027-01-11', { medicationId: 'wegovy', doseMg });

    expect(await listWarningKinds(shot, { shots })).toEqual(expected);
  });

  it('of a first shot is compared with the profile’s dose', async () => {
    const profile = buildProfile({ medication: buildMedication('wegovy'), doseMg: 0.25 });
    const shot = buildShot('2027-01-11', { medicationId: 'wegovy', doseMg: 2.4 });

    expect(await listWarningKinds(shot, { profile })).toEqual(['skipped_step']);
  });
});
