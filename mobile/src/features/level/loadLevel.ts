import type { Ingredient } from '@/core/catalog/catalog';
import { DAY_MS, toLocalDate, toLocalInstant, toClockTime } from '@/core/dates';
import {
  buildLevelCurve,
  findModeledIngredient,
  getLookbackMs,
  type LevelCurve,
  type LevelDose,
} from '@/core/medicationLevel';
import type { Shot } from '@/core/records/shot';
import { getDoseStatus, listDueDates, type Schedule } from '@/core/schedule';
import type { Db } from '@/db/database';
import { listShotsByInstant } from '@/db/shotRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';
import type { Clock } from '@/services/clock';

export interface LevelSpan {
  historyDayCount: number;
  forecastDayCount: number;
}

export interface Level {
  curve: LevelCurve;
  /** Whether the forecast includes predicted doses. It has none while a dose is overdue. */
  hasPredictedDoses: boolean;
  /** Whether a dose within the lookback is left out: a pill, custom or another ingredient. */
  hasExcludedDoses: boolean;
}

/** Places each predicted dose at the last shot's time of day, and never before `now`. */
function listPredictedDoses(schedule: Schedule, now: Date, toEpochMs: number): LevelDose[] {
  const today = toLocalDate(now);
  // Assuming a date for an overdue dose would suggest when to take it.
  if (getDoseStatus(schedule, today) === 'overdue') return [];
  const { takenAt, utcOffsetMinutes } = schedule.lastShot;
  const time = toClockTime(takenAt, utcOffsetMinutes);
  return listDueDates(schedule, { from: today, to: toLocalDate(new Date(toEpochMs)) }).map(
    (date) => ({
      takenAt: Math.max(toLocalInstant(date, time).getTime(), now.getTime()),
      doseMg: schedule.doseMg,
    }),
  );
}

export interface LevelShots {
  ingredient: Ingredient;
  now: Date;
  spanStartMs: number;
  toEpochMs: number;
  /** Of every medication, oldest first. */
  shots: Shot[];
}

/** Reads only the shots that can affect `span`, so the cost does not grow with the history. */
export async function loadLevelShots(
  db: Db,
  ingredient: Ingredient,
  span: LevelSpan,
  now: Date,
): Promise<LevelShots> {
  const spanStartMs = now.getTime() - span.historyDayCount * DAY_MS;
  const toEpochMs = now.getTime() + span.forecastDayCount * DAY_MS;
  const shots = await listShotsByInstant(db, spanStartMs - getLookbackMs(ingredient), toEpochMs);
  return { ingredient, now, spanStartMs, toEpochMs, shots };
}

export function getLevelQuery(
  ingredient: Ingredient,
  span: LevelSpan,
  clock: Clock,
): RecordQuery<LevelShots> {
  return {
    key: ['level', ingredient, span],
    recordKinds: ['shots'],
    load: (db) => loadLevelShots(db, ingredient, span, clock.now()),
  };
}

/** Returns null when no shot is of `ingredient`. */
export function buildLevel(
  { ingredient, now, spanStartMs, toEpochMs, shots }: LevelShots,
  schedule: Schedule | null,
): Level | null {
  const nowEpochMs = now.getTime();
  const lookbackMs = getLookbackMs(ingredient);
  const isModeled = (shot: Shot) => findModeledIngredient(shot) === ingredient;

  const loggedDoses = shots.filter(isModeled);
  const [firstDose] = loggedDoses;
  if (!firstDose) return null;

  const predictedDoses = schedule ? listPredictedDoses(schedule, now, toEpochMs) : [];
  const fromEpochMs = Math.max(spanStartMs, firstDose.takenAt - DAY_MS);
  return {
    curve: buildLevelCurve(ingredient, [...loggedDoses, ...predictedDoses], {
      fromEpochMs,
      nowEpochMs,
      toEpochMs,
    }),
    hasPredictedDoses: predictedDoses.length > 0,
    hasExcludedDoses: shots.some(
      (shot) => !isModeled(shot) && shot.takenAt >= nowEpochMs - lookbackMs,
    ),
  };
}
