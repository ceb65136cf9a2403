import { buildShot } from '@dev/testing/records';
import { buildSchedule, buildSupply } from '@dev/testing/schedules';

import type { Supply } from './records/supply';
import {
  computeSupplyUsage,
  countUsableDoses,
  findRunOutDate,
  getSupplyStatus,
  getUseByDate,
} from './supplyUsage';

function computeUsage(overrides: Partial<Supply>, shotDates: string[] = []) {
  const shots = shotDates.map((date) => buildShot(date));
  return computeSupplyUsage(buildSupply(overrides), shots);
}

describe('the use-by date', () => {
  it.each([
    ['ozempic', '2027-03-01'],
    ['wegovy', '2027-03-01'],
    ['mounjaro', '2027-02-03'],
    ['zepbound', '2027-02-03'],
    ['saxenda', '2027-02-03'],
  ])('of a multi-dose %s pen first used on January 4 is %s', (medicationId, date) => {
    const usage = computeUsage({ medicationId, container: 'multi_dose_pen' }, ['2027-01-04']);
    expect(getUseByDate(usage)).toEqual({ date, reason: 'in_use_limit' });
  });

  it('is the expiry when that comes first', () => {
    const usage = computeUsage({ container: 'multi_dose_pen', expiresOn: '2027-01-20' }, [
      '2027-01-04',
    ]);
    expect(getUseByDate(usage)).toEqual({ date: '2027-01-20', reason: 'expiry' });
  });

  it('counts from the first use that the user entered', () => {
    const usage = computeUsage({ container: 'multi_dose_pen', openedOn: '2027-01-01' }, [
      '2027-01-04',
    ]);
    expect(getUseByDate(usage)?.date).toBe('2027-01-31');
  });

  it('is absent for single doses without an expiry', () => {
    expect(getUseByDate(computeUsage({}, ['2027-01-04']))).toBeNull();
  });
});

it.each([
  ['2027-01-20', 'unopened', 4],
  ['2027-01-21', 'expired', 0],
])(
  'on %s a supply that expires on January 20 is %s with %d usable doses',
  (today, status, count) => {
    const usage = computeUsage({ expiresOn: '2027-01-20' });
    expect([getSupplyStatus(usage, today), countUsableDoses([usage], today)]).toEqual([
      status,
      count,
    ]);
  },
);

it('never counts below zero', () => {
  expect(computeUsage({ doseCount: 1 }, ['2027-01-04', '2027-01-11']).remainingCount).toBe(0);
});

describe('the run-out date', () => {
  const schedule = buildSchedule(['2027-01-04']);

  it('is the first due date without a dose', () => {
    expect(findRunOutDate([computeUsage({}, ['2027-01-04'])], schedule, '2027-01-05')).toBe(
      '2027-02-01',
    );
  });

  it('spans several supplies', () => {
    const usages = [computeUsage({ doseCount: 1 }), computeUsage({ doseCount: 2 })];
    expect(findRunOutDate(usages, schedule, '2027-01-05')).toBe('2027-02-01');
  });

  it('stops at the in-use limit of a pen that is not yet open', () => {
    const usage = computeUsage({ container: 'multi_dose_pen', doseCount: 10 });
    expect(findRunOutDate([usage], schedule, '2027-01-05')).toBe('2027-02-15');
  });

  it('counts several overdue dates as one dose', () => {
    expect(findRunOutDate([computeUsage({ doseCount: 2 })], schedule, '2027-01-27')).toBe(
      '2027-02-08',
    );
  });
});
