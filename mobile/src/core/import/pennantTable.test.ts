import Papa from 'papaparse';

import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';
import { setTimeZone } from '@dev/testing/timeZones';

import { CSV_COLUMNS, toMetricRow, toShotRow, toSideEffectRow } from '../csvFormat';
import { toStoredValue } from '../units';
import { parseImportFile } from './parseImportFile';

const now = new Date('2027-01-11T10:00:00Z');
const header = CSV_COLUMNS.join(';');

describe('a Pennant export', () => {
  it('gives back its records, in another time zone too', () => {
    setTimeZone('Pacific/Auckland');
    const shots = [
      buildShot('2026-10-01', { site: 'arm_r', pain: 3, note: '=1+1, "quoted"\nsecond line' }),
      buildShot('2026-10-02', { medicationId: 'other', customName: 'my PILL', form: 'oral' }),
    ];
    const metrics = [buildMetric('weight', 88.123456, '2026-10-01')];
    const sideEffects = [buildSideEffect('2026-10-02', { kind: 'Hiccups', severity: 5 })];
    const data = [
      ...shots.map(toShotRow),
      ...metrics.map((metric) => toMetricRow(metric, { weightUnit: 'kg', waterUnit: 'ml' })),
      ...sideEffects.map(toSideEffectRow),
    ];
    setTimeZone('America/New_York');

    const result = parseImportFile(Papa.unparse({ fields: [...CSV_COLUMNS], data }), { now });

    expect({ shots, metrics, sideEffects, skippedRows: [], requiredOptions: [] }).toMatchObject(
      result,
    );
  });

  it('keeps equal rows as separate entries', () => {
    const row = 'Metric;2026-10-01;;;Water;;250;ml;;;;';
    expect(parseImportFile([header, row, row].join('\n'), { now }).metrics).toHaveLength(2);
  });

  it('limits the steps of a day, not of a row', () => {
    const row = 'Metric;2026-10-01;;;Steps;;60.000;steps;;;;';
    expect(parseImportFile([header, row, row].join('\n'), { now })).toMatchObject({
      metrics: [{ value: 60_000 }],
      skippedRows: [{ rowNumber: 3, reason: 'steps_out_of_range' }],
    });
  });

  it('reads a resaved row', () => {
    const row = 'SHOT;21.10.2026;8:05 PM;utc+02:00;ZEPBOUND;;2,5;MG;left THIGH;1,0;;';
    expect(parseImportFile(`${header}\n${row}`, { now }).shots).toMatchObject([
      {
        medicationId: 'zepbound',
        doseMg: 2.5,
        site: 'thigh_l',
        takenAt: Date.parse('2026-10-21T18:05:00Z'),
      },
    ]);
  });

  it('uses the phone zone for a row without one', () => {
    setTimeZone('Europe/Berlin');
    const row = 'Shot;2026-12-01;09:00;;Zepbound;;5;mg;;;;';
    expect(parseImportFile(`${header}\n${row}`, { now }).shots).toMatchObject([
      { takenAt: Date.parse('2026-12-01T08:00:00Z'), utcOffsetMinutes: 60 },
    ]);
  });

  it.each([
    ['Meal;2026-10-01;;;Soup;;1;bowl;;;;', 'unreadable_value'],
    ['Shot;2026-10-01;09:00;Mars;Zepbound;;5;mg;;;;', 'unreadable_time'],
    ['Side effect;2026-10-01;09:00;UTC+00:00;Nausea;;;;;;9;', 'severity_out_of_range'],
  ])('reports %s as %s', (row, reason) => {
    const result = parseImportFile(`${header}\n${row}`, { now });
    expect(result.skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });
});

describe('a Pennant export that a spreadsheet has changed', () => {
  function parseRow(row: string) {
    return parseImportFile(`${header}\n${row}`, { now });
  }

  it.each([
    ['Calories;;1.850;kcal', 1850],
    ['Water;;1,500;ml', 1500],
    ['Water;;236,588;ml', 236.588],
    ['Weight;;88,125;kg', 88.125],
    ['Weight;;200;lbs', toStoredValue(200, 'lb')],
  ])('reads %s as %d', (cells, value) => {
    expect(parseRow(`Metric;2026-10-01;;;${cells};;;;`).metrics).toMatchObject([{ value }]);
  });

  it('takes the form of a catalog medication from the catalog', () => {
    expect(parseRow('Shot;2026-10-01;09:00;;Rybelsus;no;7;mg;;;;').shots).toMatchObject([
      { medicationId: 'rybelsus', form: 'oral' },
    ]);
  });

  it('reports a note on a metric, which cannot hold one', () => {
    expect(parseRow('Metric;2026-10-01;;;Weight;;88;kg;;;;after holiday')).toMatchObject({
      metrics: [{ value: 88 }],
      skippedRows: [{ text: 'after holiday', reason: 'note_without_entry' }],
    });
  });
});
