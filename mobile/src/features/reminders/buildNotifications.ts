import { addDays, countDaysBetween, toLocalDate, toLocalInstant } from '@/core/dates';
import { getMissedDoseGuidance, isRestartGuidance } from '@/core/missedDose';
import { getMedicationName } from '@/core/records/medication';
import type { Profile } from '@/core/records/profile';
import { planReminders, REMINDER_HORIZON_DAYS, type PlannedReminder } from '@/core/reminders';
import { listDueDates, type Schedule } from '@/core/schedule';
import type { SupplySummary } from '@/features/supply/loadSupplyOverview';
import type { Formatter } from '@/i18n/formatter';
import { doseNouns } from '@/i18n/names';
import { remindersText } from '@/i18n/reminders';

import { createNotificationId } from './notificationId';

const text = remindersText.notification;

export interface ReminderNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export interface ReminderSources {
  profile: Profile;
  schedule: Schedule;
  supply: SupplySummary | null;
}

function getVisibleName({ profile, schedule }: ReminderSources): string | null {
  return profile.showsMedicationInReminders ? getMedicationName(schedule.medication) : null;
}

/** Names the due date relative to the date on which the reminder fires. */
function describeDueDay({ date, dueDate }: PlannedReminder, { formatDate }: Formatter): string {
  const daysAhead = countDaysBetween(toLocalDate(date), dueDate);
  if (daysAhead === 0) return text.today;
  return daysAhead === 1 ? text.tomorrow : text.onDate(formatDate(dueDate, 'weekday'));
}

function buildDoseNotification(
  reminder: PlannedReminder,
  sources: ReminderSources,
  formatter: Formatter,
): ReminderNotification {
  const { date, dueDate, kind } = reminder;
  const { medication, nextDate, lastDoseDate } = sources.schedule;
  const subject = [getVisibleName(sources), doseNouns[medication.form]].filter(Boolean).join(' ');
  const day = describeDueDay(reminder, formatter);

  const requiresRestart = isRestartGuidance(getMissedDoseGuidance(sources.schedule, dueDate));

  if (kind === 'due' && dueDate === nextDate && !requiresRestart) {
    const id = createNotificationId('due', dueDate);
    return { id, date, title: text.dueTitle(subject, day), body: text.dueBody };
  }
  const lastDate = formatter.formatDate(lastDoseDate, 'monthDay');
  const body = kind === 'due' ? text.laterBody(lastDate, day) : text.followUpBody(lastDate);
  return {
    id: createNotificationId(kind === 'due' ? 'later_due' : kind, dueDate),
    date,
    title: text.unloggedTitle(subject),
    body: requiresRestart ? text.restartBody(lastDate) : body,
  };
}

function buildRefillNotification(
  sources: ReminderSources,
  { formatDate }: Formatter,
): ReminderNotification | null {
  const { profile, supply } = sources;
  if (!supply?.refillDate || !supply.runOutDate) return null;
  return {
    id: createNotificationId('refill', supply.runOutDate),
    date: toLocalInstant(supply.refillDate, profile.reminderTime),
    title: text.refillTitle(getVisibleName(sources)),
    body: text.refillBody(formatDate(supply.runOutDate, 'weekdayMonthDay')),
  };
}

/** Returns at most 31 notifications (29 due, a follow-up, a refill); iOS keeps 64 pending. */
export function buildNotifications(
  sources: ReminderSources,
  formatter: Formatter,
  now: Date,
): ReminderNotification[] {
  const { profile, schedule } = sources;
  const horizon = {
    from: schedule.nextDate,
    to: addDays(schedule.nextDate, REMINDER_HORIZON_DAYS),
  };
  const notifications = planReminders({
    dueDates: listDueDates(schedule, horizon),
    reminderTime: profile.reminderTime,
    leadHours: profile.reminderLeadHours,
    now,
  }).map((reminder) => buildDoseNotification(reminder, sources, formatter));

  const refill = buildRefillNotification(sources, formatter);
  return refill && refill.date > now ? [...notifications, refill] : notifications;
}
