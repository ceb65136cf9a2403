import { resolveKind } from './resolveKind';

it.each([
  ['VOMITING ', 'vomiting'],
  ['injection site reaction', 'injection_site_reaction'],
  ['hair  loss', 'Hair loss'],
  [' Dizziness ', 'Dizziness'],
])('resolves %j to %j', (name, expectedKind) => {
  expect(resolveKind(name, ['Hair loss'])).toBe(expectedKind);
});
