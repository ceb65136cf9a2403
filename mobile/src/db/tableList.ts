import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod/v3';

import { goalSchema } from '@/core/records/goal';
import { importBatchSchema } from '@/core/records/importBatch';
import { insightLogSchema } from '@/core/records/insight';
import { metricEntrySchema } from '@/core/records/metric';
import { photoSchema } from '@/core/records/photo';
import { profileSchema } from '@/core/records/profile';
import { quizResultSchema } from '@/core/records/quizResult';
import { shotSchema } from '@/core/records/shot';
import { sideEffectSchema } from '@/core/records/sideEffect';
import { skippedDoseSchema } from '@/core/records/skippedDose';
import { supplySchema } from '@/core/records/supply';
import { visitQuestionSchema } from '@/core/records/visitQuestion';

import { cachedLabelTable } from './schema/cachedLabels';
import { importTable } from './schema/imports';
import { insightLogTable } from './schema/insightLogs';
import { metricTable } from './schema/metrics';
import { photoTable } from './schema/photos';
import { goalTable, profileTable, SINGLE_ROW_ID } from './schema/profile';
import { quizResultTable } from './schema/quizResults';
import { shotTable } from './schema/shots';
import { sideEffectTable } from './schema/sideEffects';
import { skippedDoseTable } from './schema/skippedDoses';
import { supplyTable } from './schema/supplies';
import { visitQuestionTable } from './schema/visitQuestions';

type RecordRow = { id: string | number };

interface RecordTable<Row> {
  table: SQLiteTable;
  rowSchema: z.ZodType<Row>;
}

/** Compiles only when `rowSchema` yields every column of `table`. */
function defineRecordTable<
  Table extends SQLiteTable,
  Row extends Table['$inferSelect'] & RecordRow,
>(table: Table, rowSchema: z.ZodType<Row>): RecordTable<Row> {
  return { table, rowSchema };
}

const singleRowFields = { id: z.literal(SINGLE_ROW_ID) };

/** The user's data. A backup holds these tables, and a restore replaces them. */
export const RECORD_TABLES = {
  profile: defineRecordTable(profileTable, profileSchema.and(z.object(singleRowFields))),
  goal: defineRecordTable(goalTable, goalSchema.and(z.object(singleRowFields))),
  shots: defineRecordTable(shotTable, shotSchema),
  metrics: defineRecordTable(metricTable, metricEntrySchema),
  sideEffects: defineRecordTable(sideEffectTable, sideEffectSchema),
  photos: defineRecordTable(photoTable, photoSchema),
  skippedDoses: defineRecordTable(skippedDoseTable, skippedDoseSchema),
  supplies: defineRecordTable(supplyTable, supplySchema),
  visitQuestions: defineRecordTable(visitQuestionTable, visitQuestionSchema),
  insightLogs: defineRecordTable(insightLogTable, insightLogSchema),
  quizResults: defineRecordTable(quizResultTable, quizResultSchema),
  imports: defineRecordTable(importTable, importBatchSchema),
};

/** The keys are the table names in a backup file. */
export type RecordTableName = keyof typeof RECORD_TABLES;

export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as RecordTableName[];

/** Data that the server can send again. A backup omits these tables; "delete all" empties them. */
export const CACHE_TABLES: readonly SQLiteTable[] = [cachedLabelTable];
