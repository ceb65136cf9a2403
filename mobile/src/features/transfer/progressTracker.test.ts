import type { Task } from '@/core/import/task';

import { createProgressTracker } from './progressTracker';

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

  await Promise.all([createProgressTracker().runTask(runSlowSteps()), jest.runAllTimersAsync()]);

  expect(events).toEqual(['first step', 'timer', 'second step']);
});

it('stops a task when the listener throws', async () => {
  function* runForever(): Task<void> {
    for (;;) yield;
  }
  const tracker = createProgressTracker(() => {
    throw new Error('cancelled');
  });

  await expect(tracker.runTask(runForever())).rejects.toThrow('cancelled');
});
