import Papa from 'papaparse';

import { CSV_COLUMNS, toMetricRow, toShotRow, toSideEffectRow } from '@/core/csvFormat';
import { ALL_DATES } from '@/core/dates';
import { getTotalCount } from '@/core/import/importSummary';
import { listDailyTotals } from '@/db/metricRepository';
import { findProfile } from '@/db/profileRepository';
import { listShots, upsertShot } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { listWeights } from '@/db/weightRepository';
import { generateShotsyCsv, SHOTSY_CSV } from '@dev/testing/importFiles';
import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';
import { createTestContext, type TestContext } from '@dev/testing/testContext';
import { setTimeZone } from '@dev/testing/timeZones';

import { applyImport, undoImport } from './importOperations';
import { loadLastImport } from './loadLastImport';
import { previewImport } from './previewImport';

/** Returns the number of added records. */
async function importFile(context: TestContext, text: string, onProgress = jest.fn()) {
  const { analysis } = await previewImport(context.database, text, { now: context.clock.now() });
  const request = { fileName: 'history.csv', records: analysis, onProgress };
  return getTotalCount(await applyImport(context, request));
}

async function undoLastImport(context: TestContext): Promise<void> {
  const lastImport = await context.database.read(loadLastImport);
  if (!lastImport) throw new Error('There is no import to undo');
  await undoImport(context, lastImport.id);
}

function loadRecords({ database }: TestContext) {
  return database.read(async (db) => ({
    shots: await listShots(db, ALL_DATES),
    weights: await listWeights(db, ALL_DATES),
    totals: await listDailyTotals(db, ALL_DATES),
    sideEffects: await listSideEffects(db, ALL_DATES),
  }));
}

async function editFirstShot(context: TestContext): Promise<void> {
  const [shot] = (await loadRecords(context)).shots;
  if (!shot) throw new Error('There is no shot to edit');
  const editedShot = { ...shot, doseMg: 1, takenAt: shot.takenAt + 3_600_000, importId: null };
  await context.database.write((db) => upsertShot(db, editedShot));
}

const NO_RECORDS = { shots: [], weights: [], totals: [], sideEffects: [] };

