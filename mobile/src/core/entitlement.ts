import { z } from 'zod/v3';

import { DAY_MS } from './dates';

export const PAID_PLANS = ['yearly', 'monthly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

const GRACE_PERIOD_MS = 3 * DAY_MS;

const instantSchema = z.string().datetime({ offset: true });

/** The store's last answer. Field names follow the server's API, and instants are RFC 3339. */
export const cachedEntitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum([...PAID_PLANS, 'trial', 'none']),
  expires_at: instantSchema.nullable(),
  checked_at: instantSchema,
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'checked_at'>;

export const NO_ENTITLEMENT: Entitlement = { active: false, plan: 'none', expires_at: null };

/** Returns the last instant at which a cached `entitlement` grants access; null if it grants none. */
export function getGracePeriodEnd({ active, expires_at }: Entitlement): Date | null {
  return active && expires_at !== null ? new Date(Date.parse(expires_at) + GRACE_PERIOD_MS) : null;
}

/** Returns whether a cached `entitlement` grants access while the store is unreachable. */
export function isHonoredOffline(entitlement: Entitlement, now: Date): boolean {
  const gracePeriodEnd = getGracePeriodEnd(entitlement);
  return gracePeriodEnd !== null && now <= gracePeriodEnd;
}

/** Returns the whole percentage saved over twelve monthly payments, rounded down; at least 0. */
export function getYearlySavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  if (monthlyPrice <= 0) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice)));
}
