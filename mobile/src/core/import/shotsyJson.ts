import { z } from 'zod/v3';

import { toLookupKey } from './cellText';
import { parseDateCell, type FileDateTime } from './dateCell';
import { ImportError } from './importError';
import { assertRowCount } from './importLimits';
import type { ImportAnalysis, ImportOptions, ValueSource } from './importTypes';
import { addAmount } from './readMetric';
import { RecordCollector } from './recordCollector';
import {
  addShotsyDay,
  detectForm,
  findMetricType,
  type ShotsyShot,
  type ShotsySymptom,
} from './shotsyEntries';
import type { Task } from './task';
import type { MetricType } from '../records/metric';

const SUPPORTED_VERSION = 2;
const NOTE_KEYS = ['note', 'notes', 'dayNote', 'dayNotes'];
const ENTRY_KEYS = ['shots', 'sideEffectRecords', 'sideEffects'];

const dateSchema = z.union([z.string(), z.number()]).nullish();
const textSchema = z.string().nullish();
const objectSchema = z.record(z.string(), z.unknown());

const fileSchema = z.object({ exportVersion: z.unknown(), days: z.unknown() });
const daySchema = z.record(z.string(), objectSchema);
const plannedShotSchema = z.object({ taken: z.literal(false), medicationName: textSchema });
const shotSchema = z.object({
  timestamp: dateSchema,
  medicationName: z.string(),
  dosageStrength: z.number(),
  taken: z.literal(true).nullish(),
  deliveryMethod: textSchema,
  injectionSite: textSchema,
  painLevel: z.number().nullish(),
  note: textSchema,
  notes: textSchema,
});
const amountSchema = z.object({ value: z.number(), unit: z.string(), date: dateSchema });
const symptomSchema = z.object({ name: z.string(), severity: z.number(), date: dateSchema });

interface Day {
  collector: RecordCollector;
  rowNumber: number;
  /** Unix seconds. It dates the entries that have no date of their own. */
  key: string;
  fields: Record<string, unknown>;
}

function createSource({ rowNumber }: Day, columnName: string, text: string): ValueSource {
  return { rowNumber, columnName, text };
}

/** Returns null, and reports `value`, when it does not match `schema`. */
function parseEntry<Entry>(day: Day, name: string, schema: z.ZodType<Entry>, value: unknown) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldName = result.error.issues[0]?.path.join('.') ?? '';
  day.collector.skipValue(createSource(day, name, fieldName), 'unreadable_value');
  return null;
}

function readDateTime(
  day: Day,
  name: string,
  date: z.infer<typeof dateSchema>,
): FileDateTime | null {
  const text = String(date ?? day.key);
  const { day_first: dayFirst, month_first: monthFirst } = parseDateCell(text);
  if (dayFirst && dayFirst.date === monthFirst?.date) return dayFirst;
  day.collector.skipValue(createSource(day, name, text), 'unreadable_date');
  return null;
}

function readList(day: Day, name: string): unknown[] {
  return parseEntry(day, name, z.array(z.unknown()), day.fields[name] ?? []) ?? [];
}

function readShot(day: Day, value: unknown): ShotsyShot[] {
  const plannedShot = plannedShotSchema.safeParse(value).data;
  if (plannedShot) {
    const source = createSource(day, 'shots', plannedShot.medicationName ?? '');
    day.collector.skipValue(source, 'not_taken');
    return [];
  }
  const shot = parseEntry(day, 'shots', shotSchema, value);
  const dateTime = shot && readDateTime(day, 'shots', shot.timestamp);
  if (!shot || !dateTime) return [];
  return [
    {
      source: createSource(day, 'shots', `${shot.medicationName} ${shot.dosageStrength} mg`),
      medicationName: shot.medicationName,
      form: detectForm(`${shot.medicationName} ${shot.deliveryMethod ?? ''}`),
      doseMg: shot.dosageStrength,
      dateTime,
      siteText: shot.injectionSite ?? '',
      pain: shot.painLevel ?? null,
      note: shot.notes ?? shot.note ?? '',
    },
  ];
}

/** `sideEffects` repeats `sideEffectRecords`, so it adds only the names that the records lack. */
function readSymptoms(day: Day): ShotsySymptom[] {
  const parseSymptom = (value: unknown) =>
    parseEntry(day, 'sideEffects', symptomSchema, value) ?? [];
  const records = readList(day, 'sideEffectRecords').flatMap(parseSymptom);
  const recordedNames = new Set(records.map(({ name }) => name.toLowerCase()));
  const scoresByName = parseEntry(day, 'sideEffects', objectSchema, day.fields.sideEffects ?? {});
  const unrecordedSymptoms = Object.entries(scoresByName ?? {})
    .filter(([name]) => !recordedNames.has(name.toLowerCase()))
    .flatMap(([name, severity]) => parseSymptom({ name, severity }));

  return [...records, ...unrecordedSymptoms].flatMap(({ name, severity, date }) => {
    const dateTime = readDateTime(day, name, date);
    const source = createSource(day, name, String(severity));
    return dateTime ? [{ source, name, score: severity, dateTime }] : [];
  });
}

function readAmount(day: Day, name: string, type: MetricType): void {
  const amount = parseEntry(day, name, amountSchema, day.fields[name]);
  const dateTime = amount && readDateTime(day, name, amount.date);
  if (!amount || !dateTime || (amount.value === 0 && type !== 'weight')) return;
  const source = createSource(day, name, `${amount.value} ${amount.unit}`);
  addAmount(day.collector, { type, source, unit: amount.unit, dateTime }, amount.value);
}

function readDay(day: Day): void {
  let note = createSource(day, '', '');
  for (const [name, value] of Object.entries(day.fields)) {
    if (value === null || ENTRY_KEYS.includes(name)) continue;
    const type = findMetricType(toLookupKey(name));
    if (type) readAmount(day, name, type);
    else if (NOTE_KEYS.includes(name) && typeof value === 'string' && note.text === '') {
      note = createSource(day, name, value);
    } else day.collector.ignoreColumn(name);
  }
  addShotsyDay(day.collector, {
    shots: readList(day, 'shots').flatMap((value) => readShot(day, value)),
    symptoms: readSymptoms(day),
    note,
  });
}

function parseDays(text: string): unknown[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ImportError('malformed_json');
  }
  const file = fileSchema.safeParse(json).data;
  if (!Array.isArray(file?.days)) throw new ImportError('unknown_format');
  if (file.exportVersion !== SUPPORTED_VERSION) throw new ImportError('unsupported_version');
  if (file.days.length === 0) throw new ImportError('no_data_rows');
  assertRowCount(file.days.length);
  return file.days;
}

/** Reads a `.shotsyjson` file. Each element of `days` counts as one row. */
export function* readShotsyJson(text: string, options: ImportOptions): Task<ImportAnalysis> {
  const days = parseDays(text);
  const collector = new RecordCollector('shotsy', options);
  for (const [index, value] of days.entries()) {
    yield;
    const rowNumber = index + 1;
    const fieldsByKey = daySchema.safeParse(value).data;
    if (!fieldsByKey) {
      collector.skipValue({ rowNumber, columnName: 'days', text: '' }, 'unreadable_value');
    }
    for (const [key, fields] of Object.entries(fieldsByKey ?? {})) {
      readDay({ collector, rowNumber, key, fields });
    }
  }
  return collector.buildAnalysis();
}
