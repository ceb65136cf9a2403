import type { Task } from '@/core/import/task';

import { createTimeSlicer } from './timeSlicer';

afterEach(() => jest.useRealTimers());

it('lets a timer run between the steps of a long task', async () => {
  jest.useFakeTimers();
  const events: string[] = [];
  function* runSlowSteps(): Task<void> {
    jest.setSystemTime(Date.now() + 100);
    events.push('first step');
    yield;
    events.push('second step');
  }
  setTimeout(() => events.push('timer'), 0);

  await Promise.all([createTimeSlicer().runTask(runSlowSteps()), jest.runAllTimersAsync()]);

  expect(events).toEqual(['first step', 'timer', 'second step']);
});
