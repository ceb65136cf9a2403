import { HOUR_MS } from './dates';
import { MAX_SEVERITY, type SideEffect } from './records/sideEffect';

export const URGENT_WINDOW_MS = 48 * HOUR_MS;

const MIN_URGENT_VOMITING_SEVERITY = 4;

export function isUrgentSeverity({
  kind,
  severity,
}: Pick<SideEffect, 'kind' | 'severity'>): boolean {
  return severity >= (kind === 'vomiting' ? MIN_URGENT_VOMITING_SEVERITY : MAX_SEVERITY);
}

/** Returns the newest side effect of urgent severity within `URGENT_WINDOW_MS` before `now`. */
export function findUrgentSideEffect(
  sideEffects: readonly SideEffect[],
  now: Date,
): SideEffect | null {
  const windowStart = now.getTime() - URGENT_WINDOW_MS;
  const [newest] = sideEffects
    .filter((sideEffect) => sideEffect.occurredAt >= windowStart && isUrgentSeverity(sideEffect))
    .sort((first, second) => second.occurredAt - first.occurredAt);
  return newest ?? null;
}
