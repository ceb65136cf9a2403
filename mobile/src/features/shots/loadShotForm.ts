import { INJECTION_SITES, type Shot } from '@/core/records/shot';
import type { Db } from '@/db/database';
import { findNewestShot, findNewestShotAtSite, findShotById } from '@/db/shotRepository';

export interface ShotFormData {
  editedShot: Shot | null;
  newestShot: Shot | null;
  /** The newest shot at each site that has been used. */
  siteShots: Shot[];
}

/** Returns null when `shotId` names no stored shot. */
export async function loadShotForm(db: Db, shotId?: string): Promise<ShotFormData | null> {
  if (shotId !== undefined) {
    const editedShot = await findShotById(db, shotId);
    return editedShot && { editedShot, newestShot: null, siteShots: [] };
  }
  const siteShots = await Promise.all(
    INJECTION_SITES.map((site) => findNewestShotAtSite(db, site)),
  );
  return {
    editedShot: null,
    newestShot: await findNewestShot(db),
    siteShots: siteShots.filter((shot) => shot !== null),
  };
}
