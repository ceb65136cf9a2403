import { buildSideEffect } from '@dev/testing/records';

import { findUrgentSideEffect, isUrgentSeverity } from './urgency';

const NOW = new Date('2027-01-11T09:00:00Z');

it.each([
  ['vomiting', 3, false],
  ['vomiting', 4, true],
  ['nausea', 4, false],
  ['nausea', 5, true],
  ['Dizziness', 5, true],
])('rates %s of severity %d as urgent: %s', (kind, severity, isUrgent) => {
  expect(isUrgentSeverity({ kind, severity })).toBe(isUrgent);
});

it('includes a side effect exactly 48 hours old', () => {
  const sideEffect = buildSideEffect('2027-01-09', { time: '09:00', severity: 5 });
  expect(findUrgentSideEffect([sideEffect], NOW)).toBe(sideEffect);
});

it('excludes a side effect over 48 hours old', () => {
  const sideEffect = buildSideEffect('2027-01-09', { time: '08:59', severity: 5 });
  expect(findUrgentSideEffect([sideEffect], NOW)).toBeNull();
});

it('returns the newest urgent side effect, passing over a later mild one', () => {
  const older = buildSideEffect('2027-01-10', { time: '08:00', severity: 5 });
  const newer = buildSideEffect('2027-01-10', { time: '20:00', kind: 'vomiting', severity: 4 });
  const mild = buildSideEffect('2027-01-11', { time: '07:00' });
  expect(findUrgentSideEffect([older, newer, mild], NOW)).toBe(newer);
});
