import { SHOTSY_CSV } from '@dev/testing/importFiles';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { toClockTime } from '../dates';
import type { ImportOptions } from './importTypes';
import { analyzeImportFile, parseImportFile } from './parseImportFile';
import { runTaskSync } from './task';

const now = new Date('2027-01-11T10:00:00Z');

function parseLines(lines: string[], options: Partial<ImportOptions> = {}) {
  return parseImportFile(lines.join('\n'), { now, ...options });
}

describe('a Shotsy export', () => {
  it('gives its shots, with an unmatched site kept in the note', () => {
    expect(parseLines([SHOTSY_CSV]).shots).toMatchObject([
      { medicationId: 'wegovy', doseMg: 0.25, site: 'abd_r', pain: 2, note: 'cold pen, fine' },
      { medicationId: 'wegovy', doseMg: 0.25, site: 'none', pain: 0, note: 'Stomach - Upper Mid' },
      { medicationId: 'wegovy', doseMg: 0.5, site: 'arm_l', pain: 4, note: null },
    ]);
  });

  it('gives its metrics in stored units', () => {
    expect(parseLines([SHOTSY_CSV]).metrics).toEqual([
      { type: 'weight', value: 204.6 * 0.45359237, date: '2026-06-04' },
      { type: 'protein', value: 92, date: '2026-06-05' },
      { type: 'calories', value: 1850, date: '2026-06-05' },
      { type: 'weight', value: 201 * 0.45359237, date: '2026-06-18' },
    ]);
  });

  it('halves each severity, rounding up, and takes 0 as no entry', () => {
    expect(parseLines([SHOTSY_CSV]).sideEffects).toMatchObject([
      { kind: 'nausea', severity: 3, localDate: '2026-06-05' },
      { kind: 'fatigue', severity: 1, localDate: '2026-06-05' },
    ]);
  });

  it('skips nothing and asks nothing', () => {
    expect(parseLines([SHOTSY_CSV])).toMatchObject({ skippedRows: [], requiredOptions: [] });
  });

  it.each(TIME_ZONES)('keeps the wall-clock time in %s', (timeZone) => {
    setTimeZone(timeZone);
    const actual = parseLines([SHOTSY_CSV]).shots.map(
      (shot) => `${shot.localDate} ${toClockTime(shot.takenAt, shot.utcOffsetMinutes)}`,
    );
    expect(actual).toEqual(['2026-06-04 07:45', '2026-06-11 21:10', '2026-06-18 12:20']);
  });

  it('reads British headers', () => {
    const result = parseLines([
      'Date,Jab,Time,Jab Notes,Recorded Weight (kg),Diarrhoea',
      '2026-06-04,Mounjaro® 7.5 mg,09:00,after tea,88.4,6',
    ]);
    expect(result).toMatchObject({
      shots: [{ medicationId: 'mounjaro', doseMg: 7.5, note: 'after tea' }],
      metrics: [{ value: 88.4 }],
      sideEffects: [{ kind: 'diarrhea', severity: 3 }],
    });
  });
});

describe('a resaved Shotsy export', () => {
  const resavedRows = [
    'Treatment log;;;;;;;;;;;;;',
    ';;;;;;;;;;;;;',
    'date;SHOT;Time;Site;Shot Notes;Pain Level;RECORDED WEIGHT (LBS);Calories;Protein;Water;Day Notes;NAUSEA;Heartburn;Fatigue',
    '04/06/2026;Wegovy® 0,25 mg;7:45:00 AM;Stomach - Lower Right;cold pen, fine;2;204,6;;;;;;;',
    '05/06/2026;;;;;;;1.850;92;;;5;0;1',
    '   ',
    '11/06/2026;Wegovy® 0,25 mg;9:10:00 PM;Stomach - Upper Mid;;0;;;;;;;;',
    '18/06/2026;Wegovy® 0,5 mg;12:20:00 PM;Left Arm;;4,0;201;;;;;;;',
    ';;;;;;;;;;;;;',
  ];
  const resavedText = resavedRows.join('\n');
  const reverseCells = (row: string) => row.split(';').reverse().join(';');

  it.each([
    ['a byte order mark and CRLF', `\ufeff${resavedRows.join('\r\n')}`],
    ['CR line ends', resavedRows.join('\r')],
    ['tabs', resavedText.replaceAll(';', '\t')],
    ['reversed columns', resavedRows.map(reverseCells).join('\n')],
    ['a text column', resavedText.replace(/(Fatigue|;1)$/gm, '$1;Checked')],
    ['a row-number column', resavedText.replace('Fatigue', 'Fatigue;ID').replace(/;1$/m, ';1;2')],
    ['a separator hint', `sep=;\n${resavedText}`],
    ['spaces before quotes', SHOTSY_CSV.replaceAll('","', '", "')],
    ['an undecodable trademark sign', SHOTSY_CSV.replaceAll('®', '\ufffd')],
  ])('gives the same result with %s', (_name, text) => {
    expect(parseLines([text])).toEqual(parseLines([SHOTSY_CSV]));
  });
});

