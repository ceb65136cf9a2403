import { toLocalDate } from '@/core/dates';
import { skippedDoseSchema } from '@/core/records/skippedDose';
import { getSkipDate, type Schedule } from '@/core/schedule';
import { validateRecord } from '@/core/validation';
import { deleteSkippedDoseById, insertSkippedDose } from '@/db/skippedDoseRepository';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { scheduleText } from '@/i18n/schedule';

import { loadSchedule } from './loadSchedule';

async function runSkipEffects(context: AppContext): Promise<void> {
  await Promise.all([refreshRecords(context, 'skippedDoses'), rescheduleReminders(context)]);
}

export async function deleteSkippedDose(context: AppContext, id: string): Promise<void> {
  await context.database.write((db) => deleteSkippedDoseById(db, id));
  await runSkipEffects(context);
}

/** Skips the next dose of `schedule`, or all its overdue doses. A double tap skips once. */
export async function skipDose(context: AppContext, schedule: Schedule): Promise<void> {
  const skippedDose = validateRecord(skippedDoseSchema, {
    id: context.idGenerator.createId(),
    ...schedule.medication,
    date: getSkipDate(schedule, toLocalDate(context.clock.now())),
  });
  const wasInserted = await context.database.write(async (db) => {
    if ((await loadSchedule(db))?.nextDate !== schedule.nextDate) return false;
    await insertSkippedDose(db, skippedDose);
    return true;
  });
  if (!wasInserted) return;
  await runSkipEffects(context);
  showUndoToast(context, scheduleText.skip.saved, () => deleteSkippedDose(context, skippedDose.id));
}
