import { randomUUID } from 'node:crypto';

import { findCatalogMedication } from '@/core/catalog/catalog';
import { getLocalPosition, toLocalInstant, type ClockTime, type IsoDate } from '@/core/dates';
import type { MedicationChoice } from '@/core/records/medication';
import type { MetricEntry, MetricType } from '@/core/records/metric';
import { DEFAULT_PROFILE, type Profile } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import type { SideEffect } from '@/core/records/sideEffect';

export function buildMedication(medicationId: string): MedicationChoice {
  const form = findCatalogMedication(medicationId)?.form ?? 'injection';
  return { medicationId, customName: null, form };
}

/** Weekly Zepbound at 2.5 mg, in kilograms and milliliters, reminded at 09:00. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...DEFAULT_PROFILE, medication: buildMedication('zepbound'), doseMg: 2.5, ...overrides };
}

/** A 2.5 mg Zepbound shot, at 08:00 unless `time` is given. */
export function buildShot(
  date: IsoDate,
  { time = '08:00', ...overrides }: Partial<Shot> & { time?: ClockTime } = {},
): Shot {
  const instant = toLocalInstant(date, time);
  return {
    id: randomUUID(),
    ...buildMedication(overrides.medicationId ?? 'zepbound'),
    doseMg: 2.5,
    takenAt: instant.getTime(),
    ...getLocalPosition(instant),
    site: 'none',
    pain: null,
    note: null,
    importId: null,
    ...overrides,
  };
}

/** `value` is in the stored unit of `type`. */
export function buildMetric(type: MetricType, value: number, date: IsoDate): MetricEntry {
  const createdAt = toLocalInstant(date, '07:00').getTime();
  return { id: randomUUID(), type, value, date, createdAt, importId: null };
}

/** Nausea of severity 2, at 09:00 unless `time` is given. */
export function buildSideEffect(
  date: IsoDate,
  { time = '09:00', ...overrides }: Partial<SideEffect> & { time?: ClockTime } = {},
): SideEffect {
  const instant = toLocalInstant(date, time);
  return {
    id: randomUUID(),
    kind: 'nausea',
    severity: 2,
    occurredAt: instant.getTime(),
    ...getLocalPosition(instant),
    note: null,
    importId: null,
    ...overrides,
  };
}
