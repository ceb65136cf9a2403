import type { Task } from '@/core/import/task';

const SLICE_DURATION_MS = 12;

/** Shares the JavaScript thread between one long operation and the user interface. */
export interface TimeSlicer {
  /** Returns to the event loop once the current slice has expired. */
  yieldIfDue(): Promise<void>;
  runTask<Result>(task: Task<Result>): Promise<Result>;
}

export function createTimeSlicer(): TimeSlicer {
  let deadline = Date.now() + SLICE_DURATION_MS;

  async function yieldIfDue(): Promise<void> {
    if (Date.now() < deadline) return;
    // A resolved promise would not do: microtasks run before rendering and touch handling.
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + SLICE_DURATION_MS;
  }

  async function runTask<Result>(task: Task<Result>): Promise<Result> {
    for (;;) {
      const step = task.next();
      if (step.done) return step.value;
      if (Date.now() >= deadline) await yieldIfDue();
    }
  }

  return { yieldIfDue, runTask };
}
