import type { Task } from '@/core/import/task';

const SLICE_DURATION_MS = 12;

/** Receives the completed fraction, from 0 through 1. It cancels the operation by throwing. */
export type ProgressListener = (fraction: number) => void;

/** Reports one long operation's progress and shares the JavaScript thread with the interface. */
export interface ProgressTracker {
  /** Reports `workDone` more units, then yields to the event loop if the time slice has expired. */
  addWork(workDone: number): Promise<void>;
  /** Runs `task` to its end, yielding to the event loop after each time slice. */
  runTask<Result>(task: Task<Result>): Promise<Result>;
}

/** The fraction stays 0 while `totalWork` is unknown. */
export function createProgressTracker(
  onProgress?: ProgressListener,
  totalWork = Infinity,
): ProgressTracker {
  let completedWork = 0;
  let deadline = Date.now() + SLICE_DURATION_MS;

  async function addWork(workDone: number): Promise<void> {
    completedWork += workDone;
    onProgress?.(Math.min(1, completedWork / totalWork));
    if (Date.now() < deadline) return;
    // A resolved promise would not do: microtasks run before rendering and touch handling.
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + SLICE_DURATION_MS;
  }

  async function runTask<Result>(task: Task<Result>): Promise<Result> {
    for (;;) {
      const step = task.next();
      if (step.done) return step.value;
      if (Date.now() >= deadline) await addWork(0);
    }
  }

  return { addWork, runTask };
}
