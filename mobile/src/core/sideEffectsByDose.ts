import { DAY_MS } from './dates';
import { getMedicationKey, pickMedication, type MedicationChoice } from './records/medication';
import { MAX_INTERVAL_DAYS } from './records/profile';
import type { Shot } from './records/shot';
import type { SideEffect } from './records/sideEffect';

export interface SideEffectTally {
  entryCount: number;
  maxSeverity: number;
}

interface DoseColumn {
  medication: MedicationChoice;
  doseMg: number;
}

interface SideEffectRow {
  /** Null for the row that combines the kinds beyond the limit. */
  kind: string | null;
  total: SideEffectTally;
  /** One tally for each of the table's `doses`, then one for all other entries. */
  tallies: SideEffectTally[];
}

export interface SideEffectTable {
  doses: DoseColumn[];
  rows: SideEffectRow[];
}

export const MIN_SEVERE_SEVERITY = 4;

function getDoseKey(shot: Shot): string {
  return `${getMedicationKey(shot)} ${shot.doseMg}`;
}

function tallySideEffects(sideEffects: readonly SideEffect[]): SideEffectTally {
  return {
    entryCount: sideEffects.length,
    maxSeverity: sideEffects.reduce((max, { severity }) => Math.max(max, severity), 0),
  };
}

/** Maps each side effect to the key of the last dose before it, unless that is too long ago. */
function mapToDoseKeys(
  sideEffects: readonly SideEffect[],
  shots: readonly Shot[],
): Map<SideEffect, string> {
  const doseKeys = new Map<SideEffect, string>();
  let takenCount = 0;
  for (const sideEffect of sideEffects) {
    while ((shots[takenCount]?.takenAt ?? Infinity) <= sideEffect.occurredAt) takenCount += 1;
    const shot = shots[takenCount - 1];
    if (shot && sideEffect.occurredAt - shot.takenAt <= MAX_INTERVAL_DAYS * DAY_MS) {
      doseKeys.set(sideEffect, getDoseKey(shot));
    }
  }
  return doseKeys;
}

/** Returns the entries of each kind. Kinds with a severe entry come first, then the frequent. */
function groupByKind(sideEffects: readonly SideEffect[]): SideEffect[][] {
  const groups = new Map<string, SideEffect[]>();
  for (const sideEffect of sideEffects) {
    const group = groups.get(sideEffect.kind) ?? [];
    group.push(sideEffect);
    groups.set(sideEffect.kind, group);
  }
  const getSevereRank = (group: SideEffect[]) =>
    Number(group.some(({ severity }) => severity >= MIN_SEVERE_SEVERITY));
  return [...groups.values()].sort(
    (first, second) => getSevereRank(second) - getSevereRank(first) || second.length - first.length,
  );
}

/**
 * Counts `sideEffects` by kind and by the preceding dose; both inputs are oldest first. The table
 * has the `maxDoseCount` most recent doses and at most `maxRowCount` rows, and loses no entry.
 */
export function tabulateSideEffects(
  sideEffects: readonly SideEffect[],
  shots: readonly Shot[],
  { maxDoseCount, maxRowCount }: { maxDoseCount: number; maxRowCount: number },
): SideEffectTable {
  const newestShotsByKey = new Map(shots.map((shot) => [getDoseKey(shot), shot]));
  const columnShots = [...newestShotsByKey.values()]
    .sort((first, second) => first.takenAt - second.takenAt)
    .slice(-maxDoseCount);
  const columnKeys = columnShots.map(getDoseKey);
  const doseKeys = mapToDoseKeys(sideEffects, shots);

  function buildRow(kind: string | null, entries: readonly SideEffect[]): SideEffectRow {
    const tallyColumn = (columnIndex: number) =>
      tallySideEffects(
        entries.filter((entry) => columnKeys.indexOf(doseKeys.get(entry) ?? '') === columnIndex),
      );
    const tallies = [...columnKeys.map((_, index) => tallyColumn(index)), tallyColumn(-1)];
    return { kind, total: tallySideEffects(entries), tallies };
  }

  const groups = groupByKind(sideEffects);
  const namedCount = groups.length > maxRowCount ? maxRowCount - 1 : groups.length;
  const rows = groups.slice(0, namedCount).map((group) => buildRow(group[0]?.kind ?? null, group));
  if (namedCount < groups.length) rows.push(buildRow(null, groups.slice(namedCount).flat()));
  return {
    doses: columnShots.map((shot) => ({ medication: pickMedication(shot), doseMg: shot.doseMg })),
    rows,
  };
}
