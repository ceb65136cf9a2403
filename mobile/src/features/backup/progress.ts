/** Receives the completed fraction, from 0 to 1. The operation waits for a returned promise. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export type AdvanceProgress = (workDone: number) => Promise<void>;

/** Work is measured in rows. One photo takes about as long as this many. */
export const WORK_PER_PHOTO = 200;

export function estimateWork(rowCounts: Record<string, number>): number {
  const rowCount = Object.values(rowCounts).reduce((total, count) => total + count, 0);
  return rowCount + (rowCounts.photos ?? 0) * WORK_PER_PHOTO;
}

export function trackProgress(totalWork: number, onProgress?: ProgressListener): AdvanceProgress {
  let completedWork = 0;
  return async (workDone) => {
    completedWork += workDone;
    await onProgress?.(Math.min(1, completedWork / totalWork));
  };
}
