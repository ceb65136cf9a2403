import { CATALOG } from './catalog';
import { MEDICATION_PROFILES, TREATMENT_AIMS } from './profiles';
import { QUIZ_OPTIONS } from '../records/quizResult';
import { STANDARD_SIDE_EFFECT_KINDS } from '../records/sideEffect';

test('exactly the ranked medications have a profile', () => {
  const expectedIds = CATALOG.filter(({ isRanked }) => isRanked).map(({ id }) => id);

  expect(MEDICATION_PROFILES.map(({ id }) => id)).toEqual(expectedIds);
});

describe.each(MEDICATION_PROFILES)('$name', (profile) => {
  test('uses known aims, conditions and side-effect kinds', () => {
    const kinds = profile.sideEffects.map(({ kind }) => kind);

    expect(TREATMENT_AIMS).toContain(profile.aim);
    expect(QUIZ_OPTIONS.conditions).toEqual(expect.arrayContaining(profile.conditions));
    expect(STANDARD_SIDE_EFFECT_KINDS).toEqual(expect.arrayContaining(kinds));
  });

  test('reports results only at its own dose steps', () => {
    const trialDoses = profile.trials.flatMap(({ results }) => results.map(({ doseMg }) => doseMg));

    expect(profile.doseStepsMg).toEqual(
      expect.arrayContaining([profile.sideEffectDoseMg, ...trialDoses]),
    );
  });

  test('has a weight trial exactly when it is approved for weight', () => {
    expect(profile.trials.length > 0).toBe(profile.aim === 'weight');
  });
});
