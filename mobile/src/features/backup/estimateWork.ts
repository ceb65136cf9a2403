/** Work is measured in rows. One photo takes about as long as this many. */
export const WORK_PER_PHOTO = 200;

export function estimateWork(rowCounts: Record<string, number>): number {
  const rowCount = Object.values(rowCounts).reduce((total, count) => total + count, 0);
  return rowCount + (rowCounts.photos ?? 0) * WORK_PER_PHOTO;
}
