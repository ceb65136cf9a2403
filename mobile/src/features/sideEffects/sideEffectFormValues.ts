import type { IsoDate } from '@/core/dates';
import { toNote } from '@/core/records/fields';
import type { SideEffect } from '@/core/records/sideEffect';
import { createEntryTimestamp, type Timestamp } from '@/core/timestamp';
import type { AppContext } from '@/features/runtime/appContext';

import { resolveKind } from './resolveKind';

/** The choice that reveals the name field. No stored kind is empty, so it collides with none. */
export const NEW_KIND_CHOICE = '';

const DEFAULT_SEVERITY = 2;

export interface SideEffectFormValues {
  id: string;
  /** A known kind, `NEW_KIND_CHOICE`, or null until the user chooses. */
  kindChoice: string | null;
  newKindName: string;
  severity: number;
  timestamp: Timestamp;
  note: string;
}

export function createSideEffectFormValues(
  { clock, idGenerator }: Pick<AppContext, 'clock' | 'idGenerator'>,
  editedSideEffect: SideEffect | null,
  date?: IsoDate,
): SideEffectFormValues {
  if (!editedSideEffect) {
    return {
      id: idGenerator.createId(),
      kindChoice: null,
      newKindName: '',
      severity: DEFAULT_SEVERITY,
      timestamp: createEntryTimestamp(clock.now(), date),
      note: '',
    };
  }
  const { id, kind, severity, occurredAt, utcOffsetMinutes, localDate, note } = editedSideEffect;
  return {
    id,
    kindChoice: kind,
    newKindName: '',
    severity,
    timestamp: { epochMs: occurredAt, utcOffsetMinutes, localDate },
    note: note ?? '',
  };
}

export function toSideEffect(
  { id, kindChoice, newKindName, severity, timestamp, note }: SideEffectFormValues,
  customKinds: readonly string[],
): SideEffect {
  const { epochMs, ...localPosition } = timestamp;
  return {
    id,
    kind:
      kindChoice === NEW_KIND_CHOICE ? resolveKind(newKindName, customKinds) : (kindChoice ?? ''),
    severity,
    occurredAt: epochMs,
    ...localPosition,
    note: toNote(note),
    importId: null,
  };
}
