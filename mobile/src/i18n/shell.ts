export const shellText = {
  tabs: { index: 'Today', calendar: 'Calendar', progress: 'Progress', learn: 'Learn' },
  add: 'Add an entry',
  logSheet: {
    title: 'What would you like to log?',
    sideEffect: 'Side effect',
    photo: 'Photo',
    otherMetrics: 'Food and activity',
  },
  startupFailed: {
    title: 'Pennant couldn’t open your data',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
    newerVersionMessage:
      'Your data was saved by a newer version of Pennant. Update the app to open it. Nothing has been deleted.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  notFound: {
    screenTitle: 'Not found',
    title: 'This page doesn’t exist',
    message: 'The link may be out of date.',
    action: 'Go to Today',
  },
  settingsReset: 'Some settings couldn’t be read and were reset. Your entries are safe.',
};
