import type { DoseHistory } from '@/core/dosePause';
import { INJECTION_SITES, type Shot } from '@/core/records/shot';
import type { Db } from '@/db/database';
import { findNewestShot, findNewestShotAtSite, findShotById } from '@/db/shotRepository';
import { loadSchedule } from '@/features/schedule/loadSchedule';

/** With an `editedShot`, the other fields are empty. */
export interface ShotFormData extends DoseHistory {
  editedShot: Shot | null;
  /** The newest shot at each site that has been used. */
  siteShots: Shot[];
}

/** Returns null when `shotId` names no stored shot. */
export async function loadShotForm(db: Db, shotId?: string): Promise<ShotFormData | null> {
  if (shotId !== undefined) {
    const editedShot = await findShotById(db, shotId);
    return editedShot && { editedShot, schedule: null, newestShot: null, siteShots: [] };
  }
  const siteShots = await Promise.all(
    INJECTION_SITES.map((site) => findNewestShotAtSite(db, site)),
  );
  return {
    editedShot: null,
    schedule: await loadSchedule(db),
    newestShot: await findNewestShot(db),
    siteShots: siteShots.filter((shot) => shot !== null),
  };
}
