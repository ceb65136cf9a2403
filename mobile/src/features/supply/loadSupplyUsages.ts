import { getMedicationKey } from '@/core/records/medication';
import { computeSupplyUsage, type SupplyUsage } from '@/core/supplyUsage';
import type { Db } from '@/db/database';
import { listMedicationShots } from '@/db/medicationShotRepository';
import { listSupplies } from '@/db/supplyRepository';

/** Assigns each shot to the oldest usable supply of its medication. */
export async function loadSupplyUsages(db: Db): Promise<SupplyUsage[]> {
  const usages: SupplyUsage[] = [];
  const lastUseByMedication = new Map<string, number>();
  for (const supply of await listSupplies(db)) {
    const medicationKey = getMedicationKey(supply);
    const lastAssignedAt = lastUseByMedication.get(medicationKey) ?? -Infinity;
    const shots = await listMedicationShots(db, supply, {
      limit: supply.doseCount,
      order: 'oldest_first',
      fromEpochMs: Math.max(supply.countedFrom, lastAssignedAt + 1),
    });
    const usage = computeSupplyUsage(supply, shots);
    lastUseByMedication.set(medicationKey, usage.lastUsedAt ?? lastAssignedAt);
    usages.push(usage);
  }
  return usages;
}
