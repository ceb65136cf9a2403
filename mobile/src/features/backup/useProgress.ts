import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from './progress';

const DRAW_INTERVAL_MS = 100;

/** Thrown by the progress listener, which makes the operation undo its work. */
export class CancellationError extends Error {
  constructor() {
    super('The user cancelled the operation');
    this.name = 'CancellationError';
  }
}

/** The progress of one operation at a time. Leaving the screen cancels it. */
export function useProgress() {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancels the previous operation and returns the listener for the next. */
  function startProgress(): ProgressListener {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let drawnAtMs = performance.now();
    setFraction(0);
    return async (completedFraction) => {
      if (completedFraction === 1 || performance.now() - drawnAtMs >= DRAW_INTERVAL_MS) {
        setFraction(completedFraction);
        // File access is synchronous, so only a timer lets React draw and a tap arrive.
        await new Promise((resolve) => setTimeout(resolve));
        drawnAtMs = performance.now();
      }
      if (signal.aborted) throw new CancellationError();
    };
  }

  return { fraction, startProgress, cancel: () => controllerRef.current?.abort() };
}

export type Progress = ReturnType<typeof useProgress>;
