import { asc, eq } from 'drizzle-orm';

import type { Supply } from '@/core/records/supply';

import type { Db } from './database';
import { supplyTable } from './schema/supplies';

export async function upsertSupply(db: Db, supply: Supply): Promise<void> {
  await db
    .insert(supplyTable)
    .values(supply)
    .onConflictDoUpdate({ target: supplyTable.id, set: supply });
}

export async function deleteSupplyById(db: Db, id: string): Promise<void> {
  await db.delete(supplyTable).where(eq(supplyTable.id, id));
}

export async function findSupplyById(db: Db, id: string): Promise<Supply | null> {
  const [supply] = await db.select().from(supplyTable).where(eq(supplyTable.id, id));
  return supply ?? null;
}

/** Returns every supply, in the order in which shots draw from them. */
export function listSupplies(db: Db): Promise<Supply[]> {
  return db
    .select()
    .from(supplyTable)
    .orderBy(asc(supplyTable.countedFrom), asc(supplyTable.createdAt));
}
