import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PaidPlan } from '@/core/entitlement';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { HeroScreen } from '@/design/HeroScreen';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { navigateBack } from '@/design/navigateBack';
import { LoadingCard } from '@/design/QueryView';
import { spacing } from '@/design/tokens';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { paywallText, plusText } from '@/i18n/plus';
import type { PlanOffer } from '@/services/billing';

import { GATED_FEATURE_NAMES, GATED_FEATURES, isGatedHref } from './gatedFeatures';
import { PaywallHeader } from './PaywallHeader';
import { PlanOptions } from './PlanOptions';
import {
  loadOffers,
  purchasePlan,
  restorePurchase,
  type PurchaseNotice,
} from './purchaseOperations';
import { useEntitlement } from './useEntitlement';
import { useExclusiveMutation } from './useExclusiveMutation';

/** Above this text scale the footer scrolls, because pinned it would cover the plans and Close. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.4;

/** Leaves the paywall once Plus is active: after a purchase, a restore or a late approval. */
function useContinueWhenActive(): void {
  const { showToast } = useAppContext();
  const { next } = useLocalSearchParams();
  const { isActive } = useEntitlement();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isActive || !isFocused) return;
    showToast({ message: paywallText.welcome });
    if (isGatedHref(next)) router.dismissTo(next);
    else navigateBack();
  }, [isActive, isFocused, next, showToast]);
}

function BenefitsCard() {
  return (
    <Card style={styles.benefits}>
      {GATED_FEATURE_NAMES.map((feature) => {
        const { icon, accent } = GATED_FEATURES[feature];
        return (
          <Row key={feature} gap="gap">
            <IconBadge icon={icon} accent={accent} size={34} />
            <AppText variant="bodyStrong">{plusText.features[feature]}</AppText>
          </Row>
        );
      })}
    </Card>
  );
}

function NoticeBanner({ notice }: { notice: PurchaseNotice }) {
  const isFailure = notice === 'error' || notice === 'restore_failed';
  return (
    <Column aria-live="polite">
      <Banner tone={isFailure ? 'danger' : 'info'} {...paywallText.notices[notice]} />
    </Column>
  );
}

function describeRenewal({ plan, displayPrice, trialDays }: PlanOffer): string {
  return trialDays
    ? paywallText.trialRenewal(trialDays, displayPrice, plan)
    : paywallText.renewal(displayPrice, plan);
}

export function PaywallScreen() {
  const context = useAppContext();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>();
  const offersQuery = useQuery({
    queryKey: ['planOffers'],
    queryFn: () => loadOffers(context.billing),
  });
  const transaction = useExclusiveMutation((request: PaidPlan | 'restore') =>
    request === 'restore' ? restorePurchase(context) : purchasePlan(context, request),
  );
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  useContinueWhenActive();

  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  const notice = transaction.data && <NoticeBanner notice={transaction.data} />;
  // Restore is in the header, from where a footer that scrolls is off screen.
  const isNoticeFirst = !isFooterPinned && transaction.variables === 'restore';

  const footer = (
    <>
      {!isNoticeFirst && notice}
      {selectedOffer && (
        <>
          <Button
            label={selectedOffer.trialDays ? paywallText.startTrial : paywallText.subscribe}
            isBusy={transaction.isPending}
            onPress={() => transaction.mutate(selectedOffer.plan)}
          />
          <Caption align="center">{describeRenewal(selectedOffer)}</Caption>
        </>
      )}
      <Row justify="center" gap="lg" style={styles.links}>
        <TextButton label={paywallText.terms} onPress={() => router.push('/terms')} />
        <TextButton label={paywallText.privacy} onPress={() => router.push('/privacy')} />
      </Row>
    </>
  );

  return (
    <HeroScreen
      header={<PaywallHeader onRestore={() => transaction.mutate('restore')} />}
      footer={isFooterPinned && footer}
    >
      {isNoticeFirst && notice}
      <BenefitsCard />
      {selectedOffer ? (
        <>
          <PlanOptions
            offers={offers}
            selectedPlan={selectedOffer.plan}
            onSelect={setSelectedPlan}
          />
          <Caption align="center">{paywallText.cancellation}</Caption>
        </>
      ) : offersQuery.isFetching ? (
        <LoadingCard />
      ) : (
        <EmptyState
          icon={Store}
          accent="amber"
          {...paywallText.storeUnavailable}
          action={{ label: commonText.retry, onPress: () => void offersQuery.refetch() }}
        />
      )}
      {!isFooterPinned && footer}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.sm },
  links: { marginVertical: -spacing.sm },
});
