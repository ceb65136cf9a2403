import bundledLabels from './catalog/labels.generated.json';
import { DAY_MS, type IsoDate } from './dates';
import type { CachedLabel, LabelWarning } from './records/cachedLabel';

const MAX_LABEL_AGE_MS = 30 * DAY_MS;

interface BundledLabel {
  updated_at: IsoDate;
  source: { name: string; url: string; label_date: IsoDate } | null;
  warnings: LabelWarning[];
}

const BUNDLED_LABELS = new Map<string, BundledLabel>(Object.entries(bundledLabels));

export interface Label extends CachedLabel {
  /** Null for a compounded medication. */
  source: BundledLabel['source'];
}

/**
 * Returns the newer of the bundled text and `cachedLabel`, or null for a medication outside the
 * catalog. Bundled text counts as cached on the date on which it was last current.
 */
export function resolveLabel(medicationId: string, cachedLabel: CachedLabel | null): Label | null {
  const bundledLabel = BUNDLED_LABELS.get(medicationId);
  if (!bundledLabel) return null;
  const { source, warnings, updated_at: updatedOn } = bundledLabel;
  if (cachedLabel && cachedLabel.updatedOn >= updatedOn) return { ...cachedLabel, source };
  const cachedAt = Math.max(Date.parse(updatedOn), cachedLabel?.cachedAt ?? 0);
  return { medicationId, warnings, updatedOn, cachedAt, source };
}

export function isLabelStale({ cachedAt }: CachedLabel, now: Date): boolean {
  return now.getTime() - cachedAt > MAX_LABEL_AGE_MS;
}
