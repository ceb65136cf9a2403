import { getYearlySavingPercent, type PaidPlan } from '@/core/entitlement';
import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Column, Row } from '@/design/layout';
import { useEffectiveWidth } from '@/design/useEffectiveWidth';
import { paywallText, plusText } from '@/i18n/plus';
import type { PlanOffer } from '@/services/billing';

import { OptionCard } from './OptionCard';

/** Below this effective width every price has its own line, so that the plans look alike. */
const MIN_INLINE_PRICE_WIDTH = 360;

interface PlanOptionsProps {
  offers: PlanOffer[];
  selectedPlan: PaidPlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanOptions({ offers, selectedPlan, onSelect }: PlanOptionsProps) {
  const isPriceInline = useEffectiveWidth() >= MIN_INLINE_PRICE_WIDTH;
  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price ?? 0;
  return (
    <Column role="radiogroup" aria-label={paywallText.plans} gap="sm">
      {offers.map(({ plan, price, displayPrice, trialDays }) => {
        const savingPercent = plan === 'yearly' ? getYearlySavingPercent(price, monthlyPrice) : 0;
        return (
          <OptionCard key={plan} isSelected={plan === selectedPlan} onPress={() => onSelect(plan)}>
            <Row wrap justify="space-between" gap="xs">
              <Column style={isPriceInline ? { maxWidth: '100%' } : { width: '100%' }}>
                <Row wrap>
                  <AppText variant="heading">{plusText.planNames[plan]}</AppText>
                  {savingPercent > 0 && <Badge label={paywallText.saving(savingPercent)} />}
                </Row>
                <Caption>
                  {trialDays ? paywallText.trial(trialDays) : paywallText.billed(plan)}
                </Caption>
              </Column>
              <AppText variant="heading">{paywallText.price(displayPrice, plan)}</AppText>
            </Row>
          </OptionCard>
        );
      })}
    </Column>
  );
}
