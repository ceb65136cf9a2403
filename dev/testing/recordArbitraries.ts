import fc from 'fast-check';

import { CATALOG, MEDICATION_FORMS } from '@/core/catalog/catalog';
import { DAY_MS, fromEpochDay } from '@/core/dates';
import { INSIGHT_TOPICS } from '@/core/records/insight';
import { OTHER_MEDICATION_ID } from '@/core/records/medication';
import { DAILY_METRIC_TYPES } from '@/core/records/metric';
import { QUIZ_OPTIONS } from '@/core/records/quizResult';
import { INJECTION_SITES, SHOT_SITES } from '@/core/records/shot';
import { STANDARD_SIDE_EFFECT_KINDS } from '@/core/records/sideEffect';
import { SUPPLY_CONTAINERS } from '@/core/records/supply';
import { WATER_UNITS, WEIGHT_UNITS } from '@/core/units';
import { SINGLE_ROW_ID } from '@/db/schema/profile';
import type { RecordTableName } from '@/db/tableList';

import { buildProfile } from './records';

const id = fc.uuid();
const date = fc.integer({ min: 18_000, max: 21_000 }).map(fromEpochDay);
const epochMs = fc.integer({ min: 18_000 * DAY_MS, max: 21_000 * DAY_MS });
const weightKg = fc.double({ min: 20, max: 400, noNaN: true });
const doseMg = fc.double({ min: 0.01, max: 50, noNaN: true });
const amount = fc.double({ min: 0.001, max: 100_000, noNaN: true });
const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom('=SUM(A1)', '"; DROP TABLE shots; --', 'PK\u0007\u0008', 'line 1\r\nline 2'),
);
const name = text.map((value) => value.trim()).filter((value) => value !== '');
const position = { utcOffsetMinutes: fc.integer({ min: -720, max: 840 }), localDate: date };

const medication = fc.oneof(
  fc.constantFrom(...CATALOG).map((entry) => ({
    medicationId: entry.id,
    customName: null,
    form: entry.form,
  })),
  fc.record({
    medicationId: fc.constant(OTHER_MEDICATION_ID),
    customName: name,
    form: fc.constantFrom(...MEDICATION_FORMS),
  }),
);

function withMedication<Fields>(fields: fc.Arbitrary<Fields>) {
  return fc.tuple(medication, fields).map(([choice, rest]) => ({ ...choice, ...rest }));
}

function listOf<Row extends { id: unknown }>(row: fc.Arbitrary<Row>, maxLength = 5) {
  return fc.uniqueArray(row, { maxLength, selector: (value) => value.id });
}

const profile = fc
  .record({
    weightUnit: fc.constantFrom(...WEIGHT_UNITS),
    waterUnit: fc.constantFrom(...WATER_UNITS),
    startWeightKg: fc.option(weightKg),
    medication: fc.option(medication),
    excludedSites: fc.subarray([...INJECTION_SITES]),
    movedDose: fc.option(fc.record({ afterDate: date, date })),
    areRemindersPaused: fc.boolean(),
  })
  .map((overrides) => ({ ...buildProfile(overrides), id: SINGLE_ROW_ID }));

const metricFields = { id, date, createdAt: epochMs, importId: fc.option(id) };
const metrics = fc
  .tuple(
    fc.uniqueArray(fc.record({ ...metricFields, type: fc.constant('weight'), value: weightKg }), {
      selector: (entry) => entry.date,
    }),
    listOf(
      fc.record({ ...metricFields, type: fc.constantFrom(...DAILY_METRIC_TYPES), value: amount }),
    ),
  )
  .map((groups) => groups.flat())
  .filter((entries) => new Set(entries.map((entry) => entry.id)).size === entries.length);

const safetyAnswer = fc.constantFrom(...QUIZ_OPTIONS.thyroid);

/** Valid rows for every record table. A new table does not compile until it is added here. */
export const recordRowsArbitrary = fc.record({
  profile: fc.tuple(profile),
  goal: listOf(
    fc.record({
      id: fc.constant(SINGLE_ROW_ID),
      targetWeightKg: fc.option(weightKg),
      dailyTargets: fc.dictionary(fc.constantFrom(...DAILY_METRIC_TYPES), amount),
      createdAt: epochMs,
    }),
  ),
  shots: listOf(
    withMedication(
      fc.record({
        id,
        doseMg,
        takenAt: epochMs,
        ...position,
        site: fc.constantFrom(...SHOT_SITES),
        pain: fc.option(fc.nat(10)),
        note: fc.option(text),
        importId: fc.option(id),
      }),
    ),
  ),
  metrics,
  sideEffects: listOf(
    fc.record({
      id,
      kind: fc.oneof(fc.constantFrom(...STANDARD_SIDE_EFFECT_KINDS), name),
      severity: fc.integer({ min: 1, max: 5 }),
      occurredAt: epochMs,
      ...position,
      note: fc.option(text),
      importId: fc.option(id),
    }),
  ),
  photos: listOf(
    fc
      .record({ id, takenOn: date, weightKg: fc.option(weightKg), createdAt: epochMs })
      .map((photo) => ({ ...photo, fileName: `${photo.id}.jpg` })),
  ),
  skippedDoses: listOf(withMedication(fc.record({ id, date }))),
  supplies: listOf(
    withMedication(
      fc.record({
        id,
        container: fc.constantFrom(...SUPPLY_CONTAINERS),
        doseCount: fc.integer({ min: 1, max: 365 }),
        countedFrom: epochMs,
        openedOn: fc.option(date),
        expiresOn: fc.option(date),
        refillLeadDays: fc.option(fc.integer({ min: 1, max: 30 })),
        createdAt: epochMs,
      }),
    ),
  ),
  visitQuestions: listOf(fc.record({ id, text: name, createdAt: epochMs })),
  insightLogs: listOf(
    fc.record({
      id,
      topic: fc.constantFrom(...INSIGHT_TOPICS),
      requestSummary: fc.record({
        medication: fc.option(fc.constant('zepbound')),
        last_dose_mg: fc.option(doseMg),
        days_since_dose: fc.option(fc.nat(30)),
        side_effects: fc.subarray([{ kind: 'nausea', severity: 2, days_ago: 1 }]),
      }),
      response: text,
      createdAt: epochMs,
    }),
  ),
  quizResults: listOf(
    fc.record({
      id,
      answers: fc.record({
        aim: fc.constantFrom(...QUIZ_OPTIONS.aim),
        form: fc.constantFrom(...QUIZ_OPTIONS.form),
        frequency: fc.constantFrom(...QUIZ_OPTIONS.frequency),
        stomach: fc.constantFrom(...QUIZ_OPTIONS.stomach),
        conditions: fc.subarray([...QUIZ_OPTIONS.conditions]),
        thyroid: safetyAnswer,
        allergy: safetyAnswer,
        pregnancy: safetyAnswer,
      }),
      ranking: fc.shuffledSubarray(CATALOG.map((entry) => entry.id)),
      createdAt: epochMs,
    }),
  ),
  imports: listOf(fc.record({ id, fileName: text, importedAt: epochMs }), 1),
} satisfies Record<RecordTableName, unknown>);
