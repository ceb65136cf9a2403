import { addDays, ALL_DATES, type DateRange, type IsoDate } from '@/core/dates';
import { listDoseDates } from '@/core/doseDates';
import { groupDosePeriods, type DosePeriod } from '@/core/dosePeriods';
import { addMonths } from '@/core/months';
import { computeOnTimeRate, type OnTimeRate } from '@/core/onTimeRate';
import { isSameMedication } from '@/core/records/medication';
import type { WeightPoint } from '@/core/records/metric';
import { MAX_INTERVAL_DAYS } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import type { VisitQuestion } from '@/core/records/visitQuestion';
import type { Schedule } from '@/core/schedule';
import { tabulateSideEffects, type SideEffectTable } from '@/core/sideEffectsByDose';
import { computeWeightChange, type WeightChange } from '@/core/weightChange';
import type { Db } from '@/db/database';
import { findGoal } from '@/db/goalRepository';
import { listShots } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { listSkippedDoses } from '@/db/skippedDoseRepository';
import { listVisitQuestions } from '@/db/visitQuestionRepository';
import { findStartWeightKg, listWeights } from '@/db/weightRepository';
import { loadSchedule } from '@/features/schedule/loadSchedule';

const PERIOD_MONTH_COUNTS = { '1m': 1, '3m': 3, '6m': 6, '1y': 12, all: null };
export type ReportPeriod = keyof typeof PERIOD_MONTH_COUNTS;

/** These limits keep the table within its space on the second page. */
const SIDE_EFFECT_TABLE_LIMITS = { maxDoseCount: 5, maxRowCount: 8 };

export interface Report {
  /** For the whole history, it starts at the first entry. */
  range: DateRange;
  schedule: Schedule | null;
  /** Oldest first, like `periods` and `weights`. */
  shots: Shot[];
  periods: DosePeriod[];
  /** Also has the dose in effect at the start of `range`. */
  chartPeriods: DosePeriod[];
  skippedDoseCount: number;
  /** Covers the current medication only, since earlier ones had other schedules. */
  onTimeRate: OnTimeRate | null;
  weights: WeightPoint[];
  /** From the period's first weight; for the whole history, from the start weight. */
  weightChange: WeightChange | null;
  startWeightKg: number | null;
  targetWeightKg: number | null;
  sideEffectCount: number;
  sideEffectTable: SideEffectTable;
  questions: VisitQuestion[];
}

function computeCurrentOnTimeRate(schedule: Schedule, shots: readonly Shot[]): OnTimeRate | null {
  const { medication, isDaily } = schedule;
  const switchIndex = shots
    .map((shot) => shot.customName === null && !isSameMedication(shot, medication))
    .lastIndexOf(true);
  const currentShots = shots
    .slice(switchIndex + 1)
    .filter((shot) => isSameMedication(shot, medication));
  return computeOnTimeRate(schedule, listDoseDates(currentShots, isDaily));
}

export async function loadReport(db: Db, period: ReportPeriod, today: IsoDate): Promise<Report> {
  const monthCount = PERIOD_MONTH_COUNTS[period];
  const from = monthCount === null ? ALL_DATES.from : addDays(addMonths(today, -monthCount), 1);
  const range = { from, to: today };
  const nearbyShots = await listShots(db, { from: addDays(from, -MAX_INTERVAL_DAYS), to: today });
  const shots = nearbyShots.filter((shot) => shot.localDate >= from);
  const effectiveShots = nearbyShots.slice(Math.max(0, nearbyShots.length - shots.length - 1));
  const weights = await listWeights(db, range);
  const sideEffects = await listSideEffects(db, range);
  const startWeightKg = await findStartWeightKg(db);
  const schedule = await loadSchedule(db);
  const firstDates = [shots[0]?.localDate, weights[0]?.date, sideEffects[0]?.localDate];
  const [firstEntryDate = today] = firstDates.filter((date) => date !== undefined).sort();

  return {
    range: monthCount === null ? { from: firstEntryDate, to: today } : range,
    schedule,
    shots,
    periods: groupDosePeriods(shots),
    chartPeriods: groupDosePeriods(effectiveShots),
    skippedDoseCount: (await listSkippedDoses(db, range)).length,
    onTimeRate: schedule && computeCurrentOnTimeRate(schedule, shots),
    weights,
    weightChange: computeWeightChange(weights, monthCount === null ? startWeightKg : null),
    startWeightKg,
    targetWeightKg: (await findGoal(db))?.targetWeightKg ?? null,
    sideEffectCount: sideEffects.length,
    sideEffectTable: tabulateSideEffects(sideEffects, effectiveShots, SIDE_EFFECT_TABLE_LIMITS),
    questions: await listVisitQuestions(db),
  };
}
