import type { Entitlement, PaidPlan } from '@/core/entitlement';

import { pluralize } from './plural';

const periodNames: Record<PaidPlan, string> = { yearly: 'year', monthly: 'month' };

const planNames: Record<Entitlement['plan'], string> = {
  yearly: 'Yearly',
  monthly: 'Monthly',
  trial: 'Free trial',
  none: 'Free',
};

export const plusText = {
  name: 'Pennant Plus',
  badge: 'Plus',
  seePlans: 'See plans',
  planNames,
  features: {
    insights: 'Insights for your medication',
    results: 'Full results dashboard',
    journey: 'Journey timeline',
    quiz: 'Medication match quiz',
    library: 'Research library',
  },
  lapsed: {
    title: 'Plus isn’t active',
    message:
      'Your plan has ended, or the store can’t confirm it. Everything you logged is still here, and logging stays free.',
  },
  subscription: {
    free: 'You’re on the free plan',
    activeUntil: (date: string) => `Renews or ends on ${date}`,
    trialUntil: (date: string) => `Free until ${date}, then paid unless cancelled`,
    unconfirmed: (date: string) => `Can’t reach the store. Plus stays on until ${date}.`,
    manage: 'Manage or cancel',
    restore: 'Restore purchase',
    linkFailed: 'Couldn’t open the store. You can manage Plus in your phone’s store app.',
  },
};

export const paywallText = {
  tagline: 'Logging is always free.',
  restore: 'Restore',
  plans: 'Plans',
  terms: 'Terms',
  privacy: 'Privacy',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  welcome: 'Pennant Plus is on',
  saving: (percent: number) => `Save ${percent}%`,
  price: (price: string, plan: PaidPlan) => `${price} / ${periodNames[plan]}`,
  trial: (dayCount: number) => `${pluralize(dayCount, 'day')} free`,
  billed: (plan: PaidPlan) => `Billed every ${periodNames[plan]}`,
  renewal: (price: string, plan: PaidPlan) =>
    `${price} a ${periodNames[plan]}, renewing until you cancel.`,
  trialRenewal: (dayCount: number, price: string, plan: PaidPlan) =>
    `${pluralize(dayCount, 'day')} free, then ${price} a ${periodNames[plan]}, renewing until you cancel.`,
  cancellation:
    'Cancel anytime in your store account, at least 24 hours before a trial ends or a plan renews. Settings has the link.',
  storeUnavailable: {
    title: 'The store isn’t available',
    message: 'Plans can’t be shown right now. Everything free keeps working.',
  },
  notices: {
    pending: {
      title: 'Waiting for approval',
      message: 'The store hasn’t finished your purchase yet. Plus turns on when it does.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    error: {
      title: 'The purchase didn’t finish',
      message: 'Try again. If the store charged you, tap Restore.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Pennant Plus subscription.',
    },
    restore_failed: {
      title: 'Couldn’t restore',
      message: 'The store can’t be reached. Try again in a moment.',
    },
  },
};
