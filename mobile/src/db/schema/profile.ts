import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Goal } from '@/core/records/goal';
import type { Profile } from '@/core/records/profile';

/** The primary key of the only row in `profile` and in `goal`. */
export const SINGLE_ROW_ID = 1;

export const profileTable = sqliteTable('profile', {
  id: integer().primaryKey(),
  weightUnit: text().$type<Profile['weightUnit']>().notNull(),
  waterUnit: text().$type<Profile['waterUnit']>().notNull(),
  startWeightKg: real(),
  medication: text({ mode: 'json' }).$type<Profile['medication']>(),
  doseMg: real(),
  medicationSetAt: integer(),
  overriddenChoice: text({ mode: 'json' }).$type<Profile['overriddenChoice']>(),
  excludedSites: text({ mode: 'json' }).$type<Profile['excludedSites']>().notNull(),
  intervalDays: integer().notNull(),
  historyStartDate: text(),
  scheduleMode: text().$type<Profile['scheduleMode']>().notNull(),
  scheduleWeekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  movedDose: text({ mode: 'json' }).$type<Profile['movedDose']>(),
  reminderTime: text().notNull(),
  reminderLeadHours: integer().notNull(),
  areRemindersPaused: integer({ mode: 'boolean' }).notNull(),
  showsMedicationInReminders: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  replacedSchedules: text({ mode: 'json' })
    .$type<Profile['replacedSchedules']>()
    .notNull()
    .default([]),
});

export const goalTable = sqliteTable('goal', {
  id: integer().primaryKey(),
  targetWeightKg: real(),
  dailyTargets: text({ mode: 'json' }).$type<Goal['dailyTargets']>().notNull(),
  createdAt: integer().notNull(),
});
