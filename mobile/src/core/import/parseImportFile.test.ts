import fc from 'fast-check';

import { generateShotsyCsv, SHOTSY_CSV } from '@dev/testing/importFiles';

import { CSV_COLUMNS } from '../csvFormat';
import { metricEntrySchema } from '../records/metric';
import { shotSchema } from '../records/shot';
import { sideEffectSchema } from '../records/sideEffect';
import { getFieldErrors } from '../validation';
import { ImportError } from './importError';
import { MAX_ROW_COUNT } from './importLimits';
import { parseImportFile } from './parseImportFile';

const now = new Date('2027-01-11T10:00:00Z');
const MEGABYTE = 1024 * 1024;

describe('a file that cannot be read', () => {
  it.each([
    ['empty_file', '\ufeff \r\n'],
    ['no_data_rows', 'Date,Weight\n,\n'],
    ['unknown_format', 'Name,Phone\nSam,555'],
    ['unknown_format', '{"records":[]}'],
    ['not_text', 'PK\u0003\u0004\0\0'],
    ['malformed_json', '{"exportVersion":2,"days":[{'],
    ['unsupported_version', '{"exportVersion":3,"days":[]}'],
  ] as const)('throws %s for %j', (code, text) => {
    expect(() => parseImportFile(text, { now })).toThrow(new ImportError(code));
  });

  it('names the row of an unclosed quote', () => {
    const text = 'Date,Weight,Note\n2026-08-15,85,\n2026-08-16,84,"oops\n2026-08-17,83,';
    expect(() => parseImportFile(text, { now })).toThrow(new ImportError('malformed_quotes', 3));
  });

  it('names a row that is too long to parse without a pause', () => {
    const text = `Date,Weight\n2026-08-15,85${','.repeat(MEGABYTE)}1`;
    expect(() => parseImportFile(text, { now })).toThrow(new ImportError('row_too_long', 2));
  });

  it.each([
    ['ASCII', () => 'a'.repeat(20 * MEGABYTE + 1)],
    ['multi-byte', () => '€'.repeat(7 * MEGABYTE)],
  ])('refuses over 20 MB of %s text', (_name, createText) => {
    expect(() => parseImportFile(createText(), { now })).toThrow(new ImportError('file_too_large'));
  });

  it.each([
    ['CSV', () => `Date,Weight${'\n2026-08-15,85'.repeat(MAX_ROW_COUNT + 1)}`],
    ['JSON', () => JSON.stringify({ exportVersion: 2, days: Array(MAX_ROW_COUNT + 1).fill({}) })],
  ])('refuses over 200,000 rows of %s', (_name, createText) => {
    expect(() => parseImportFile(createText(), { now })).toThrow(new ImportError('too_many_rows'));
  });
});

describe('a file of many chunks', () => {
  it('gives every row once', () => {
    const result = parseImportFile(generateShotsyCsv(2100, '2026-12-31'), { now });
    expect([result.shots.length, result.metrics.length, result.skippedRows]).toEqual([
      300,
      4200,
      [],
    ]);
  });

  it('keeps a quoted cell that is longer than a chunk in one row', () => {
    const text = `Date,Weight (kg),Note\n2026-08-15,85,"${'a,""b""\n'.repeat(20_000)}"\n2026-08-16,5,`;
    expect(parseImportFile(text, { now })).toMatchObject({
      metrics: [{ value: 85 }],
      skippedRows: [{ rowNumber: 3 }],
    });
  });
});

describe('any text', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.double().map(String),
    fc.constantFrom('', '2026-06-04', '4/6/26', '9999-12-31', '1900-01-01', '9999999999999'),
    fc.constantFrom('08:00', '23:59+16', '85', '1,5', '1e999', 'Ozempic 1 mg', 'a | b', 'No', '"'),
    fc.constantFrom('Shot', 'Metric', 'Side effect', 'Weight', 'kg', 'mg', 'UTC+99:99'),
  );
  const tableText = fc
    .tuple(
      fc.constantFrom('Date,Weight', 'Date,Shot,Time,Nausea,Water', CSV_COLUMNS.join(',')),
      fc.array(fc.array(cell, { maxLength: 12 }), { maxLength: 6 }),
    )
    .map(([header, rows]) => [header, ...rows.map((cells) => cells.join(','))].join('\n'));
  const mutatedText = fc
    .tuple(fc.nat(SHOTSY_CSV.length), fc.nat(12), cell)
    .map(
      ([index, length, text]) =>
        SHOTSY_CSV.slice(0, index) + text + SHOTSY_CSV.slice(index + length),
    );
  const jsonValue = fc.oneof(fc.jsonValue({ maxDepth: 1 }), cell);
  const jsonEntry = fc.record(
    {
      timestamp: jsonValue,
      medicationName: cell,
      dosageStrength: fc.double(),
      value: fc.double(),
      unit: cell,
      name: cell,
      severity: fc.integer({ min: -1, max: 12 }),
    },
    { requiredKeys: [] },
  );
  const jsonText = fc
    .dictionary(
      fc.constantFrom('shots', 'Weight', 'sideEffects', 'sideEffectRecords', 'notes'),
      fc.oneof(jsonValue, jsonEntry, fc.array(jsonEntry)),
    )
    .map((fields) => JSON.stringify({ exportVersion: 2, days: [{ 1780000000: fields }] }));

  /** Returns the schema violations of the parsed records; an `ImportError` has none. */
  function listViolations(text: string): string[] {
    try {
      const options = { now, weightUnit: 'kg', waterUnit: 'ml', dateOrder: 'day_first' } as const;
      const { shots, metrics, sideEffects } = parseImportFile(text, options);
      const fields = { id: 'id', importId: null, createdAt: 0 };
      return [
        ...shots.map((shot) => getFieldErrors(shotSchema, { ...fields, ...shot })),
        ...metrics.map((metric) => getFieldErrors(metricEntrySchema, { ...fields, ...metric })),
        ...sideEffects.map((effect) => getFieldErrors(sideEffectSchema, { ...fields, ...effect })),
      ].flatMap(Object.keys);
    } catch (error) {
      if (error instanceof ImportError) return [];
      throw error;
    }
  }

  it('gives valid records or an ImportError', () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), tableText, mutatedText, jsonText);
    fc.assert(
      fc.property(anyText, (text) => expect(listViolations(text)).toEqual([])),
      { seed: 20270111, numRuns: 2000 },
    );
  });
});
