import { pluralize } from './plural';

export const remindersText = {
  channelName: 'Dose and refill reminders',
  notification: {
    /** `subject` is `shot` or `pill`, after the medication's name if the user shows it. */
    dueTitle: (subject: string, day: string) => `Your ${subject} is due ${day}`,
    dueBody: 'Tap to log it once it’s done.',
    unloggedTitle: (subject: string) => `No ${subject} logged`,
    followUpBody: (lastDate: string) =>
      `One was due yesterday, and no dose has been logged since ${lastDate}. Open Pennant to review.`,
    laterBody: (lastDate: string, day: string) =>
      `No dose has been logged since ${lastDate}. By your schedule, one is due ${day}.`,
    restartBody: (lastDate: string) =>
      `No dose has been logged since ${lastDate}. Call your provider before your next dose.`,
    refillTitle: (medicationName: string | null) =>
      medicationName ? `Time to refill ${medicationName}` : 'Time to plan a refill',
    refillBody: (date: string) => `Your supply won’t cover the dose due on ${date}.`,
    today: 'today',
    tomorrow: 'tomorrow',
    onDate: (date: string) => `on ${date}`,
  },
  settings: {
    title: 'Reminders',
    pause: 'Pause reminders',
    pauseHint: 'Until you turn this off',
    time: 'Reminder time',
    lead: 'Advance notice',
    describeLead: (hours: number) =>
      hours === 0 ? 'At reminder time' : `${pluralize(hours, 'hour')} before`,
    leadPreset: (hours: number) => (hours === 0 ? 'None' : `${hours} h`),
    showName: 'Name the medication',
    showNameHint: 'Others could read it on your lock screen',
  },
  denied: {
    title: 'Reminders are off',
    message: 'Allow notifications for Pennant in your phone’s settings to be reminded on time.',
  },
  undetermined: {
    title: 'Want a reminder on dose day?',
    message: 'Reminders are set on this phone, and don’t name your medication unless you ask.',
    action: 'Remind me',
  },
  decline: 'No reminders',
  declined: 'Reminders paused',
  permissionFailed: 'Couldn’t ask for permission. Try again.',
  settingsFailed: 'Couldn’t open your phone’s settings.',
  failed: {
    title: 'Reminders couldn’t be set',
    message: 'Your entries are saved, but you may not be reminded of your next dose.',
  },
};
