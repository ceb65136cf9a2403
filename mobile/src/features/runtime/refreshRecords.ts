import type { AppContext } from './appContext';

/** The units of invalidation. `metrics` excludes weights, so that adding water reloads no weight. */
export type RecordKind =
  | 'profile'
  | 'goal'
  | 'shots'
  | 'skippedDoses'
  | 'supplies'
  | 'weights'
  | 'metrics'
  | 'sideEffects'
  | 'photos'
  | 'visitQuestions'
  | 'insights'
  | 'quizResults'
  | 'labels'
  | 'imports';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { recordKinds: readonly RecordKind[] };
  }
}

type QueryContext = Pick<AppContext, 'queryClient'>;

/** Reloads the visible queries that read any of `changedKinds`. Hidden ones reload when shown. */
export function refreshRecords(
  { queryClient }: QueryContext,
  ...changedKinds: RecordKind[]
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => changedKinds.some((kind) => meta?.recordKinds.includes(kind)),
  });
}

export function refreshAllRecords({ queryClient }: QueryContext): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => (meta?.recordKinds.length ?? 0) > 0,
  });
}

/** Resolves when each visible query that is loading has succeeded or failed. It starts none. */
export function waitForPendingQueries({ queryClient }: QueryContext): Promise<void> {
  return queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
}
