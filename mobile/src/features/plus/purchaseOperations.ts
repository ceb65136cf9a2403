import { PAID_PLANS, type PaidPlan } from '@/core/entitlement';
import type { AppContext } from '@/features/runtime/appContext';
import type { Billing, PlanOffer } from '@/services/billing';

type BillingContext = Pick<AppContext, 'billing' | 'entitlementStore'>;

/** Why a purchase or a restore did not turn Plus on. */
export type PurchaseNotice =
  'pending' | 'cancelled' | 'error' | 'nothing_to_restore' | 'restore_failed';

/** Returns the store's offers in display order. `trialDays` is null unless the user is eligible. */
export async function loadOffers(billing: Billing): Promise<PlanOffer[]> {
  const [offers, isTrialEligible] = await Promise.all([
    billing.getPlans(),
    billing.isTrialEligible(),
  ]);
  return PAID_PLANS.flatMap((plan) => offers.filter((offer) => offer.plan === plan)).map(
    (offer) => ({ ...offer, trialDays: isTrialEligible ? offer.trialDays : null }),
  );
}

/** Resolves to null once Plus is active. Never rejects. */
export async function purchasePlan(
  { billing, entitlementStore }: BillingContext,
  plan: PaidPlan,
): Promise<PurchaseNotice | null> {
  const result = await billing.purchase(plan).catch(() => ({ status: 'error' as const }));
  if (result.status !== 'purchased') return result.status;
  await entitlementStore.getState().applyStoreAnswer(result.entitlement);
  return result.entitlement.active ? null : 'error';
}

/** Resolves to null once Plus is active. Never rejects. */
export async function restorePurchase({
  billing,
  entitlementStore,
}: BillingContext): Promise<PurchaseNotice | null> {
  const entitlement = await billing.restore().catch(() => null);
  if (!entitlement) return 'restore_failed';
  await entitlementStore.getState().applyStoreAnswer(entitlement);
  return entitlement.active ? null : 'nothing_to_restore';
}
