import { DAYS_PER_WEEK, toEpochDay } from './dates';
import { getPresetIntervalDays } from './records/medication';
import { INJECTION_SITES, type InjectionSite, type Shot } from './records/shot';
import type { SideEffect } from './records/sideEffect';

export const MIN_PATTERN_SHOTS = 4;
const MAX_PATTERN_SHOTS = 12;
export const MIN_PATTERN_ENTRIES = 3;
export const MIN_PATTERN_SITES = 2;

export interface SideEffectPattern {
  kind: string;
  /** Index 0 is the day of the shot, index 6 the sixth day after it. */
  entryCountsByDay: number[];
  entryCount: number;
  /** Each index of `entryCountsByDay` that has the highest count. */
  peakDays: number[];
}

export interface SitePain {
  site: InjectionSite;
  averagePain: number;
  ratingCount: number;
}

/**
 * Returns the newest shots since the last dose of a daily medication, which has no days between
 * doses to compare. `shots` are newest first, and so is the result.
 */
export function selectPatternShots(shots: readonly Shot[]): Shot[] {
  const recentShots = shots.slice(0, MAX_PATTERN_SHOTS);
  const dailyIndex = recentShots.findIndex((shot) => getPresetIntervalDays(shot) === 1);
  return dailyIndex === -1 ? recentShots : recentShots.slice(0, dailyIndex);
}

/**
 * Counts each side effect by its day after the preceding shot, most frequent kind first. Omits
 * kinds with too few entries. `shots` are newest first.
 */
export function findSideEffectPatterns(
  shots: readonly Shot[],
  sideEffects: readonly SideEffect[],
): SideEffectPattern[] {
  if (shots.length < MIN_PATTERN_SHOTS) return [];
  const countsByKind = new Map<string, number[]>();
  for (const { kind, occurredAt, localDate } of sideEffects) {
    const shot = shots.find(({ takenAt }) => takenAt <= occurredAt);
    if (!shot) continue;
    // Westward travel can give the later instant the earlier date.
    const day = Math.max(0, toEpochDay(localDate) - toEpochDay(shot.localDate));
    if (day >= DAYS_PER_WEEK) continue;
    const counts = countsByKind.get(kind) ?? new Array<number>(DAYS_PER_WEEK).fill(0);
    counts[day] = (counts[day] ?? 0) + 1;
    countsByKind.set(kind, counts);
  }
  return [...countsByKind]
    .map(([kind, entryCountsByDay]) => {
      const peakCount = Math.max(...entryCountsByDay);
      return {
        kind,
        entryCountsByDay,
        entryCount: entryCountsByDay.reduce((sum, count) => sum + count, 0),
        peakDays: entryCountsByDay.flatMap((count, day) => (count === peakCount ? [day] : [])),
      };
    })
    .filter(({ entryCount }) => entryCount >= MIN_PATTERN_ENTRIES)
    .sort((first, second) => second.entryCount - first.entryCount);
}

/**
 * Averages the rated pain of each site that has enough ratings, least painful first. The result
 * is empty when fewer than two sites can be compared.
 */
export function findPainBySite(shots: readonly Shot[]): SitePain[] {
  const sites = INJECTION_SITES.flatMap((site) => {
    const ratings = shots.flatMap((shot) =>
      shot.site === site && shot.pain !== null ? [shot.pain] : [],
    );
    if (ratings.length < MIN_PATTERN_ENTRIES) return [];
    const averagePain = ratings.reduce((sum, pain) => sum + pain, 0) / ratings.length;
    return [{ site, averagePain, ratingCount: ratings.length }];
  });
  if (sites.length < MIN_PATTERN_SITES) return [];
  return sites.sort((first, second) => first.averagePain - second.averagePain);
}
