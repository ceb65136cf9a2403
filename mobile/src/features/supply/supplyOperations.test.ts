import type { Shot } from '@/core/records/shot';
import type { Supply } from '@/core/records/supply';
import { insertRows } from '@/db/insertRows';
import { supplyTable } from '@/db/schema/supplies';
import { deleteShot, saveShot } from '@/features/shots/shotOperations';
import { buildShot } from '@dev/testing/records';
import { buildSupply } from '@dev/testing/schedules';
import { createTestContext, type TestContext } from '@dev/testing/testContext';

import { loadSupplyUsages } from './loadSupplyUsages';
import { deleteSupply, saveSupply } from './supplyOperations';

const SHOT_DATES = ['2026-12-24', '2026-12-31', '2027-01-07'];

function createContext(
  supplies: Supply[],
  shots: Shot[] = SHOT_DATES.map((date) => buildShot(date)),
) {
  return createTestContext({ shots, seed: (db) => insertRows(db, supplyTable, supplies) });
}

async function listRemainingCounts({ database }: TestContext): Promise<number[]> {
  return (await database.read(loadSupplyUsages)).map((usage) => usage.remainingCount);
}

describe('the count', () => {
  it('draws from the oldest supply first', async () => {
    const context = await createContext([
      buildSupply({ createdAt: 1 }),
      buildSupply({ doseCount: 2 }),
    ]);

    expect(await listRemainingCounts(context)).toEqual([0, 3]);
  });

  it('moves to the next supply after an expiry', async () => {
    const supplies = [buildSupply({ expiresOn: '2026-12-31' }), buildSupply({ createdAt: 1 })];

    expect(await listRemainingCounts(await createContext(supplies))).toEqual([2, 3]);
  });

  it('regains a deleted shot', async () => {
    const shot = buildShot('2027-01-07');
    const context = await createContext([buildSupply()], [shot]);

    await deleteShot(context, shot);

    expect(await listRemainingCounts(context)).toEqual([4]);
  });

  it('regains a shot that is edited to another medication', async () => {
    const shot = buildShot('2027-01-07');
    const context = await createContext([buildSupply()], [shot]);

    await saveShot(context, { ...shot, medicationId: 'mounjaro' });

    expect(await listRemainingCounts(context)).toEqual([4]);
  });
});

describe('a new supply', () => {
  it('does not cover a shot already logged today', async () => {
    const context = await createContext([], [buildShot('2027-01-11')]);

    await saveSupply(context, buildSupply());

    expect(await listRemainingCounts(context)).toEqual([4]);
  });

  it('covers a shot from earlier today that is logged afterwards', async () => {
    const context = await createContext([]);

    await saveSupply(context, buildSupply());
    await saveShot(context, buildShot('2027-01-11'));

    expect(await listRemainingCounts(context)).toEqual([3]);
  });

  it('covers the shots since its first use', async () => {
    const context = await createContext([]);

    await saveSupply(context, buildSupply({ openedOn: '2026-12-31' }));

    expect(await listRemainingCounts(context)).toEqual([2]);
  });

  it('clears the used-up supplies and leaves the other counts', async () => {
    const context = await createContext([
      buildSupply({ doseCount: 2 }),
      buildSupply({ createdAt: 1 }),
    ]);

    await saveSupply(context, buildSupply({ doseCount: 8 }));

    expect(await listRemainingCounts(context)).toEqual([3, 8]);
  });
});

describe('deleting a supply', () => {
  const first = buildSupply({ doseCount: 2 });
  const supplies = [first, buildSupply({ createdAt: 1 })];

  it('leaves the count of the next one', async () => {
    const context = await createContext(supplies);

    await deleteSupply(context, first);

    expect(await listRemainingCounts(context)).toEqual([3]);
  });

  it('is reversed by Undo', async () => {
    const context = await createContext(supplies);

    await deleteSupply(context, first);
    context.toastStore.getState().toasts[0]?.action?.onPress();

    expect(await listRemainingCounts(context)).toEqual([0, 3]);
  });
});
