import { CATALOG } from '@/core/catalog/catalog';
import { isLabelStale, resolveLabel } from '@/core/labels';
import { cachedLabelSchema, type CachedLabel } from '@/core/records/cachedLabel';
import { validateRecord } from '@/core/validation';
import { listCachedLabels, upsertCachedLabel } from '@/db/cachedLabelRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { runWithTimeout } from '@/services/requestTimeout';

const LABEL_TIMEOUT_MS = 20_000;

type LabelContext = Pick<
  AppContext,
  'apiClient' | 'clock' | 'database' | 'network' | 'queryClient'
>;

async function fetchLabel(context: LabelContext, medicationId: string): Promise<CachedLabel> {
  const { data } = await runWithTimeout(LABEL_TIMEOUT_MS, (signal) =>
    context.apiClient.GET('/labels/{medicationId}', { params: { path: { medicationId } }, signal }),
  );
  return validateRecord(cachedLabelSchema, {
    medicationId,
    warnings: data?.warnings,
    updatedOn: data?.updated_at,
    cachedAt: context.clock.now().getTime(),
  });
}

function listStaleIds(cachedLabels: CachedLabel[], now: Date): string[] {
  return CATALOG.filter(({ id, hasLabel }) => {
    const label = resolveLabel(id, cachedLabels.find((row) => row.medicationId === id) ?? null);
    return hasLabel && label && isLabelStale(label, now);
  }).map(({ id }) => id);
}

/**
 * Requests all stale labels together and without the device token, so the requests reveal no
 * medication. A label that fails keeps its text and stays stale. Returns the number refreshed.
 */
export async function refreshStaleLabels(context: LabelContext): Promise<number> {
  const { database, clock, network } = context;
  const staleIds = listStaleIds(await database.read(listCachedLabels), clock.now());
  if (staleIds.length === 0 || !(await network.isOnline())) return 0;

  const results = await Promise.all(
    staleIds.map((id) => fetchLabel(context, id).catch(() => null)),
  );
  const labels = results.filter((label) => label !== null);
  await database.write(async (db) => {
    for (const label of labels) await upsertCachedLabel(db, label);
  });
  await refreshRecords(context, 'labels');
  return labels.length;
}
