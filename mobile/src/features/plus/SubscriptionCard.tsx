import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useStore } from 'zustand';

import { toLocalDate } from '@/core/dates';
import { getGracePeriodEnd } from '@/core/entitlement';
import { Badge } from '@/design/Badge';
import { ListCard, ListRow } from '@/design/List';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import type { Formatter } from '@/i18n/formatter';
import { plusText } from '@/i18n/plus';

import type { EntitlementState } from './entitlementStore';

const text = plusText.subscription;

function describeTerm(
  { entitlement, isStoreUnreachable }: EntitlementState,
  { formatDate }: Formatter,
): string | undefined {
  const formatInstant = (instant: Date) => formatDate(toLocalDate(instant), 'monthDayYear');
  const gracePeriodEnd = getGracePeriodEnd(entitlement);
  if (isStoreUnreachable && gracePeriodEnd) return text.unconfirmed(formatInstant(gracePeriodEnd));
  if (entitlement.expires_at === null) return undefined;
  const expiryDate = formatInstant(new Date(entitlement.expires_at));
  return entitlement.plan === 'trial' ? text.trialUntil(expiryDate) : text.activeUntil(expiryDate);
}

/** Keeps the store's page after a plan ends, since the store can still be retrying a payment. */
export function SubscriptionCard() {
  const context = useAppContext();
  const state = useStore(context.entitlementStore);
  const hasHadPlan = state.status === 'active' || state.entitlement.expires_at !== null;

  function openManagementPage(): void {
    const { systemLinks, billing } = context;
    runAction(context, () => systemLinks.openUrl(billing.managementUrl), text.linkFailed);
  }

  return (
    <ListCard>
      {state.status === 'active' ? (
        <ListRow
          icon={Sparkles}
          title={plusText.name}
          subtitle={describeTerm(state, context.formatter)}
          value={<Badge label={plusText.planNames[state.entitlement.plan]} />}
        />
      ) : (
        <ListRow
          icon={Sparkles}
          title={plusText.name}
          subtitle={state.status === 'inactive' ? text.free : undefined}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {hasHadPlan && (
        <ListRow
          icon={CreditCard}
          accent="slate"
          title={text.manage}
          onPress={openManagementPage}
        />
      )}
    </ListCard>
  );
}
