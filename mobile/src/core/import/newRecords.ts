import { MINUTE_MS, type IsoDate } from '../dates';
import type {
  ShotDraft,
  SideEffectDraft,
  SourcedRecord,
  SourcedRecords,
  ValueSource,
} from './importTypes';
import type { Task } from './task';
import { getMedicationKey } from '../records/medication';
import type { MetricType } from '../records/metric';

/** What the database holds on and around the dates of a file. */
export interface StoredRecords {
  shots: ShotDraft[];
  sideEffects: SideEffectDraft[];
  metricDays: { type: MetricType; date: IsoDate }[];
}

export interface NewRecords extends SourcedRecords {
  /** Locates the file's records that the database already has. */
  duplicates: ValueSource[];
}

type KeyFunction<Draft> = (record: Draft) => string;

function toMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS);
}

/**
 * Strictest first. The looser keys match a shot that was logged in both apps at different times
 * or under different names, or that was edited after an earlier import.
 */
const SHOT_KEYS: KeyFunction<ShotDraft>[] = [
  (shot) => `${toMinute(shot.takenAt)} ${getMedicationKey(shot)}`,
  (shot) => `${shot.localDate} ${getMedicationKey(shot)}`,
  (shot) => `${shot.localDate} ${shot.doseMg}`,
  (shot) => `${toMinute(shot.takenAt)}`,
];

const SIDE_EFFECT_KEYS: KeyFunction<SideEffectDraft>[] = [
  (sideEffect) => `${toMinute(sideEffect.occurredAt)} ${sideEffect.kind.toLowerCase()}`,
  (sideEffect) => `${sideEffect.localDate} ${sideEffect.kind.toLowerCase()}`,
];

/** Pairs each stored record with at most one candidate, and returns the paired candidates. */
function* matchRecords<Draft>(
  candidates: SourcedRecord<Draft>[],
  storedRecords: Draft[],
  keyFunctions: KeyFunction<Draft>[],
): Task<Set<SourcedRecord<Draft>>> {
  const matchedCandidates = new Set<SourcedRecord<Draft>>();
  const unmatchedRecords = new Set(storedRecords);
  for (const getKey of keyFunctions) {
    if (unmatchedRecords.size === 0) break;
    const recordsByKey = new Map<string, Draft[]>();
    for (const record of unmatchedRecords) {
      yield;
      const key = getKey(record);
      const records = recordsByKey.get(key) ?? [];
      records.push(record);
      recordsByKey.set(key, records);
    }
    for (const candidate of candidates) {
      yield;
      if (matchedCandidates.has(candidate)) continue;
      const record = recordsByKey.get(getKey(candidate.record))?.pop();
      if (!record) continue;
      matchedCandidates.add(candidate);
      unmatchedRecords.delete(record);
    }
  }
  return matchedCandidates;
}

/**
 * Leaves out what `stored` already has. A metric is left out when its date has any entry of its
 * type, since a weight would be overwritten and a day's total doubled.
 */
export function* selectNewRecords(file: SourcedRecords, stored: StoredRecords): Task<NewRecords> {
  const duplicates: ValueSource[] = [];

  function* filterRecords<Draft>(
    candidates: SourcedRecord<Draft>[],
    isStored: (candidate: SourcedRecord<Draft>) => boolean,
  ): Task<SourcedRecord<Draft>[]> {
    const newRecords: SourcedRecord<Draft>[] = [];
    for (const candidate of candidates) {
      yield;
      if (isStored(candidate)) duplicates.push(candidate.source);
      else newRecords.push(candidate);
    }
    return newRecords;
  }

  const storedShots = yield* matchRecords(file.shots, stored.shots, SHOT_KEYS);
  const storedEffects = yield* matchRecords(file.sideEffects, stored.sideEffects, SIDE_EFFECT_KEYS);
  const metricKeys = new Set<string>();
  for (const { type, date } of stored.metricDays) {
    yield;
    metricKeys.add(`${type} ${date}`);
  }

  return {
    shots: yield* filterRecords(file.shots, (shot) => storedShots.has(shot)),
    sideEffects: yield* filterRecords(file.sideEffects, (effect) => storedEffects.has(effect)),
    metrics: yield* filterRecords(file.metrics, ({ record }) =>
      metricKeys.has(`${record.type} ${record.date}`),
    ),
    duplicates,
  };
}
