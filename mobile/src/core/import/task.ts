/** A long computation that yields after each small unit of work, so that its caller can pause it. */
export type Task<Result> = Generator<void, Result, void>;

export function runTaskSync<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
