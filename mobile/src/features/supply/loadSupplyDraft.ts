import { isSameMedication, type MedicationChoice } from '@/core/records/medication';
import type { Supply, SupplyContainer } from '@/core/records/supply';
import type { Db } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { listSupplies } from '@/db/supplyRepository';
import type { AppContext } from '@/features/runtime/appContext';

const DEFAULT_REFILL_LEAD_DAYS = 7;

const USUAL_CONTAINERS: Partial<Record<string, SupplyContainer>> = {
  ozempic: 'multi_dose_pen',
  saxenda: 'multi_dose_pen',
  compounded_semaglutide: 'multi_dose_vial',
  compounded_tirzepatide: 'multi_dose_vial',
};

/** `doseCount` is null until the user enters it. */
export type SupplyDraft = Omit<Supply, 'doseCount'> & { doseCount: number | null };

function getUsualContainer({ medicationId, form }: MedicationChoice): SupplyContainer {
  return form === 'oral' ? 'bottle' : (USUAL_CONTAINERS[medicationId] ?? 'single_dose');
}

/** Starts a supply of the current medication like its previous one. Null without a medication. */
export async function loadSupplyDraft(
  db: Db,
  { clock, idGenerator }: Pick<AppContext, 'clock' | 'idGenerator'>,
): Promise<SupplyDraft | null> {
  const medication = (await findProfile(db))?.medication;
  if (!medication) return null;
  const previous = (await listSupplies(db))
    .filter((supply) => isSameMedication(supply, medication))
    .at(-1);
  const createdAt = clock.now().getTime();
  return {
    ...medication,
    id: idGenerator.createId(),
    container: previous?.container ?? getUsualContainer(medication),
    doseCount: previous?.doseCount ?? null,
    countedFrom: createdAt,
    openedOn: null,
    expiresOn: null,
    refillLeadDays: previous ? previous.refillLeadDays : DEFAULT_REFILL_LEAD_DAYS,
    createdAt,
  };
}
