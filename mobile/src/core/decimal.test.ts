import { parseDecimal, type DecimalSeparator } from './decimal';

describe.each<DecimalSeparator>(['.', ','])('parseDecimal with the separator "%s"', (separator) => {
  it.each([
    ['82,5', 82.5],
    [' 82.5 ', 82.5],
    ['.5', 0.5],
    ['-3', -3],
    ['12 500', 12500],
    ['1 200,5', 1200.5],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  it.each(['12abc', '1e3', '1.2.3', '', '1 2', '-', '.'])('returns null for "%s"', (text) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });
});

it.each<[string, DecimalSeparator, number]>([
  ['1,200', '.', 1200],
  ['1,200', ',', 1.2],
  ['1.200', ',', 1200],
  ['0,250', '.', 0.25],
  ['1,200.5', '.', 1200.5],
  ['1.200,5', ',', 1200.5],
])('resolves "%s" with the separator "%s" as %d', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});
