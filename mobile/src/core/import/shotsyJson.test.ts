import { setTimeZone } from '@dev/testing/timeZones';

import { parseImportFile } from './parseImportFile';

const now = new Date('2027-01-11T10:00:00Z');
const date = '2026-09-10T02:30:00Z';
const timestamp = Date.parse(date) / 1000;
const shot = { timestamp, medicationName: 'Ozempic', dosageStrength: 0.5, taken: true };

function parseDay(fields: object) {
  const text = JSON.stringify({ exportVersion: 2, days: [{ [timestamp]: fields }] });
  return parseImportFile(text, { now });
}

describe('a Shotsy JSON export', () => {
  it('gives a shot on its date in the phone zone', () => {
    setTimeZone('America/New_York');
    const result = parseDay({ shots: [{ ...shot, injectionSite: 'Left Thigh', painLevel: 2 }] });
    expect(result.shots).toMatchObject([
      { medicationId: 'ozempic', doseMg: 0.5, site: 'thigh_l', pain: 2, localDate: '2026-09-09' },
    ]);
  });

  it('takes the form from the delivery method', () => {
    const result = parseDay({ shots: [{ ...shot, deliveryMethod: 'pill' }] });
    expect(result.shots).toMatchObject([{ medicationId: 'ozempic_pill', form: 'oral' }]);
  });

  it('reports a planned shot', () => {
    expect(parseDay({ shots: [{ ...shot, taken: false }] })).toMatchObject({
      shots: [],
      skippedRows: [{ rowNumber: 1, reason: 'not_taken' }],
    });
  });

  it.each([
    ['Weight', 200, 'lb', 200 * 0.45359237],
    ['Calories', 7_531_200, 'J', 1800],
    ['Protein', 0.095, 'kg', 95],
    ['Water', 1.5, 'L', 1500],
    ['Exercise', 2700, 's', 45],
  ])('converts %s from %d %s', (name, value, unit, expected) => {
    expect(parseDay({ [name]: { value, unit, date } }).metrics).toEqual([
      { type: name.toLowerCase(), value: expected, date: '2026-09-10' },
    ]);
  });

  it('reports an unknown unit', () => {
    expect(parseDay({ Water: { value: 2, unit: 'jugs', date } }).skippedRows).toMatchObject([
      { columnName: 'Water', text: 'jugs', reason: 'unknown_unit' },
    ]);
  });

  it('gives a side effect once when both of its lists name it', () => {
    const result = parseDay({
      sideEffectRecords: [{ name: 'Stomach Pain', severity: 5, date }],
      sideEffects: { 'Stomach Pain': 5, Belching: 2 },
    });
    expect(result.sideEffects).toMatchObject([
      { kind: 'abdominal_pain', severity: 3 },
      { kind: 'Belching', severity: 1 },
    ]);
  });

  it('reports a malformed entry and keeps the others', () => {
    expect(parseDay({ shots: [{ ...shot, dosageStrength: 'high' }, shot] })).toMatchObject({
      shots: [{ doseMg: 0.5 }],
      skippedRows: [{ text: 'dosageStrength', reason: 'unreadable_value' }],
    });
  });
});
