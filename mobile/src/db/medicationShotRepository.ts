import { and, asc, desc, eq, gt, gte, ne, notInArray } from 'drizzle-orm';

import {
  isSameMedication,
  OTHER_MEDICATION_ID,
  type MedicationChoice,
} from '@/core/records/medication';
import type { Shot } from '@/core/records/shot';

import type { Db } from './database';
import { shotTable } from './schema/shots';

interface ShotSelection {
  limit: number;
  order: 'newest_first' | 'oldest_first';
  fromEpochMs?: number;
}

/** Custom names are compared in JavaScript, because SQLite folds the case of ASCII only. */
export async function listMedicationShots(
  db: Db,
  medication: MedicationChoice,
  { limit, order, fromEpochMs = Number.MIN_SAFE_INTEGER }: ShotSelection,
): Promise<Shot[]> {
  const shots: Shot[] = [];
  for (let offset = 0; shots.length < limit; offset += limit) {
    const page = await db
      .select()
      .from(shotTable)
      .where(
        and(
          eq(shotTable.medicationId, medication.medicationId),
          gte(shotTable.takenAt, fromEpochMs),
        ),
      )
      .orderBy(order === 'newest_first' ? desc(shotTable.takenAt) : asc(shotTable.takenAt))
      .limit(limit)
      .offset(offset);
    shots.push(...page.filter((shot) => isSameMedication(shot, medication)));
    if (page.length < limit) break;
  }
  return shots.slice(0, limit);
}

/** Returns the newest shot of a catalog medication or of `medication`. */
export async function findNewestTreatmentShot(
  db: Db,
  medication: MedicationChoice | null,
): Promise<Shot | null> {
  const catalogShots = await db
    .select()
    .from(shotTable)
    .where(ne(shotTable.medicationId, OTHER_MEDICATION_ID))
    .orderBy(desc(shotTable.takenAt))
    .limit(1);
  const customShots = medication?.customName
    ? await listMedicationShots(db, medication, { limit: 1, order: 'newest_first' })
    : [];
  return (
    [...catalogShots, ...customShots].sort((first, second) => second.takenAt - first.takenAt)[0] ??
    null
  );
}

/** Returns the instant of the newest shot after `shot` of a different catalog medication. */
export async function findSwitchInstantAfter(db: Db, shot: Shot): Promise<number | null> {
  const [row] = await db
    .select({ takenAt: shotTable.takenAt })
    .from(shotTable)
    .where(
      and(
        gt(shotTable.takenAt, shot.takenAt),
        notInArray(shotTable.medicationId, [shot.medicationId, OTHER_MEDICATION_ID]),
      ),
    )
    .orderBy(desc(shotTable.takenAt))
    .limit(1);
  return row?.takenAt ?? null;
}
