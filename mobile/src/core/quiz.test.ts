import fc from 'fast-check';

import { listSafetyConcerns, rankMedications } from './quiz';
import { QUIZ_OPTIONS, type QuizAnswers } from './records/quizResult';

const neutralAnswers: QuizAnswers = {
  aim: 'weight',
  form: 'any',
  frequency: 'any',
  stomach: 'steady',
  conditions: [],
  thyroid: 'no',
  allergy: 'no',
  pregnancy: 'no',
};

function listBestIds(changes: Partial<QuizAnswers>): string[] {
  return rankMedications({ ...neutralAnswers, ...changes })
    .filter(({ rank }) => rank === 1)
    .map(({ profile }) => profile.id);
}

test.each<[Partial<QuizAnswers>, string[]]>([
  [{}, ['saxenda', 'wegovy', 'zepbound']],
  [{ frequency: 'daily' }, ['saxenda']],
  [{ stomach: 'sensitive' }, ['wegovy', 'zepbound']],
  [{ conditions: ['sleep_apnea'] }, ['zepbound']],
  [{ conditions: ['heart'] }, ['wegovy']],
  [{ aim: 'diabetes', form: 'oral' }, ['rybelsus']],
  [{ aim: 'diabetes', conditions: ['kidney'] }, ['ozempic']],
])('the best matches for %j are %j', (changes, expectedIds) => {
  expect(listBestIds(changes)).toEqual(expectedIds);
});

test('a match lists the criteria behind its points', () => {
  const matches = rankMedications({ ...neutralAnswers, form: 'oral', frequency: 'daily' });

  expect(matches.find(({ profile }) => profile.id === 'rybelsus')).toMatchObject({
    rank: 4,
    points: 5,
    metCriteria: ['form', 'frequency'],
    unmetCriteria: ['aim'],
  });
});

test('no preference lifts a medication above one that is approved for the aim', () => {
  const preferences = fc.record({
    aim: fc.constantFrom('weight' as const, 'diabetes' as const),
    form: fc.constantFrom(...QUIZ_OPTIONS.form),
    frequency: fc.constantFrom(...QUIZ_OPTIONS.frequency),
    stomach: fc.constantFrom(...QUIZ_OPTIONS.stomach),
    conditions: fc.subarray([...QUIZ_OPTIONS.conditions]),
  });

  fc.assert(
    fc.property(preferences, (changes) => {
      const approvals = rankMedications({ ...neutralAnswers, ...changes }).map(
        ({ profile }) => profile.aim === changes.aim,
      );
      expect(approvals).toHaveLength(7);
      expect(approvals.lastIndexOf(true)).toBeLessThan(approvals.indexOf(false));
    }),
    { seed: 6 },
  );
});

test.each<[Partial<QuizAnswers>, string[]]>([
  [{}, []],
  [{ thyroid: 'yes' }, ['thyroid']],
  [{ allergy: 'unsure', pregnancy: 'yes' }, ['allergy', 'pregnancy']],
  [{ stomach: 'gastroparesis' }, ['gastroparesis']],
])('the safety concerns for %j are %j', (changes, expected) => {
  expect(listSafetyConcerns({ ...neutralAnswers, ...changes })).toEqual(expected);
});
