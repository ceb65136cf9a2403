import type { MedicationProfile, TreatmentAim } from '@/core/catalog/profiles';
import type { Criterion, SafetyConcern } from '@/core/quiz';
import type { QuizOption, QuizQuestion } from '@/core/records/quizResult';

import { pluralize } from './plural';

type QuestionTexts = {
  [Question in QuizQuestion]: {
    title: string;
    hint: string;
    options: Record<QuizOption<Question>, string>;
  };
};

const safetyOptions = { no: 'No', yes: 'Yes', unsure: 'I’m not sure' };

const questions: QuestionTexts = {
  aim: {
    title: 'What do you want help with?',
    hint: 'Each medication is approved for one of these.',
    options: { weight: 'Losing weight', diabetes: 'Type 2 diabetes', both: 'Both' },
  },
  form: {
    title: 'Shot or pill?',
    hint: 'Shots go just under the skin. Pills are taken in the morning, 30 minutes before food.',
    options: { injection: 'I’d prefer a shot', oral: 'I’d prefer a pill', any: 'Either is fine' },
  },
  frequency: {
    title: 'How often would you like to take it?',
    hint: 'Choose the routine that’s easier for you to keep.',
    options: { weekly: 'Once a week', daily: 'Every day', any: 'Either is fine' },
  },
  stomach: {
    title: 'How sensitive is your stomach?',
    hint: 'All of these medications can cause nausea and other stomach trouble.',
    options: {
      steady: 'It’s usually fine',
      sensitive: 'It gets upset easily',
      gastroparesis: 'I have gastroparesis (slow stomach emptying)',
    },
  },
  conditions: {
    title: 'Do you have any of these?',
    hint: 'Some medications are also approved for them. Choose all that apply.',
    options: {
      heart: 'Heart or blood vessel disease',
      sleep_apnea: 'Obstructive sleep apnea',
      kidney: 'Chronic kidney disease',
      liver: 'MASH (a fatty liver disease)',
    },
  },
  thyroid: {
    title: 'Have you or a family member had medullary thyroid cancer or MEN 2?',
    hint: 'MEN 2 is multiple endocrine neoplasia type 2, an inherited condition.',
    options: safetyOptions,
  },
  allergy: {
    title: 'Have you had a serious allergic reaction to a GLP-1 medication?',
    hint: 'For example a swollen face or throat, trouble breathing, or a severe rash.',
    options: safetyOptions,
  },
  pregnancy: {
    title: 'Are you pregnant, breastfeeding or planning a pregnancy?',
    hint: 'Your answers stay on this phone.',
    options: safetyOptions,
  },
};

const concerns: Record<SafetyConcern, string> = {
  thyroid:
    'None of these medications should be used with medullary thyroid cancer or MEN 2 in you or your family.',
  allergy: 'A medication must not be used after a serious allergic reaction to it.',
  pregnancy:
    'These medications aren’t used for weight during pregnancy. Semaglutide is stopped 2 months before a planned pregnancy, and its pills aren’t for use while breastfeeding.',
  gastroparesis: 'These medications aren’t advised with severe gastroparesis.',
};

const aimNames: Record<TreatmentAim, string> = {
  weight: 'weight management',
  diabetes: 'type 2 diabetes',
};

const criterionNames: Record<Criterion, string> = {
  aim: 'Approved for your aim',
  form: 'Shot or pill, as you prefer',
  frequency: 'As often as you prefer',
  heart: 'Also approved to lower heart risk',
  sleep_apnea: 'Also approved for sleep apnea',
  kidney: 'Also approved to protect the kidneys',
  liver: 'Also approved for MASH with scarring',
  gradual_steps: 'At least 4 weeks to adjust to each dose',
};

function describeCriterion(criterion: Criterion, profile: MedicationProfile, isMet: boolean) {
  const preference = isMet ? 'as you prefer' : 'not what you chose';
  switch (criterion) {
    case 'aim':
      return `Approved for ${aimNames[profile.aim]}`;
    case 'form':
      return `${profile.form === 'oral' ? 'A pill' : 'A shot'}, ${preference}`;
    case 'frequency':
      return `${profile.frequencyDays === 1 ? 'Daily' : 'Weekly'}, ${preference}`;
    case 'gradual_steps':
      return isMet ? criterionNames.gradual_steps : 'The dose can go up every week';
    default:
      return criterionNames[criterion];
  }
}

export const quizText = {
  title: 'Match quiz',
  questions,
  concerns,
  criterionNames,
  describeCriterion,
  progress: (questionNumber: number, questionCount: number) =>
    `Question ${questionNumber} of ${questionCount}`,
  intro: {
    title: 'Find medications to ask about',
    message:
      'Answer eight questions to see how seven medications fit your aim and routine. Your answers stay on this phone.',
    start: 'Start the quiz',
  },
  noneOfThese: 'None of these',
  next: 'Next',
  finish: 'See my matches',
  retake: 'Retake the quiz',
  resultTitle: 'Your matches',
  takenOn: (date: string) => `Answered ${date}. Equal scores share a place.`,
  providerFirst: 'Talk to your provider first',
  points: (pointCount: number) => pluralize(pointCount, 'point').replace(' ', '\u00a0'),
  /** Each medication is approved for exactly one aim, so `approvedAim` determines the other. */
  notApproved: (approvedAim: TreatmentAim) =>
    `Not approved for ${aimNames[approvedAim === 'weight' ? 'diabetes' : 'weight']}`,
  weightPill:
    'Wegovy also comes as a daily pill that is approved for weight management. This quiz doesn’t rank it, so ask your provider about it.',
  scoring: {
    title: 'How matches are scored',
    points: (pointCount: number) => `+${pointCount}`,
    note: 'The time to adjust counts only for a sensitive stomach. Side-effect rates and weight loss earn no points, because they come from different trials.',
  },
  providerNote:
    'This is a starting point, not a recommendation. Discuss your result with your provider, who knows your health and decides what to prescribe.',
};