describe('applyImport', () => {
  it('stores every record of the file', async () => {
    const context = await createTestContext();

    await importFile(context, SHOTSY_CSV);

    const counts = Object.values(await loadRecords(context)).map((records) => records.length);
    expect(counts).toEqual([3, 2, 2, 2]);
  });

  it('makes the current medication follow the newest shot', async () => {
    const context = await createTestContext();

    await importFile(context, SHOTSY_CSV);

    expect(await context.database.read(findProfile)).toMatchObject({
      medication: { medicationId: 'wegovy' },
      doseMg: 0.5,
    });
  });

  it('schedules a reminder from the imported shots', async () => {
    const context = await createTestContext();

    await importFile(context, 'Date,Shot,Time\n2027-01-09,Zepbound 2.5 mg,08:00');

    expect(context.notifier.scheduled[0]?.date).toEqual(new Date('2027-01-16T09:00'));
  });

  it('adds nothing the second time, in another time zone too', async () => {
    const context = await createTestContext();
    await importFile(context, SHOTSY_CSV);
    setTimeZone('Pacific/Auckland');

    expect(await importFile(context, SHOTSY_CSV)).toBe(0);
  });

  it('does not bring back the original of an edited shot', async () => {
    const context = await createTestContext();
    await importFile(context, SHOTSY_CSV);
    await editFirstShot(context);

    expect(await importFile(context, SHOTSY_CSV)).toBe(0);
  });

  it('keeps the weight and the total of a day that has them', async () => {
    const metrics = [
      buildMetric('weight', 95, '2026-06-04'),
      buildMetric('protein', 30, '2026-06-05'),
    ];
    const context = await createTestContext({ metrics });

    await importFile(context, SHOTSY_CSV);

    const { weights, totals } = await loadRecords(context);
    expect(weights[0]).toEqual({ date: '2026-06-04', weightKg: 95 });
    expect(totals).toContainEqual(expect.objectContaining({ type: 'protein', total: 30 }));
  });

  it.each([
    ['at another time', 'Zepbound 2.5 mg,21:00'],
    ['under another name', 'Tirzepatide 2.5 mg,21:00'],
  ])('does not double a shot that the file has %s', async (_name, cells) => {
    const context = await createTestContext({ shots: [buildShot('2026-06-04')] });

    expect(await importFile(context, `Date,Shot,Time\n2026-06-04,${cells}`)).toBe(0);
  });

  it('adds the second shot of a day whose first is stored', async () => {
    const context = await createTestContext({
      shots: [buildShot('2026-06-04', { time: '20:00' })],
    });

    await importFile(
      context,
      'Date,Shot,Time\n2026-06-04,Zepbound 1 mg | Zepbound 2.5 mg,07:00 | 20:00',
    );

    expect((await loadRecords(context)).shots).toMatchObject([{ doseMg: 1 }, { doseMg: 2.5 }]);
  });

  it('adds nothing from an export of the stored records', async () => {
    const shots = [buildShot('2026-06-04'), buildShot('2026-06-04', { time: '20:00' })];
    const metrics = [250, 250].map((value) => buildMetric('water', value, '2026-06-04'));
    metrics.push(buildMetric('weight', 91.3, '2026-06-04'));
    const sideEffects = [buildSideEffect('2026-06-05'), buildSideEffect('2026-06-05')];
    const context = await createTestContext({ shots, metrics, sideEffects });
    const data = [
      ...shots.map(toShotRow),
      ...metrics.map((metric) => toMetricRow(metric, { weightUnit: 'lb', waterUnit: 'oz' })),
      ...sideEffects.map(toSideEffectRow),
    ];

    const text = Papa.unparse({ fields: [...CSV_COLUMNS], data });
    const preview = await previewImport(context.database, text, { now: context.clock.now() });

    expect([getTotalCount(preview.counts), preview.duplicateCount]).toEqual([0, 7]);
  });

  it('stores nothing when a late write fails', async () => {
    const context = await createTestContext();
    context.connection.failingSqlPattern = /insert into "side_effects"/;

    await expect(importFile(context, SHOTSY_CSV)).rejects.toThrow();

    expect(await loadRecords(context)).toEqual(NO_RECORDS);
  });

  it('reports progress up to completion', async () => {
    const onProgress = jest.fn();

    await importFile(await createTestContext(), generateShotsyCsv(350, '2026-12-31'), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([50, 250, 450, 650, 750, 800].map((n) => n / 800));
  });
});

describe('undoImport', () => {
  it('restores the records from before the import', async () => {
    const context = await createTestContext({ shots: [buildShot('2026-05-01')] });
    const expected = await loadRecords(context);
    await importFile(context, SHOTSY_CSV);

    await undoLastImport(context);

    expect(await loadRecords(context)).toEqual(expected);
  });

  it('returns the current medication to the remaining newest shot', async () => {
    const context = await createTestContext({ shots: [buildShot('2026-05-01')] });
    await importFile(context, SHOTSY_CSV);

    await undoLastImport(context);

    expect((await context.database.read(findProfile))?.medication?.medicationId).toBe('zepbound');
  });

  it('returns to the chosen medication when no shot remains', async () => {
    const context = await createTestContext();
    const expected = await context.database.read(findProfile);
    await importFile(context, SHOTSY_CSV);

    await undoLastImport(context);

    expect(await context.database.read(findProfile)).toEqual(expected);
  });

  it('keeps a record that was edited since', async () => {
    const context = await createTestContext();
    await importFile(context, SHOTSY_CSV);
    await editFirstShot(context);

    await undoLastImport(context);

    expect((await loadRecords(context)).shots).toMatchObject([{ doseMg: 1 }]);
  });

  it('keeps the records of an earlier import', async () => {
    const context = await createTestContext();
    await importFile(context, 'Date,Weight (kg)\n2026-01-05,99');
    await importFile(context, SHOTSY_CSV);

    await undoLastImport(context);

    expect((await loadRecords(context)).weights).toEqual([{ date: '2026-01-05', weightKg: 99 }]);
  });

  it('still applies after an import that added nothing', async () => {
    const context = await createTestContext();
    await importFile(context, SHOTSY_CSV);
    await importFile(context, SHOTSY_CSV);

    await undoLastImport(context);

    expect(await loadRecords(context)).toEqual(NO_RECORDS);
  });
});
