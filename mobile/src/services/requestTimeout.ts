export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No response within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`, and aborts the signal that `task` received. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
    task(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
