export const onboardingText = {
  progress: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  welcome: {
    title: 'Welcome to Pennant',
    subtitle: 'The calm way to keep track of your GLP-1 treatment.',
    logTitle: 'Log a dose in two taps',
    logMessage: 'Pennant remembers your dose and rotates your sites.',
    remindTitle: 'Get reminded on time',
    remindMessage: 'Your next date follows your real history.',
    privacyTitle: 'Your data stays on this phone',
    privacyMessage:
      'No account, and nothing is sold or shared. It’s left out of your phone’s cloud backup too, so export a backup before you change phones.',
    privacyLink: 'How your data is handled',
    start: 'Get started',
    restore: 'Restore a backup',
    import: 'Import a history',
    imported: 'Your history is in. Check the next few steps and you’re set.',
  },
  medication: {
    title: 'What are you taking?',
    subtitle: 'You can change this at any time.',
    notStarted: 'I haven’t started yet',
  },
  dose: {
    title: 'Your current dose',
    subtitle: 'Enter what your provider prescribed.',
    intervalHint: 'How often you usually take it.',
  },
  units: {
    title: 'Units and start weight',
    subtitle: 'You can change both in Settings.',
    unitsCard: { title: 'Your units', message: 'For every entry, chart and report.' },
    weightCard: { title: 'Where you’re starting', message: 'So you can see how far you’ve come.' },
    startWeight: 'Start weight (optional)',
  },
  reminders: {
    title: 'Never miss a dose',
    subtitle: 'Pennant asks to send notifications so that it can tell you when a dose is due.',
    notStartedSubtitle:
      'Reminders begin after you log your first dose. Until then, Pennant stays quiet.',
    example: (time: string) => `Example · ${time}`,
    time: 'Remind me at',
    discreet: {
      title: 'Discreet by default',
      message: 'A reminder doesn’t name your medication unless you turn that on.',
    },
    followUp: {
      title: 'A gentle follow-up',
      message: 'If nothing is logged, Pennant checks in the next day.',
    },
    allow: 'Turn on reminders',
    skip: 'Not now',
  },
};
