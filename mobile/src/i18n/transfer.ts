export const transferText = {
  keepOpen: 'Keep Pennant open until this finishes.',
  percent: (percent: number) => `${percent}%`,
  countTitles: {
    shots: 'Doses',
    weights: 'Weights',
    otherMetrics: 'Food, water and activity',
    metrics: 'Weights and metrics',
    sideEffects: 'Side effects',
    photos: 'Photos',
  },
  currentCount: (count: string) => `${count} on this phone now`,
};
