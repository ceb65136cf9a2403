import Papa from 'papaparse';

import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { CSV_COLUMNS, toMetricRow, toShotRow, toSideEffectRow, type CsvRow } from './csvFormat';
import { parseImportFile } from './import/parseImportFile';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './records/fields';
import { toStoredValue } from './units';

const US_UNITS = { weightUnit: 'lb', waterUnit: 'oz' } as const;

function omitIds<Fields>({ id: _id, importId: _importId, ...fields }: Fields & RecordIds) {
  return fields;
}

interface RecordIds {
  id: string;
  importId: string | null;
}

function importRow(row: CsvRow) {
  const text = Papa.unparse([{ Date: '2027-01-07', ...row }], { columns: [...CSV_COLUMNS] });
  return parseImportFile(text, { now: new Date('2027-01-11T10:00:00Z') });
}

it('writes a shot with its wall-clock time and offset', () => {
  setTimeZone('America/New_York');

  expect(toShotRow(buildShot('2027-01-07', { time: '23:30', site: 'thigh_l', pain: 0 }))).toEqual({
    Record: 'Shot',
    Date: '2027-01-07',
    Time: '23:30:00',
    'Time zone': 'UTC-05:00',
    Name: 'Zepbound',
    Custom: '',
    Value: '2.5',
    Unit: 'mg',
    Site: 'Left thigh',
    Pain: '0',
    Note: '',
  });
});

it.each(TIME_ZONES)('reads a shot from %s back in another zone', (timeZone) => {
  setTimeZone(timeZone);
  const shot = buildShot('2027-01-07', { time: '00:15', site: 'arm_r', pain: 3 });
  setTimeZone('Asia/Tokyo');

  expect(importRow(toShotRow(shot)).shots).toEqual([omitIds(shot)]);
});

it('keeps a custom pill apart from the catalog medication of the same name', () => {
  const pill = buildShot('2027-01-07', {
    medicationId: 'other',
    customName: 'Ozempic',
    form: 'oral',
  });

  expect(importRow(toShotRow(pill)).shots).toEqual([omitIds(pill)]);
});

it.each(['food_noise', 'Food noise', '=Dizzy'])('reads the side-effect kind %j back', (kind) => {
  const sideEffect = buildSideEffect('2027-01-07', { kind });

  expect(importRow(toSideEffectRow(sideEffect)).sideEffects).toEqual([omitIds(sideEffect)]);
});

it.each(['=1+1', '+1', '-2 lb', '@home', '\t=1', '=1\nsecond line'])('escapes %j', (note) => {
  expect(toShotRow(buildShot('2027-01-07', { note })).Note).toBe(`'${note}`);
});

it.each(['=1+1', "'=1+1", "''@x", "'tis fine"])('reads the note %j back', (note) => {
  expect(importRow(toShotRow(buildShot('2027-01-07', { note }))).shots).toMatchObject([{ note }]);
});

it('writes a weight entered in pounds as it was typed', () => {
  const weight = buildMetric('weight', toStoredValue(197.4, 'lb'), '2027-01-07');

  expect(toMetricRow(weight, US_UNITS)).toMatchObject({ Value: '197.4', Unit: 'lb' });
});

it.each([MIN_WEIGHT_KG, MAX_WEIGHT_KG])('reads the limit of %d kg back from pounds', (value) => {
  const row = toMetricRow(buildMetric('weight', value, '2027-01-07'), US_UNITS);

  expect(importRow(row).metrics).toEqual([{ type: 'weight', value, date: '2027-01-07' }]);
});

it.each([
  { Record: 'Meal' },
  { Record: 'Metric', Name: 'Sleep', Value: '8', Unit: 'min' },
  { Record: 'Metric', Name: 'Weight', Value: '80', Unit: 'oz' },
  { Record: 'Shot', Name: 'Zepbound', Value: '25', Unit: 'units' },
])('rejects the row %j', (row) => {
  expect(importRow(row)).toMatchObject({ shots: [], metrics: [], skippedRows: [{ rowNumber: 2 }] });
});
