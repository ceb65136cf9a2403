export const todayText = {
  title: 'Today',
  settings: 'Settings',
  treatmentWeek: (weekNumber: number) => `Week ${weekNumber}`,
};
