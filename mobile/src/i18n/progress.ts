export const progressText = {
  title: 'Progress',
  sectionLabel: 'Progress view',
  sections: { week: 'Week', results: 'Results', journey: 'Journey', photos: 'Photos' },
  goals: 'Goals',
  journeyCard: 'Journey card',
  logDose: (doseNoun: string) => `Log ${doseNoun}`,
  logWeight: 'Log weight',
  noValue: 'not enough weights yet',
  weightOnDate: (weight: string, date: string) => `${weight} on ${date}`,
  weightChartSummary: (endWeights: readonly string[]) => `Weight chart: ${endWeights.join(' to ')}`,
  locked: {
    badge: 'Pennant Plus',
    action: 'See Pennant Plus',
    note: 'Logging, your week, goals and photos stay free.',
    results: {
      title: 'See what each dose did',
      benefits: [
        'Your weight trend, colored by dose',
        'How your side effects change over time',
        'Daily averages against your targets',
      ],
    },
    journey: {
      title: 'See your whole journey',
      benefits: [
        'Every dose and each change of medication',
        'A milestone for each 5% you lose',
        'Your photos along the way',
      ],
    },
  },
};
