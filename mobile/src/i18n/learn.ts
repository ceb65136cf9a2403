export const learnText = {
  title: 'Learn',
  insights: { title: 'Insights', message: 'Plain answers for where you are in your treatment.' },
  library: { title: 'Research library', message: 'Seven medication profiles' },
  quiz: {
    title: 'Match quiz',
    message: 'Eight quick questions',
    savedResult: 'See your last result',
  },
  explore: 'Explore medications',
  safetySection: 'Safety, always free',
  safety: { title: 'Your medication’s warnings', message: 'From the label, and ready offline' },
};
