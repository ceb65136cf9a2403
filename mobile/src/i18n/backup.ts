import type { BackupErrorCode } from '@/core/backup/backupError';
import { MAX_ARCHIVE_BYTES } from '@/core/backup/limits';

import { pluralize } from './plural';

const SIZE_LIMIT = `${MAX_ARCHIVE_BYTES / 1e9} GB`;

export const backupText = {
  title: 'Backup and data',
  lastBackup: 'Last backup created',
  neverBackedUp: 'No backup yet',
  explanation:
    'Your history is only on this phone. It isn’t in your phone’s cloud backup and won’t move to a new phone by itself.',
  create: 'Create backup',
  creating: 'Creating your backup',
  fileHint:
    'One file with every entry and photo. It isn’t encrypted, so keep it somewhere private.',
  shareTitle: 'Save your Pennant backup',
  created: 'Backup created. It’s safe once you’ve saved it off this phone.',
  missingPhotos: (count: number) =>
    `Backup created without ${pluralize(count, 'photo')} that this phone no longer has.`,
  failed: 'Couldn’t create the file. Check your phone’s free space and try again.',
  tooLarge: `Your data doesn’t fit in one backup (${SIZE_LIMIT} at most). Delete some photos and try again.`,
  shareFailed: 'Couldn’t open the share sheet, so the file wasn’t saved. Try again.',
  transferSection: 'Move your data',
  csv: {
    title: 'Export a spreadsheet',
    subtitle: 'Doses, metrics and side effects as CSV',
    creating: 'Creating your spreadsheet',
    shareTitle: 'Share your Pennant spreadsheet',
  },
  restoreRow: { title: 'Restore a backup', subtitle: 'Replaces what’s on this phone' },
  importRow: { title: 'Import from another app', subtitle: 'Adds to your history' },
  deleteRow: { title: 'Delete all data', subtitle: 'Erases everything on this phone' },
};

export type RestoreFailure = BackupErrorCode | 'unreadable' | 'write_failed';

const failures: Record<RestoreFailure, { title: string; message: string }> = {
  corrupt: {
    title: 'This backup is damaged',
    message: 'Part of it is missing or was altered. Try another copy or an earlier backup.',
  },
  foreign: {
    title: 'This isn’t a Pennant backup',
    message:
      'Look for a ZIP file whose name starts with “pennant-backup”. For a spreadsheet or another app’s file, use Import.',
  },
  newer_version: {
    title: 'This backup is from a newer Pennant',
    message: 'Update the app, then choose the file again.',
  },
  too_large: {
    title: 'This file is too large',
    message: `A backup is at most ${SIZE_LIMIT}. This file, or what it unpacks to, is larger than any that Pennant creates.`,
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its download or copy may have stopped early. Get the whole file and try again.',
  },
  unreadable: {
    title: 'Couldn’t open this file',
    message: 'If it’s in a cloud drive, download it first. Check your phone’s free space too.',
  },
  write_failed: {
    title: 'Couldn’t finish restoring',
    message: 'Check your phone’s free space and try again.',
  },
};

export const restoreText = {
  title: 'Restore a backup',
  intro: {
    title: 'Bring your history back',
    message: 'Choose a Pennant backup file. You’ll see what it holds before anything changes.',
  },
  hint: `To make one, open Settings on your old phone, then Backup and data. Files up to ${SIZE_LIMIT} work.`,
  choose: 'Choose backup file',
  chooseAnother: 'Choose another file',
  openImport: 'Open Import',
  checking: 'Checking the backup',
  restoring: 'Restoring your history',
  backupDate: (date: string, time: string) => `${date} at ${time}`,
  alsoIncluded: 'Your medication, schedule, goals, supplies and saved insights come with it.',
  missingPhotos: (count: number) =>
    `${pluralize(count, 'photo')} had no image when this backup was made.`,
  replaceWarning: 'Restoring replaces everything on this phone with this backup.',
  restore: 'Restore this backup',
  confirmation: {
    title: 'Replace your data?',
    message:
      'Entries and photos on this phone that aren’t in the backup will be erased. This can’t be undone.',
    confirmLabel: 'Replace and restore',
  },
  restored: 'Your history is back',
  failures,
  unchanged: 'Nothing on this phone was changed.',
};
