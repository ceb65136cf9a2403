import { MEDICATION_PROFILES, type MedicationProfile } from './catalog/profiles';
import { DAYS_PER_WEEK } from './dates';
import type { QuizAnswers, QuizOption } from './records/quizResult';

/**
 * The points that a medication earns for each criterion that it meets. `aim` exceeds the sum of
 * the preferences, so a medication approved for the user's aim outranks every one that is not.
 * Side-effect rates and weight loss earn nothing, because they come from different trials.
 */
export const CRITERION_POINTS = {
  aim: 10,
  form: 3,
  frequency: 2,
  heart: 2,
  sleep_apnea: 2,
  kidney: 2,
  liver: 2,
  gradual_steps: 1,
} as const;

export type Criterion = keyof typeof CRITERION_POINTS;

const GRADUAL_STEP_DAYS = 4 * DAYS_PER_WEEK;

export interface MedicationMatch {
  profile: MedicationProfile;
  /** 1 is best. Medications with equal points share a rank. */
  rank: number;
  points: number;
  metCriteria: Criterion[];
  /** The aim and the stated preferences that the medication does not meet. */
  unmetCriteria: Criterion[];
}

type SafetyQuestion = 'thyroid' | 'allergy' | 'pregnancy';
export type SafetyConcern = SafetyQuestion | Extract<QuizOption<'stomach'>, 'gastroparesis'>;

const SAFETY_QUESTIONS: readonly SafetyQuestion[] = ['thyroid', 'allergy', 'pregnancy'];

/** Returns the criteria that `answers` make relevant, each with whether `profile` meets it. */
function checkCriteria(profile: MedicationProfile, answers: QuizAnswers): [Criterion, boolean][] {
  const isApprovedForAim = answers.aim === 'both' || answers.aim === profile.aim;
  const frequency = profile.frequencyDays === 1 ? 'daily' : 'weekly';
  const checks: [Criterion, boolean][] = [['aim', isApprovedForAim]];

  if (answers.form !== 'any') checks.push(['form', answers.form === profile.form]);
  if (answers.frequency !== 'any') checks.push(['frequency', answers.frequency === frequency]);
  if (answers.stomach === 'sensitive') {
    checks.push(['gradual_steps', profile.minimumStepDays >= GRADUAL_STEP_DAYS]);
  }
  for (const condition of profile.conditions) {
    if (isApprovedForAim && answers.conditions.includes(condition)) checks.push([condition, true]);
  }
  return checks;
}

function scoreMedication(profile: MedicationProfile, answers: QuizAnswers) {
  const checks = checkCriteria(profile, answers);
  const metCriteria = checks.filter(([, isMet]) => isMet).map(([criterion]) => criterion);
  const unmetCriteria = checks.filter(([, isMet]) => !isMet).map(([criterion]) => criterion);
  const points = metCriteria.reduce((sum, criterion) => sum + CRITERION_POINTS[criterion], 0);
  return { profile, points, metCriteria, unmetCriteria };
}

/** Returns every profiled medication, best match first and alphabetical within a rank. */
export function rankMedications(answers: QuizAnswers): MedicationMatch[] {
  const scores = MEDICATION_PROFILES.map((profile) => scoreMedication(profile, answers)).sort(
    (first, second) =>
      second.points - first.points || first.profile.name.localeCompare(second.profile.name),
  );
  return scores.map((score) => ({
    ...score,
    rank: scores.findIndex(({ points }) => points === score.points) + 1,
  }));
}

/** Returns the answers that call for a provider's advice first. "Not sure" counts as a yes. */
export function listSafetyConcerns(answers: QuizAnswers): SafetyConcern[] {
  const concerns = SAFETY_QUESTIONS.filter((question) => answers[question] !== 'no');
  return answers.stomach === 'gastroparesis' ? [...concerns, 'gastroparesis'] : concerns;
}
