export const timelineText = {
  emptyTitle: 'Your journey starts here',
  emptyMessage: 'Shots, dose changes, weight milestones and photos line up here as you log them.',
  firstDose: (doseNoun: string) => `First ${doseNoun}`,
  doseIncreased: 'Dose increased',
  doseLowered: 'Dose lowered',
  switchedTo: (medication: string) => `Switched to ${medication}`,
  previously: (dose: string) => `Was ${dose}`,
  percentLost: (percent: number) => `${percent}% lost`,
  goalReached: 'Goal reached',
  sinceStart: (change: string) => `${change} since the start`,
  photo: 'Progress photo',
};
