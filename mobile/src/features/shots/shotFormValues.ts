import type { IsoDate } from '@/core/dates';
import { toNote } from '@/core/records/fields';
import type { Profile } from '@/core/records/profile';
import type { Shot, ShotSite } from '@/core/records/shot';
import { suggestSite } from '@/core/siteRotation';
import { createEntryTimestamp, type Timestamp } from '@/core/timestamp';
import {
  createMedicationInput,
  toMedicationChoice,
  type MedicationInput,
} from '@/features/medication/medicationInput';
import type { AppContext } from '@/features/runtime/appContext';

import type { ShotFormData } from './loadShotForm';

export interface ShotFormValues {
  id: string;
  medication: MedicationInput;
  timestamp: Timestamp;
  site: ShotSite;
  pain: number | null;
  note: string;
}

/** A new shot starts with the current medication and dose and the suggested site. */
export function createShotFormValues(
  { clock, formatter, idGenerator }: AppContext,
  { editedShot, siteShots }: ShotFormData,
  profile: Profile,
  date?: IsoDate,
): ShotFormValues {
  if (editedShot) {
    const { id, doseMg, takenAt, utcOffsetMinutes, localDate, site, pain, note } = editedShot;
    return {
      id,
      medication: createMedicationInput(formatter, editedShot, doseMg),
      timestamp: { epochMs: takenAt, utcOffsetMinutes, localDate },
      site,
      pain,
      note: note ?? '',
    };
  }
  const lastUsedAt = Object.fromEntries(siteShots.map((shot) => [shot.site, shot.takenAt]));
  return {
    id: idGenerator.createId(),
    medication: createMedicationInput(formatter, profile.medication, profile.doseMg),
    timestamp: createEntryTimestamp(clock.now(), date),
    site: suggestSite(lastUsedAt, profile.excludedSites) ?? 'none',
    pain: null,
    note: '',
  };
}

export function toShot({ id, medication, timestamp, site, pain, note }: ShotFormValues): Shot {
  const isInjection = medication.form === 'injection';
  return {
    id,
    ...toMedicationChoice(medication),
    doseMg: medication.doseMg,
    takenAt: timestamp.epochMs,
    utcOffsetMinutes: timestamp.utcOffsetMinutes,
    localDate: timestamp.localDate,
    site: isInjection ? site : 'none',
    pain: isInjection ? pain : null,
    note: toNote(note),
    importId: null,
  };
}
