import { STANDARD_SIDE_EFFECT_KINDS } from '@/core/records/sideEffect';
import { getSideEffectName } from '@/i18n/names';

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

/**
 * Returns the standard or custom kind that `name` spells, ignoring case and word separators, or
 * `name` itself as a new kind. A typed "Vomiting" must reach the urgent rule as `vomiting`.
 */
export function resolveKind(name: string, customKinds: readonly string[]): string {
  const knownKind = [...STANDARD_SIDE_EFFECT_KINDS, ...customKinds].find(
    (kind) => normalizeName(getSideEffectName(kind)) === normalizeName(name),
  );
  return knownKind ?? name.trim();
}
