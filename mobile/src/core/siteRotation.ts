import { INJECTION_SITES, type InjectionSite } from './records/shot';

/**
 * Returns the least recently used site outside `excludedSites`. A site missing from `lastUsedAt`
 * was never used and comes first, in enum order.
 */
export function suggestSite(
  lastUsedAt: Partial<Record<InjectionSite, number>>,
  excludedSites: readonly InjectionSite[],
): InjectionSite | null {
  const candidates = INJECTION_SITES.filter((site) => !excludedSites.includes(site));
  const getLastUse = (site: InjectionSite) => lastUsedAt[site] ?? -Infinity;
  const earliestUse = Math.min(...candidates.map(getLastUse));
  return candidates.find((site) => getLastUse(site) === earliestUse) ?? null;
}
