import { unzipSync } from 'fflate';

import { parseImportFile } from '@/core/import/parseImportFile';
import { toStoredValue } from '@/core/units';
import { createContextWithData, readLastSharedFile } from '@dev/testing/backupFiles';
import { buildMetric, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';
import { buildPhotoRow, buildStoredData } from '@dev/testing/storedData';
import { createTestContext } from '@dev/testing/testContext';
import { setTimeZone } from '@dev/testing/timeZones';

import { exportBackup, exportCsv } from './exportData';
import { writeBackup } from './writeBackup';

const HEADER = '\uFEFFRecord,Date,Time,Time zone,Name,Custom,Value,Unit,Site,Pain,Severity,Note';

describe('the backup', () => {
  it('is a ZIP file that a standard reader opens', async () => {
    const context = await createContextWithData(buildStoredData('front'));

    await exportBackup(context);

    expect(Object.keys(unzipSync(readLastSharedFile(context)))).toEqual([
      'records/profile/0.json',
      'records/shots/0.json',
      'records/metrics/0.json',
      'records/sideEffects/0.json',
      'records/photos/0.json',
      'photos/front.jpg',
      'manifest.json',
    ]);
  });

  it('writes each photo out before it reads the next', async () => {
    const photoSize = 100_000;
    const context = await createTestContext({
      photos: ['a.jpg', 'b.jpg', 'c.jpg'].map(buildPhotoRow),
    });
    let writtenByteCount = 0;
    const writtenPhotoCounts: number[] = [];
    context.photoStore.readBytes = async () => {
      writtenPhotoCounts.push(Math.floor(writtenByteCount / photoSize));
      return new Uint8Array(photoSize);
    };

    await writeBackup(context, (bytes) => (writtenByteCount += bytes.length));

    expect(writtenPhotoCounts).toEqual([0, 1, 2]);
  });

  it('reports progress that rises to 1', async () => {
    const context = await createContextWithData(buildStoredData('front'));
    const fractions: number[] = [];

    await exportBackup(context, (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([0, 100, 1500])(
    'shares nothing when the disk fills after %d bytes',
    async (byteCount) => {
      const context = await createContextWithData(buildStoredData('front'));
      context.fileStore.freeByteCount = byteCount;

      await expect(exportBackup(context)).rejects.toThrow('No space');

      expect(context.fileSharer.sharedFiles).toEqual([]);
      expect(context.settingsStore.getState().lastBackupAt).toBeNull();
    },
  );
});

describe('the CSV file', () => {
  it('lists entries by date, in the user’s units, with formulas as text', async () => {
    const context = await createTestContext({
      profile: buildProfile({ weightUnit: 'lb' }),
      shots: [buildShot('2027-01-07', { site: 'abd_l', note: '=HYPERLINK("x"), then\nrested' })],
      metrics: [buildMetric('weight', 90.718474, '2026-11-30')],
      sideEffects: [buildSideEffect('2027-01-02', { kind: '@café' })],
    });

    await exportCsv(context);

    expect(Buffer.from(readLastSharedFile(context)).toString().split('\r\n')).toEqual([
      HEADER,
      'Metric,2026-11-30,,,Weight,,200,lb,,,,',
      "Side effect,2027-01-02,09:00:00,UTC+00:00,'@café,yes,,,,,2,",
      'Shot,2027-01-07,08:00:00,UTC+00:00,Zepbound,,2.5,mg,Left abdomen,,,"\'=HYPERLINK(""x""), then\nrested"',
      '',
    ]);
  });

  it('is read back by the importer in another time zone', async () => {
    setTimeZone('Asia/Kolkata');
    const shots = [
      buildShot('2027-01-01', {
        time: '00:15',
        site: 'arm_l',
        pain: 0,
        note: '-2 lb, "good"\nday',
      }),
      buildShot('2027-01-02', { medicationId: 'other', customName: '+Reta', form: 'oral' }),
      buildShot('2027-01-03', { medicationId: 'wegovy_pill', doseMg: 1.125 }),
    ];
    const metrics = [
      buildMetric('weight', toStoredValue(197.125, 'lb'), '2027-01-04'),
      buildMetric('water', toStoredValue(8, 'oz'), '2027-01-05'),
    ];
    const sideEffects = [buildSideEffect('2027-01-06', { kind: '=Dizzy', note: "'@home" })];
    const profile = buildProfile({ weightUnit: 'st', waterUnit: 'oz' });
    const context = await createTestContext({ profile, shots, metrics, sideEffects });

    await exportCsv(context);
    setTimeZone('America/New_York');
    const text = Buffer.from(readLastSharedFile(context)).toString();

    expect(parseImportFile(text, { now: context.clock.now() })).toMatchObject({
      shots: shots.map(({ id: _id, importId: _importId, ...fields }) => fields),
      metrics: metrics.map(({ type, value, date }) => ({ type, value, date })),
      sideEffects: sideEffects.map(({ id: _id, importId: _importId, ...fields }) => fields),
      skippedRows: [],
    });
  });

  it('has only the header without entries', async () => {
    const context = await createTestContext();

    await exportCsv(context);

    expect(Buffer.from(readLastSharedFile(context)).toString()).toBe(`${HEADER}\r\n`);
  });
});
