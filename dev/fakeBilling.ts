import { createStore, type StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/core/dates';
import { NO_ENTITLEMENT, type PaidPlan } from '@/core/entitlement';
import {
  MANAGEMENT_URLS,
  type Billing,
  type PlanOffer,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/services/billing';
import type { Clock } from '@/services/clock';

type ActivePlan = PaidPlan | 'trial';

const PLAN_DAYS: Record<ActivePlan, number> = { trial: 7, monthly: 30, yearly: 365 };

interface FakePurchase {
  id: string;
  plan: ActivePlan;
  expiresAt: Date;
}

export interface FakeBillingState {
  plans: PlanOffer[];
  isStoreReachable: boolean;
  isTrialEligible: boolean;
  /** The result of each `purchase` call. */
  purchaseOutcome: PurchaseResult['status'];
  pendingPlan: PaidPlan | null;
  purchase: FakePurchase | null;
  /** A purchase made on another phone, which only `restore` reveals. */
  restorablePlan: PaidPlan | null;
}

export interface FakeBilling extends Billing {
  /** Set a control with `controls.setState`. */
  controls: StoreApi<FakeBillingState>;
  grantPlan(plan: ActivePlan): void;
  approvePendingPurchase(): void;
  expireEntitlement(): void;
}

const INITIAL_STATE: FakeBillingState = {
  plans: [
    { plan: 'yearly', price: 29.99, displayPrice: '$29.99', trialDays: PLAN_DAYS.trial },
    { plan: 'monthly', price: 4.99, displayPrice: '$4.99', trialDays: PLAN_DAYS.trial },
  ],
  isStoreReachable: true,
  isTrialEligible: true,
  purchaseOutcome: 'purchased',
  pendingPlan: null,
  purchase: null,
  restorablePlan: null,
};

/** The receipt is the JSON text that the server's dev entry accepts. */
function toEntitlement(purchase: FakePurchase | null, now: Date): StoreEntitlement {
  if (!purchase || purchase.expiresAt <= now) return { ...NO_ENTITLEMENT, receipt: null };
  const terms = { plan: purchase.plan, expires_at: purchase.expiresAt.toISOString() };
  const receipt = JSON.stringify({ purchase_id: purchase.id, ...terms });
  return { active: true, ...terms, receipt: { store: 'app_store', receipt } };
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const controls = createStore(() => INITIAL_STATE);

  function getStateOrThrow(): FakeBillingState {
    const state = controls.getState();
    if (!state.isStoreReachable) throw new Error('isStoreReachable is false');
    return state;
  }

  function grantPlan(plan: ActivePlan): void {
    // The server's quota is per purchase, so ids must differ between runs.
    const id = `dev-${Math.random().toString(36).slice(2)}`;
    const expiresAt = new Date(clock.now().getTime() + PLAN_DAYS[plan] * DAY_MS);
    controls.setState({
      purchase: { id, plan, expiresAt },
      isTrialEligible: false,
      pendingPlan: null,
      restorablePlan: null,
    });
  }

  function completePurchase(plan: PaidPlan): void {
    grantPlan(controls.getState().isTrialEligible ? 'trial' : plan);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    return toEntitlement(getStateOrThrow().purchase, clock.now());
  }

  return {
    controls,
    grantPlan,
    getEntitlement,
    managementUrl: MANAGEMENT_URLS.app_store,
    getPlans: async () => getStateOrThrow().plans,
    isTrialEligible: async () => getStateOrThrow().isTrialEligible,

    async purchase(plan) {
      const status = getStateOrThrow().purchaseOutcome;
      if (status === 'pending') controls.setState({ pendingPlan: plan });
      if (status !== 'purchased') return { status };
      completePurchase(plan);
      return { status, entitlement: await getEntitlement() };
    },

    async restore() {
      const { restorablePlan } = getStateOrThrow();
      if (restorablePlan) grantPlan(restorablePlan);
      return getEntitlement();
    },

    approvePendingPurchase() {
      const { pendingPlan } = controls.getState();
      if (pendingPlan) completePurchase(pendingPlan);
    },

    expireEntitlement() {
      const { purchase } = controls.getState();
      if (purchase) controls.setState({ purchase: { ...purchase, expiresAt: clock.now() } });
    },
  };
}