describe('the shot cell', () => {
  it.each([
    ['ZEPBOUND™ 10mg', { medicationId: 'zepbound', doseMg: 10 }],
    ['Rybelsus® 7 mg', { medicationId: 'rybelsus', form: 'oral' }],
    ['Wegovy® Pill 4 mg', { medicationId: 'wegovy_pill', form: 'oral' }],
    ['Tirzepatide (Compounded) 3.5 mg', { medicationId: 'compounded_tirzepatide' }],
    ['Semaglutide 0.25mg', { medicationId: 'other', customName: 'Semaglutide', doseMg: 0.25 }],
    ['Zepbound tablet 3 mg', { medicationId: 'other', form: 'oral' }],
    ['Vitamin B12 500 µg', { customName: 'Vitamin B12', doseMg: 0.5 }],
  ])('reads %s', (cell, expected) => {
    expect(parseLines(['Date,Shot', `2026-06-04,${cell}`]).shots).toMatchObject([expected]);
  });

  it.each([
    ['Right Thigh', 'thigh_r'],
    ['Thigh - Left', 'thigh_l'],
    ['Stomach – Right Mid', 'abd_r'],
    ['Buttock - Left', 'none'],
  ])('maps the site %s to %s', (cell, site) => {
    const result = parseLines(['Date,Shot,Site', `2026-06-04,Ozempic 1 mg,${cell}`]);
    expect(result.shots).toMatchObject([{ site }]);
  });

  it.each([' | ', '\n'])('splits several shots at %j', (separator) => {
    const cells = [
      ['Cagrilintide 0.6mg', 'Cagrilintide 0.3mg'],
      ['06:30', '18:30'],
      ['', 'Arm - Left'],
      ['3.0', '1.0'],
    ].map((values) => `"${values.join(separator)}"`);
    const result = parseLines(['Date,Shot,Time,Site,Pain Level', `2026-07-01,${cells.join(',')}`]);
    expect(result.shots).toMatchObject([
      { medicationId: 'other', customName: 'Cagrilintide', doseMg: 0.6, site: 'none', pain: 3 },
      { medicationId: 'other', customName: 'Cagrilintide', doseMg: 0.3, site: 'arm_l', pain: 1 },
    ]);
  });

  it.each([
    ['Ozempic 1 mg,08:00,0,No', 'not_taken'],
    ['Ozempic 1 mg,08:00,0,Maybe', 'unreadable_value'],
    ['Ozempic 25 units,08:00,0,Yes', 'unreadable_dose'],
    ['Ozempic 80 mg,08:00,0,Yes', 'dose_out_of_range'],
    ['Ozempic 1 mg,25:00,0,Yes', 'unreadable_time'],
    ['Ozempic 1 mg,08:00,14,Yes', 'pain_out_of_range'],
    ['Ozempic 1 mg | Ozempic 2 mg,08:00,,', 'mismatched_shots'],
    ['Sema\ufffdglutide 1 mg,08:00,,', 'invalid_characters'],
  ])('reports %s as %s', (cells, reason) => {
    const result = parseLines(['Date,Shot,Time,Pain Level,Taken', `2026-06-04,${cells}`]);
    expect(result).toMatchObject({ shots: [], skippedRows: [{ rowNumber: 2, reason }] });
  });

  it('reports a shot in the future', () => {
    const result = parseLines(['Date,Shot,Time', '2027-01-11,Ozempic 1 mg,11:01']);
    expect(result.skippedRows).toMatchObject([{ reason: 'time_in_future' }]);
  });

  it('reports a repeated row', () => {
    const row = '2026-06-04,Ozempic 1 mg,08:00';
    const result = parseLines(['Date,Shot,Time', row, row]);
    expect(result.skippedRows).toMatchObject([{ rowNumber: 3, reason: 'duplicate_row' }]);
  });
});

describe('the other columns', () => {
  const waterLines = ['Date,Shot,Water', '2026-06-04,,64'];

  it('asks for the unit of water', () => {
    expect(parseLines(waterLines)).toMatchObject({ metrics: [], requiredOptions: ['waterUnit'] });
  });

  it('converts water from the chosen unit', () => {
    expect(parseLines(waterLines, { waterUnit: 'oz' }).metrics).toMatchObject([
      { type: 'water', value: 64 * 29.5735 },
    ]);
  });

  it('takes an unknown column of scores as a custom side effect', () => {
    const result = parseLines(['Date,Shot,METALLIC TASTE', '2026-06-04,,10']);
    expect(result.sideEffects).toMatchObject([{ kind: 'Metallic Taste', severity: 5 }]);
  });

  it('names the columns that it does not read', () => {
    const text = 'Date,Avg Level (mg),Shot,Waist\n2026-06-04,1,Ozempic 1 mg,97';
    const analysis = runTaskSync(analyzeImportFile(text, { now }));
    expect(analysis.ignoredColumns).toEqual(['Avg Level (mg)', 'Waist']);
  });

  it('keeps the rest of a row that has one invalid value', () => {
    const result = parseLines(['Date,Shot,Nausea', '2026-06-04,Ozempic 1 mg,11']);
    expect(result).toMatchObject({
      shots: [{ doseMg: 1 }],
      skippedRows: [{ columnName: 'Nausea', text: '11', reason: 'severity_out_of_scale' }],
    });
  });

  it('dates a side effect of this morning no later than now', () => {
    const result = parseLines(['Date,Shot,Nausea', '2027-01-11,,4']);
    expect(result.sideEffects).toMatchObject([{ occurredAt: now.getTime() }]);
  });

  it('adds the day note to the shot', () => {
    const result = parseLines(['Date,Shot,Shot Notes,Day Notes', '2026-06-04,Ozempic 1 mg,a,b']);
    expect(result.shots).toMatchObject([{ note: 'a\nb' }]);
  });

  it('reports a day note that has no entry to join', () => {
    const result = parseLines(['Date,Shot,Day Notes', '2026-06-04,,long walk']);
    expect(result.skippedRows).toMatchObject([{ text: 'long walk', reason: 'note_without_entry' }]);
  });
});
