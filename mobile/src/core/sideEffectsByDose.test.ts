import { buildShot, buildSideEffect } from '@dev/testing/records';

import type { SideEffect } from './records/sideEffect';
import { tabulateSideEffects } from './sideEffectsByDose';

const SHOTS = [
  buildShot('2026-11-01', { doseMg: 2.5 }),
  buildShot('2026-11-08', { doseMg: 5, time: '12:00' }),
];

function tabulateEntries(sideEffects: SideEffect[], limits = {}) {
  return tabulateSideEffects(sideEffects, SHOTS, { maxDoseCount: 5, maxRowCount: 5, ...limits });
}

function listColumnCounts(sideEffects: SideEffect[], limits = {}) {
  return tabulateEntries(sideEffects, limits).rows[0]?.tallies.map(({ entryCount }) => entryCount);
}

describe('tabulateSideEffects', () => {
  it('attributes an entry on the day of a dose change by its time', () => {
    const sideEffects = ['11:00', '13:00', '14:00'].map((time) =>
      buildSideEffect('2026-11-08', { time }),
    );
    expect(listColumnCounts(sideEffects)).toEqual([1, 2, 0]);
  });

  it('attributes entries before the first dose or long after the last to no dose', () => {
    const sideEffects = [buildSideEffect('2026-10-31'), buildSideEffect('2026-12-20')];
    expect(listColumnCounts(sideEffects)).toEqual([0, 0, 2]);
  });

  it('moves the entries of doses beyond the limit to the last column', () => {
    expect(listColumnCounts([buildSideEffect('2026-11-02')], { maxDoseCount: 1 })).toEqual([0, 1]);
  });

  it('lists a rare severe kind before a frequent mild one', () => {
    const { rows } = tabulateEntries([
      buildSideEffect('2026-11-02'),
      buildSideEffect('2026-11-03'),
      buildSideEffect('2026-11-04', { kind: 'vomiting', severity: 4 }),
    ]);
    expect(rows.map(({ kind }) => kind)).toEqual(['vomiting', 'nausea']);
  });

  it('combines the kinds beyond the limit in one row', () => {
    const sideEffects = ['nausea', 'fatigue', 'headache'].map((kind) =>
      buildSideEffect('2026-11-02', { kind }),
    );
    expect(tabulateEntries(sideEffects, { maxRowCount: 2 }).rows).toMatchObject([
      { kind: 'nausea', total: { entryCount: 1 } },
      { kind: null, total: { entryCount: 2 } },
    ]);
  });
});
