import type { Supply, SupplyContainer } from './records/supply';

export type StorageLimit =
  /** Counts from the first use. */
  | { kind: 'after_opening'; dayCount: number; maxDoseCount?: number }
  /** Counts only the time out of the refrigerator, so it gives no date. */
  | { kind: 'room_temperature'; dayCount: number };

type LimitsByContainer = Partial<Record<SupplyContainer, StorageLimit>>;

const SEMAGLUTIDE_LIMITS: LimitsByContainer = {
  single_dose: { kind: 'room_temperature', dayCount: 28 },
  multi_dose_pen: { kind: 'after_opening', dayCount: 56 },
};

const TIRZEPATIDE_LIMITS: LimitsByContainer = {
  single_dose: { kind: 'room_temperature', dayCount: 21 },
  multi_dose_pen: { kind: 'after_opening', dayCount: 30, maxDoseCount: 4 },
  multi_dose_vial: { kind: 'after_opening', dayCount: 30, maxDoseCount: 4 },
};

const LIMITS_BY_MEDICATION: Partial<Record<string, LimitsByContainer>> = {
  ozempic: SEMAGLUTIDE_LIMITS,
  wegovy: SEMAGLUTIDE_LIMITS,
  mounjaro: TIRZEPATIDE_LIMITS,
  zepbound: TIRZEPATIDE_LIMITS,
  trulicity: { single_dose: { kind: 'room_temperature', dayCount: 14 } },
  saxenda: { multi_dose_pen: { kind: 'after_opening', dayCount: 30 } },
};

/** Returns the limit in the medication's US label, or null when it states none for `container`. */
export function findStorageLimit({
  medicationId,
  container,
}: Pick<Supply, 'medicationId' | 'container'>): StorageLimit | null {
  return LIMITS_BY_MEDICATION[medicationId]?.[container] ?? null;
}
