import { toStoredValue } from '@/core/units';
import { GERMAN_LOCALE } from '@dev/testing/testServices';

import { createNumberFormatter } from './numberFormatter';

const usFormatter = createNumberFormatter({
  ...GERMAN_LOCALE,
  languageTag: 'en-US',
  decimalSeparator: '.',
});
const germanFormatter = createNumberFormatter(GERMAN_LOCALE);

it('reads 151 lb back as 151', () => {
  expect(usFormatter.formatWeight(toStoredValue(151, 'lb'), 'lb')).toBe('151 lb');
});

it('formats 63.49 kg as 10 st 0 lb', () => {
  expect(usFormatter.formatWeight(63.49, 'st')).toBe('10 st 0 lb');
});

it('uses the separators of the locale', () => {
  expect(germanFormatter.formatNumber(1234.5)).toBe('1.234,5');
});

it('never rounds a dose', () => {
  expect(usFormatter.formatDose(0.125)).toBe('0.125 mg');
});

it.each([
  [-0.5, '−0.5 kg'],
  [0.5, '+0.5 kg'],
  [-0.04, '0 kg'],
])('formats a change of %d kg as %s', (changeKg, expectedText) => {
  expect(usFormatter.formatWeightChange(changeKg, 'kg')).toBe(expectedText);
});

it('formats a change in pounds for a user of stone', () => {
  expect(usFormatter.formatWeightChange(toStoredValue(-15, 'lb'), 'st')).toBe('−15 lb');
});

it.each([
  ['ml', '1,183 ml'],
  ['oz', '40 oz'],
] as const)('formats water in %s', (waterUnit, expectedText) => {
  const units = { weightUnit: 'kg', waterUnit } as const;
  expect(usFormatter.formatMetric('water', toStoredValue(40, 'oz'), units)).toBe(expectedText);
});

it('formats one step in the singular', () => {
  expect(usFormatter.formatMetric('steps', 1, { weightUnit: 'kg', waterUnit: 'ml' })).toBe(
    '1 step',
  );
});

it('formats field text without group separators', () => {
  expect(germanFormatter.formatInput(1234.56)).toBe('1234,6');
});

it('parses field text with the decimal separator of the locale', () => {
  expect(germanFormatter.parseInput('1,200')).toBe(1.2);
});

it('parses text that is not a number as NaN', () => {
  expect(usFormatter.parseInput('12abc')).toBeNaN();
});
