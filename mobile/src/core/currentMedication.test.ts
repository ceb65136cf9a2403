import { buildProfile, buildShot } from '@dev/testing/records';

import { detectMedicationChange } from './currentMedication';
import type { Shot } from './records/shot';

it.each<[Partial<Shot>, string]>([
  [{}, 'none'],
  [{ doseMg: 5 }, 'dose'],
  [{ medicationId: 'wegovy' }, 'medication'],
  [{ medicationId: 'other', customName: 'B12' }, 'other_medication'],
])('reports a newest shot of %j as "%s"', (overrides, expected) => {
  expect(detectMedicationChange(buildProfile(), buildShot('2027-01-11', overrides))).toBe(expected);
});

it('keeps a choice that the user made after the newest shot', () => {
  const shot = buildShot('2027-01-11', { doseMg: 5 });
  const profile = buildProfile({ medicationSetAt: shot.takenAt + 1 });

  expect(detectMedicationChange(profile, shot)).toBe('none');
});

it('matches custom names ignoring case', () => {
  const shot = buildShot('2027-01-11', { medicationId: 'other', customName: 'RETATRUTIDE' });
  const medication = { medicationId: 'other', customName: 'Retatrutide', form: shot.form };

  expect(detectMedicationChange(buildProfile({ medication }), shot)).toBe('none');
});
