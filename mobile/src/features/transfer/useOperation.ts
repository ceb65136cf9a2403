import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from './progressTracker';

/** Thrown by the progress listener, which makes the operation roll back. */
export class CancellationError extends Error {
  constructor() {
    super('The user cancelled the operation');
    this.name = 'CancellationError';
  }
}

export interface Operation {
  percent: number;
  /** Ignores the call while a task is running, as after a double tap. `task` must not reject. */
  runExclusively(task: (onProgress: ProgressListener) => Promise<void>): void;
  cancel(): void;
}

/** Runs one cancellable task at a time. Unmounting cancels it. */
export function useOperation(): Operation {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    percent,
    runExclusively(task) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      void task((fraction) => {
        if (signal.aborted) throw new CancellationError();
        setPercent(Math.floor(fraction * 100));
      }).finally(() => {
        controllerRef.current = null;
      });
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
