import { setTimeZone } from '@dev/testing/timeZones';

import { roundToDigits } from '../units';
import type { ImportOptions } from './importTypes';
import { parseImportFile } from './parseImportFile';

const now = new Date('2027-01-11T10:00:00Z');

function parseWeights(text: string, options: Partial<ImportOptions> = {}) {
  const result = parseImportFile(text, { now, ...options });
  const weights = result.metrics.map(({ date, value }) => `${date} ${roundToDigits(value, 2)}`);
  return { ...result, weights };
}

describe('a scale file', () => {
  it.each([
    ['Withings', 'Date,"Weight (kg)","Fat mass (kg)"\n"2026-08-15 06:30:00",84.5,25.1'],
    ['Renpho', 'Time of Measurement,Optimal Weight(kg),Weight(kg)\n2026.08.15 06:41:10,--,84.5'],
    ['Renpho with a time column', 'Date, Time, Weight(kg)\n08/15/2026, 8:30:00 AM, 84.5'],
    ['Fitbit Takeout', 'timestamp,weight grams,data source\n2026-08-15T06:00:00Z,84500,Aria'],
    ['Libra', '#Version:5\n#Units:kg\n\n#date;weight;weight trend\n2026-08-15 06:00:00;84.5;85'],
    ['a unit in the cell', 'Date,Weight\n2026-08-15,84.5 kg'],
    ['a unit column', 'Date,Weight,Unit\n2026-08-15,84.5,kg'],
    ['a row of units', 'Date,Weight\n,(kg)\n2026-08-15,84.5'],
    ['three decimals after a comma', 'Date;Weight (kg)\n2026-08-15;84,500'],
    ['grouped grams', 'Date;Weight (g)\n2026-08-15;84.500'],
    ['full-width characters', 'Date,Weight （kg）\n2026-08-15,８４.５'],
    ['exponent notation', 'Date,Weight (kg)\n2026-08-15,8.45E+01'],
  ])('reads %s without a question', (_name, text) => {
    expect(parseWeights(text)).toMatchObject({
      weights: ['2026-08-15 84.5'],
      skippedRows: [],
      requiredOptions: [],
    });
  });

  it.each([
    ['MyFitnessPal', 'Date,Weight\n2026-08-15,84.5'],
    ['openScale', 'DATE,TIME,FAT,WATER,WEIGHT\n2026-08-15,06:10,28,51,84.5'],
    ['openScale with one date column', 'calories,dateTime,weight\n2100,15.08.2026 06:10,84.5'],
  ])('reads only the weight of %s, once the unit is known', (_name, text) => {
    expect(parseWeights(text)).toMatchObject({ weights: [], requiredOptions: ['weightUnit'] });
    expect(parseWeights(text, { weightUnit: 'kg' }).weights).toEqual(['2026-08-15 84.5']);
  });

  it('reads stone and pounds', () => {
    expect(parseWeights('Date,Weight\n2026-08-15,13 st 4 lb').weights).toEqual([
      '2026-08-15 84.37',
    ]);
  });

  it.each(['Weight (lb)', 'lbs'])('adds the pounds of a column %s to whole stone', (name) => {
    expect(parseWeights(`Date,Weight (st),${name}\n2026-08-15,13,4`).weights).toEqual([
      '2026-08-15 84.37',
    ]);
  });

  it('does not add a column that repeats the weight in pounds', () => {
    expect(parseWeights('Date,Weight (st),Weight (lb)\n2026-08-15,13,182').weights).toEqual([
      '2026-08-15 82.55',
    ]);
  });

  it('prefers the unit of a row to the unit in the header', () => {
    expect(parseWeights('Date,Weight (kg),Unit\n2026-08-15,186,lb').weights).toEqual([
      '2026-08-15 84.37',
    ]);
  });

  it('continues after remarks on rows of their own', () => {
    const text = 'Date,Weight (kg)\n2026-02-15,90\n\nMarch\nStarted walking\n2026-03-15,89';
    expect(parseWeights(text).weights).toEqual(['2026-02-15 90', '2026-03-15 89']);
  });

  it('reports an unquoted decimal comma that shifts only empty cells out of the table', () => {
    expect(parseWeights('Date,Weight (kg),Note\n2026-08-15,84,5,')).toMatchObject({
      weights: [],
      skippedRows: [{ rowNumber: 2, reason: 'extra_cells' }],
    });
  });

  it('prefers the unit in the file to the option', () => {
    const result = parseWeights('Date,Weight (kg)\n2026-08-15,84.5', { weightUnit: 'lb' });
    expect(result.weights).toEqual(['2026-08-15 84.5']);
  });

  it('keeps the latest weight of a date and reports the others', () => {
    const text = 'Date,Weight (kg)\n2026-08-15 07:00,85\n2026-08-15 21:00,86\n2026-08-15 12:00,87';
    expect(parseWeights(text)).toMatchObject({
      weights: ['2026-08-15 86'],
      skippedRows: [
        { rowNumber: 2, reason: 'superseded_weight' },
        { rowNumber: 4, reason: 'superseded_weight' },
      ],
    });
  });

  it.each([
    ['Fitbit Takeout', 'timestamp,weight grams\n2026-08-15 02:00:00,84500'],
    ['Libra', '#Units:kg\n#date;weight\n2026-08-15T02:00:00.000Z;84.5'],
  ])('moves a UTC time of %s to the date in the phone zone', (_name, text) => {
    setTimeZone('America/New_York');
    expect(parseWeights(text).weights).toEqual(['2026-08-14 84.5']);
  });

  it('reports the sections after a Fitbit body section once, and reads none of them', () => {
    const text = [
      'Body\nDate,Weight,BMI,Fat\n"2026-08-15","84.5","27.1","30"\n',
      'Foods\nDate,Calories In\n"2026-08-16","310"\n',
      'Activities\nDate,Calories Burned\n"2026-08-17","240"',
    ].join('\n');
    expect(parseWeights(text, { weightUnit: 'kg' })).toMatchObject({
      weights: ['2026-08-15 84.5'],
      skippedRows: [{ rowNumber: 5, text: 'Foods', reason: 'other_section' }],
    });
  });

  it('continues after an empty row and a repeated header', () => {
    const text = 'Date,Weight (kg)\n2026-08-15,85\n\n\ufeffDate,Weight (kg)\n2026-08-16,84';
    expect(parseWeights(text).weights).toEqual(['2026-08-15 85', '2026-08-16 84']);
  });

  it.each([
    ['2026-08-16,845', 'weight_out_of_range'],
    ['2026-08-16,#N/A', 'unreadable_number'],
    ['2026-08-16,84 jin', 'unknown_unit'],
    ['2026-08-16,--', 'missing_weight'],
    ['2026-08-16,84,5', 'extra_cells'],
    ['2026-02-30,84', 'unreadable_date'],
    ['Total,169', 'unreadable_date'],
    [',84', 'missing_date'],
    ['2027-01-12,84', 'date_in_future'],
  ])('reports the row %s as %s', (row, reason) => {
    expect(parseWeights(`Date,Weight (kg)\n2026-08-15,85\n\n${row}`)).toMatchObject({
      weights: ['2026-08-15 85'],
      skippedRows: [{ rowNumber: 4, reason }],
    });
  });
});

describe('the order of day and month', () => {
  const text = 'Date,Weight (kg)\n07/09/2026,85\n02/09/2026,86';

  it('is asked for when no date decides it', () => {
    expect(parseWeights(text)).toMatchObject({ weights: [], requiredOptions: ['dateOrder'] });
  });

  it.each([
    ['day_first', ['2026-09-07 85', '2026-09-02 86']],
    ['month_first', ['2026-07-09 85', '2026-02-09 86']],
  ] as const)('follows the option %s', (dateOrder, expected) => {
    expect(parseWeights(text, { dateOrder }).weights).toEqual(expected);
  });

  it('follows a later row that decides it', () => {
    expect(parseWeights(`${text}\n21/09/2026,84`).weights[0]).toBe('2026-09-07 85');
  });

  it('is asked for when the rows contradict each other', () => {
    const result = parseWeights(`${text}\n21/09/2026,84\n09/22/2026,84`);
    expect(result.requiredOptions).toEqual(['dateOrder']);
  });

  it('is asked for together with a missing unit', () => {
    const result = parseWeights('Date,Weight\n07/09/2026,85');
    expect(result.requiredOptions).toEqual(['dateOrder', 'weightUnit']);
  });
});
