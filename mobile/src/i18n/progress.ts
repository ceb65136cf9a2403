export const progressText = {
  title: 'Progress',
  sectionLabel: 'Progress view',
  sections: { week: 'Week', results: 'Results', journey: 'Journey', photos: 'Photos' },
  goals: 'Goals',
  journeyCard: 'Journey card',
  logShot: 'Log shot',
  logWeight: 'Log weight',
  dateRange: (from: string, to: string) => `${from} – ${to}`,
  locked: {
    badge: 'Pennant Plus',
    action: 'See Pennant Plus',
    note: 'Logging, your week, goals and photos stay free.',
    results: {
      title: 'See what each dose did',
      benefits: [
        'Your weight trend, colored by dose',
        'Side effects by week and by day after a shot',
        'Daily averages against your targets',
      ],
    },
    journey: {
      title: 'Your whole journey in one line',
      benefits: [
        'Every shot and each change of dose',
        'A milestone for each 5% you lose',
        'Your photos, where they happened',
      ],
    },
  },
};
