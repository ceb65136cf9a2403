import { toLocalDate } from '@/core/dates';
import { sumEntryValues } from '@/core/metricSummary';
import {
  createMetricEntrySchema,
  MAX_DAILY_STEPS,
  type DailyMetricType,
  type MetricEntry,
  type MetricType,
} from '@/core/records/metric';
import { validateRecord, ValidationError } from '@/core/validation';
import type { Db } from '@/db/database';
import {
  deleteMetricEntryById,
  findMetricEntryById,
  listMetricEntries,
  upsertMetricEntry,
} from '@/db/metricRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';

type MetricContext = Pick<AppContext, 'clock' | 'database' | 'queryClient'>;

/** What `revertMetricChange` needs to undo a save or a delete. */
export interface MetricChange {
  entry: MetricEntry;
  /** The rows that the change overwrote or deleted. */
  previousEntries: MetricEntry[];
}

/** Returns the other entries that have the type and date of `entry`. */
export function listSiblingEntries(
  db: Db,
  { id, type, date }: MetricEntry,
): Promise<MetricEntry[]> {
  return listMetricEntries(db, date, { type, excludedId: id });
}

function refreshMetric(context: MetricContext, type: MetricType): Promise<void> {
  return refreshRecords(context, type === 'weight' ? 'weights' : 'metrics');
}

/**
 * Inserts or updates `draft`. A weight replaces the other weight of its date. Throws a
 * `ValidationError` for an invalid entry, and for steps that take the date's total past the limit.
 */
export async function saveMetricEntry(
  context: MetricContext,
  draft: MetricEntry,
): Promise<MetricChange> {
  const schema = createMetricEntrySchema(toLocalDate(context.clock.now()));
  const entry = validateRecord(schema, { ...draft, importId: null });
  const previousEntries = await context.database.write(async (db) => {
    const siblings = await listSiblingEntries(db, entry);
    if (entry.type === 'steps' && sumEntryValues([...siblings, entry]) > MAX_DAILY_STEPS) {
      throw new ValidationError({ value: 'steps_out_of_range' });
    }
    const storedEntry = await findMetricEntryById(db, entry.id);
    const replacedWeights = entry.type === 'weight' ? siblings : [];
    for (const { id } of replacedWeights) await deleteMetricEntryById(db, id);
    await upsertMetricEntry(db, entry);
    return storedEntry ? [storedEntry, ...replacedWeights] : replacedWeights;
  });
  await refreshMetric(context, entry.type);
  return { entry, previousEntries };
}

/** Adds `value`, in the stored unit of `type`, to today's total. */
export function addAmountToday(
  context: MetricContext & Pick<AppContext, 'idGenerator'>,
  type: DailyMetricType,
  value: number,
): Promise<MetricChange> {
  const now = context.clock.now();
  const id = context.idGenerator.createId();
  return saveMetricEntry(context, {
    id,
    type,
    value,
    date: toLocalDate(now),
    createdAt: now.getTime(),
    importId: null,
  });
}

export async function deleteMetricEntry(
  context: MetricContext,
  entry: MetricEntry,
): Promise<MetricChange> {
  await context.database.write((db) => deleteMetricEntryById(db, entry.id));
  await refreshMetric(context, entry.type);
  return { entry, previousEntries: [entry] };
}

export async function revertMetricChange(
  context: MetricContext,
  { entry, previousEntries }: MetricChange,
): Promise<void> {
  await context.database.write(async (db) => {
    await deleteMetricEntryById(db, entry.id);
    for (const previousEntry of previousEntries) await upsertMetricEntry(db, previousEntry);
  });
  await refreshMetric(context, entry.type);
}
