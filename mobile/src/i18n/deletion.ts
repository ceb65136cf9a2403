const CONFIRMATION_WORD = 'DELETE';

export const deletionText = {
  title: 'Delete all data',
  confirmationWord: CONFIRMATION_WORD,
  heading: 'This can’t be undone',
  message:
    'Every entry and photo on this phone is erased, along with your goals, supplies, saved insights, settings and reminders.',
  subscription:
    'A Pennant Plus subscription stays active. To stop paying, cancel it in your phone’s app store.',
  backUpFirst: 'Back up first',
  backUpHint: 'Files you save elsewhere are kept',
  fieldLabel: `Type ${CONFIRMATION_WORD} to confirm`,
  confirm: 'Delete everything',
  deleted: 'All data deleted',
  failed: 'Couldn’t delete your data. Nothing was changed. Try again.',
  incomplete: {
    title: 'Some data is still on this phone',
    message:
      'Your entries are deleted, but some photos, files or settings couldn’t be removed. If this keeps happening, uninstalling Pennant removes them.',
  },
};
