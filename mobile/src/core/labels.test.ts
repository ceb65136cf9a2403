import { CATALOG } from './catalog/catalog';
import { isLabelStale, resolveLabel } from './labels';

const cachedLabel = {
  medicationId: 'wegovy',
  warnings: [{ title: 'Cached', text: 'Cached text' }],
  updatedOn: '2099-01-01',
  cachedAt: Date.parse('2099-01-02T12:00:00Z'),
};

test.each(CATALOG)('$name has bundled warnings', ({ id }) => {
  expect(resolveLabel(id, null)?.warnings.length).toBeGreaterThan(0);
});

test('a medication outside the catalog has no label', () => {
  expect(resolveLabel('other', null)).toBeNull();
});

test('newer cached text replaces the bundled text', () => {
  expect(resolveLabel('wegovy', cachedLabel)?.warnings).toEqual(cachedLabel.warnings);
});

test('older cached text does not replace the bundled text', () => {
  const label = resolveLabel('wegovy', { ...cachedLabel, updatedOn: '2020-01-01' });

  expect(label?.warnings).toEqual(resolveLabel('wegovy', null)?.warnings);
});

test.each([
  ['2099-02-01T12:00:00.000Z', false],
  ['2099-02-01T12:00:00.001Z', true],
])('at %s a label cached on January 2 at noon is stale: %s', (instant, expected) => {
  expect(isLabelStale(cachedLabel, new Date(instant))).toBe(expected);
});
