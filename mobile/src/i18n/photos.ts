import { pluralize } from './plural';

export const photosText = {
  empty: {
    title: 'See what the scale can’t show',
    message: 'A photo every few weeks shows your progress. Photos stay on this phone.',
  },
  add: 'Add photo',
  edit: 'Edit photo',
  delete: 'Delete photo',
  saved: 'Photo saved',
  deleted: 'Photo deleted',
  describe: (date: string, weight: string | null) =>
    `Photo from ${date}${weight ? `, ${weight}` : ''}`,
  missingFile: 'Picture not found',
  missingFileHint: 'The picture is no longer on this phone. Edit the photo to replace it.',
  form: {
    camera: 'Camera',
    library: 'Library',
    preview: 'Chosen photo',
    placeholderTitle: 'Take or choose a photo',
    placeholderHint: 'The same spot, light and pose make changes easy to see.',
    pictureRequired: 'Take or choose a photo first.',
    pickFailed: 'Couldn’t add that picture. Check your phone’s free space, or try another one.',
    settingsFailed: 'Couldn’t open settings. Open them from your home screen.',
    weight: 'Weight (optional)',
    privacyNote: 'Kept on this phone, without its location data.',
    save: 'Save photo',
    denied: {
      title: 'The camera is off for Pennant',
      message:
        'To take a progress photo, allow the camera in your phone’s settings. You can still choose one from your library.',
    },
  },
  viewer: {
    title: 'Photo',
    position: (position: number, count: number) => `${position} of ${count}`,
    older: 'Older photo',
    newer: 'Newer photo',
  },
  compare: {
    action: 'Compare',
    title: 'Before and after',
    side: 'Photo to change',
    before: 'Before',
    after: 'After',
    choose: (side: string) => `Choose the “${side.toLowerCase()}” photo`,
    noWeight: 'No weight',
    sameDay: 'Same day',
    daysApart: (dayCount: number) => `${pluralize(dayCount, 'day')} apart`,
    weeksApart: (weekCount: number) => `${pluralize(weekCount, 'week')} apart`,
    tooFew: {
      title: 'Comparing takes two photos',
      message: 'Add another photo to see them side by side.',
    },
  },
};
