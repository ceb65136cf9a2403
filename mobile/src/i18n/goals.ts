import { pluralize } from './plural';

export const goalsText = {
  title: 'Goals',
  save: 'Save goals',
  saved: 'Goals saved',
  targetWeight: 'Target weight',
  targetWeightHint: 'Enter a target to see your progress and a projected date.',
  unitPerDay: (unit: string) => `${unit} a day`,
  noTarget: 'None',
  dailyTargets: 'Daily targets',
  dailyTargetsHint: 'All optional. Your provider can help you choose them.',
  invitation: {
    title: 'Set a goal',
    subtitle: 'See your progress and a projected date',
  },
  goalTitle: (weight: string) => `Goal ${weight}`,
  remaining: (weight: string) => `${weight} to go`,
  reached: 'Reached',
  progressLabel: 'Progress to your target weight',
  start: 'Start',
  current: 'Now',
  toGo: 'To go',
  projection: {
    datePrefix: 'Around ',
    dateSuffix: ' at your current pace',
    noDate: 'No projected date at current pace',
    beyondHorizon: 'More than 2 years',
    beyondHorizonDetail:
      'That’s at your pace of the last 4 weeks, and it updates with each weight.',
    reachedDetail: 'You reached your goal. Congratulations!',
    steadyDetail: 'Your weight has held steady or risen over the last 4 weeks.',
    missingWeights: (count: number) =>
      `Log ${pluralize(count, 'more weight')} to see a projected date`,
    missingWeightsDetail: 'It takes 3 weights from the last 4 weeks.',
    earlyEstimate: 'This is an early estimate, from under 2 weeks of weights.',
    pace: (weeklyChange: string) => `Your pace over the last 4 weeks is ${weeklyChange} a week.`,
  },
};
