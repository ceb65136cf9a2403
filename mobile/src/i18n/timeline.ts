export const timelineText = {
  listLabel: 'Journey timeline',
  empty: {
    title: 'Your journey starts here',
    message: 'Doses, weight milestones and photos line up here as you log them.',
  },
  firstDose: (doseNoun: string) => `First ${doseNoun}`,
  doseChanged: (isIncrease: boolean) => (isIncrease ? 'Dose increased' : 'Dose lowered'),
  switchedTo: (medication: string) => `Switched to ${medication}`,
  previously: (dose: string) => `Was ${dose}`,
  percentLost: (percent: number) => `${percent}% lost`,
  goalReached: 'Goal reached',
  describeWeight: (weight: string, loss: string) => `${weight}, down ${loss} from the start`,
  photo: 'Progress photo',
};
