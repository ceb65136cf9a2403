import type { Entitlement, PaidPlan } from '@/core/entitlement';

import type { components } from './api.generated';

export interface PlanOffer {
  plan: PaidPlan;
  /** In the store's currency. Used only to compare plans. */
  price: number;
  /** The store's localized text for `price`. */
  displayPrice: string;
  /** The trial that an eligible buyer gets; null when the plan has none. */
  trialDays: number | null;
}

export interface StoreEntitlement extends Entitlement {
  /** The proof that the server verifies; null without a purchase. */
  receipt: components['schemas']['EntitlementRequest'] | null;
}

/** A `pending` purchase awaits approval or payment, and later appears in `getEntitlement`. */
export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' | 'cancelled' | 'error' };

/** The app store's subscriptions. Each asynchronous method rejects when the store is unreachable. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getPlans(): Promise<PlanOffer[]>;
  isTrialEligible(): Promise<boolean>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Store billing is not connected in this build'));
}

/**
 * Reports the store as unavailable, so it never grants Plus. To sell subscriptions, implement
 * `Billing` over StoreKit and Play Billing here. `platform` is `Platform.OS`.
 */
export function createBilling(platform: string): Billing {
  return {
    managementUrl: MANAGEMENT_URLS[platform === 'ios' ? 'app_store' : 'google_play'],
    getPlans: rejectAsUnavailable,
    isTrialEligible: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
  };
}
