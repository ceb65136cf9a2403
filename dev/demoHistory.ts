import { addDays, getLocalPosition, toLocalInstant, type IsoDate } from '@/core/dates';
import type { MedicationChoice } from '@/core/records/medication';
import type { MetricEntry, MetricType } from '@/core/records/metric';
import { DEFAULT_PROFILE, type Profile } from '@/core/records/profile';
import { INJECTION_SITES, type Shot } from '@/core/records/shot';
import type { SideEffect } from '@/core/records/sideEffect';
import type { Supply } from '@/core/records/supply';
import { toStoredValue } from '@/core/units';

import type { History } from './insertHistory';

const MEDICATION: MedicationChoice = {
  medicationId: 'zepbound',
  customName: null,
  form: 'injection',
};
const DAYS_SINCE_LAST_SHOT = 4;
const START_WEIGHT_KG = toStoredValue(228, 'lb');
const GLASS_ML = toStoredValue(16, 'oz');

/** The first week of each dose. */
const DOSE_START_WEEKS = [
  { week: 60, doseMg: 12.5 },
  { week: 30, doseMg: 10 },
  { week: 12, doseMg: 7.5 },
  { week: 4, doseMg: 5 },
];

/** A full day's entries, apart from the weight. */
const DAILY_ENTRIES: readonly [MetricType, number][] = [
  ['water', GLASS_ML],
  ['protein', 30],
  ['calories', 480],
  ['water', GLASS_ML],
  ['protein', 42],
  ['water', GLASS_ML],
  ['calories', 560],
  ['fiber', 22],
  ['water', GLASS_ML],
  ['protein', 26],
  ['calories', 520],
  ['steps', 7400],
  ['exercise', 30],
  ['carbs', 130],
  ['fat', 52],
  ['water', GLASS_ML],
];
const TODAY_ENTRY_COUNT = 7;

const SIDE_EFFECT_PATTERNS = [
  { kind: 'nausea', dayAfterShot: 1, probability: 0.65 },
  { kind: 'nausea', dayAfterShot: 2, probability: 0.3 },
  { kind: 'fatigue', dayAfterShot: 1, probability: 0.25 },
  { kind: 'constipation', dayAfterShot: 3, probability: 0.35 },
];

/** A Park–Miller generator of numbers in (0, 1), so that each run builds the same history. */
function createRandom(): () => number {
  let state = 20270111;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function buildShot(week: number, date: IsoDate, random: () => number): Shot {
  const instant = toLocalInstant(date, '08:10');
  return {
    id: `demo-shot-${week}`,
    ...MEDICATION,
    doseMg: DOSE_START_WEEKS.find((step) => week >= step.week)?.doseMg ?? 2.5,
    takenAt: instant.getTime(),
    ...getLocalPosition(instant),
    site: INJECTION_SITES[(week + 2) % INJECTION_SITES.length] ?? 'none',
    pain: Math.floor(random() * 4),
    note: null,
    importId: null,
  };
}

function buildSideEffects(shot: Shot, random: () => number): SideEffect[] {
  return SIDE_EFFECT_PATTERNS.filter(({ probability }) => random() < probability).map(
    ({ kind, dayAfterShot }) => {
      const instant = toLocalInstant(addDays(shot.localDate, dayAfterShot), '14:30');
      return {
        id: `${shot.id}-${kind}-${dayAfterShot}`,
        kind,
        severity: 1 + Math.floor(random() * 3),
        occurredAt: instant.getTime(),
        ...getLocalPosition(instant),
        note: null,
        importId: null,
      };
    },
  );
}

function buildSupply(firstShot: Shot): Supply {
  return {
    id: 'demo-supply',
    ...MEDICATION,
    container: 'single_dose',
    doseCount: 8,
    countedFrom: firstShot.takenAt,
    openedOn: null,
    expiresOn: addDays(firstShot.localDate, 365),
    refillLeadDays: 7,
    createdAt: firstShot.takenAt,
  };
}

function buildMetrics(dayIndex: number, date: IsoDate, isToday: boolean, random: () => number) {
  const weightKg =
    START_WEIGHT_KG - 22.5 * (1 - Math.exp(-dayIndex / 165)) + (random() - 0.5) * 0.5;
  const otherEntries = isToday
    ? DAILY_ENTRIES.slice(0, TODAY_ENTRY_COUNT)
    : DAILY_ENTRIES.map(([type, value]): [MetricType, number] => [
        type,
        type === 'water' ? value : Math.round((value * (0.75 + random() * 0.45)) / 5) * 5,
      ]);
  const morningEpochMs = toLocalInstant(date, '07:00').getTime();
  return [['weight', weightKg] as const, ...otherEntries].map(
    ([type, value], index): MetricEntry => ({
      id: `demo-metric-${dayIndex}-${index}`,
      type,
      value,
      date,
      createdAt: morningEpochMs + index * 1_200_000,
      importId: null,
    }),
  );
}

/** Builds `shotCount` weeks of Zepbound with a weight and 16 other metric entries a day. */
export function buildDemoHistory(today: IsoDate, shotCount: number) {
  const random = createRandom();
  const dayCount = shotCount === 0 ? 0 : (shotCount - 1) * 7 + DAYS_SINCE_LAST_SHOT + 1;
  const firstDate = addDays(today, 1 - dayCount);
  const shots = Array.from({ length: shotCount }, (_, week) =>
    buildShot(week, addDays(firstDate, week * 7), random),
  );
  const createdAt = shots[0]?.takenAt ?? Date.parse(today);
  const profile: Profile = {
    ...DEFAULT_PROFILE,
    weightUnit: 'lb',
    waterUnit: 'oz',
    startWeightKg: START_WEIGHT_KG,
    medication: MEDICATION,
    doseMg: shots.at(-1)?.doseMg ?? 2.5,
    createdAt,
  };
  const dailyTargets = { water: toStoredValue(80, 'oz'), protein: 100, steps: 8000, fiber: 25 };
  const goal = { targetWeightKg: toStoredValue(175, 'lb'), dailyTargets, createdAt };
  return {
    profile,
    goal: shotCount === 0 ? undefined : goal,
    shots,
    supplies: shots.slice(-3, -2).map(buildSupply),
    sideEffects: shots.flatMap((shot) => buildSideEffects(shot, random)),
    metrics: Array.from({ length: dayCount }, (_, dayIndex) =>
      buildMetrics(dayIndex, addDays(firstDate, dayIndex), dayIndex === dayCount - 1, random),
    ).flat(),
  } satisfies History;
}
