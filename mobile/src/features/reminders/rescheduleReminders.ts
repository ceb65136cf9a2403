import { toLocalDate, type IsoDate } from '@/core/dates';
import type { Db } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { loadSchedule } from '@/features/schedule/loadSchedule';
import { summarizeSupply } from '@/features/supply/loadSupplyOverview';
import { loadSupplyUsages } from '@/features/supply/loadSupplyUsages';

import { buildNotifications, type ReminderSources } from './buildNotifications';

type ReminderContext = Pick<
  AppContext,
  'database' | 'clock' | 'formatter' | 'notifier' | 'reminderStore'
>;

/** Returns null when there is nothing to remind of. */
async function loadReminderSources(db: Db, today: IsoDate): Promise<ReminderSources | null> {
  const profile = await findProfile(db);
  if (!profile || profile.areRemindersPaused) return null;
  const schedule = await loadSchedule(db);
  if (!schedule) return null;
  const supply = summarizeSupply(await loadSupplyUsages(db), schedule.medication, schedule, today);
  return { profile, schedule, supply };
}

async function replaceNotifications(context: ReminderContext): Promise<void> {
  const { database, clock, formatter, notifier, reminderStore } = context;
  // Reading precedes cancelling, so that a failed read keeps the pending reminders.
  const sources = await database.read((db) => loadReminderSources(db, toLocalDate(clock.now())));
  await notifier.cancelAll();

  const permission = await notifier.permissionStatus();
  reminderStore.setState({ permission });
  if (!sources || permission !== 'granted') return;

  for (const { id, date, title, body } of buildNotifications(sources, formatter, clock.now())) {
    await notifier.schedule(id, date, title, body);
  }
}

/**
 * Replaces every pending notification from the stored records. Concurrent calls run in sequence.
 * Never rejects: a failure sets `hasFailed` in the reminder store, which Today shows.
 */
export function rescheduleReminders(context: ReminderContext): Promise<void> {
  const { reminderStore } = context;
  return reminderStore.mutex.runExclusive(async () => {
    try {
      await replaceNotifications(context);
      reminderStore.setState({ hasFailed: false });
    } catch {
      reminderStore.setState({ hasFailed: true });
    }
  });
}
