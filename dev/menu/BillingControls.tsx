import { useStore } from 'zustand';

import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Chip, ChipGroup } from '@/design/Chip';
import { Row } from '@/design/layout';
import { ListCard, SwitchRow } from '@/design/List';
import { useAppContext } from '@/features/runtime/useAppContext';

import type { FakeBilling, FakeBillingState } from '../fakeBilling';

const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Purchased' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'error', label: 'Error' },
] as const;

/** Drives the fake store. After each change the app asks the store again, as on foreground. */
export function BillingControls({ billing }: { billing: FakeBilling }) {
  const { entitlementStore } = useAppContext();
  const { status, entitlement, refresh } = useStore(entitlementStore);
  const controls = useStore(billing.controls);

  function applyChange(change: () => void): void {
    change();
    void refresh();
  }

  function setControls(changes: Partial<FakeBillingState>): void {
    applyChange(() => billing.controls.setState(changes));
  }

  const actions = [
    { label: 'Grant trial', run: () => billing.grantPlan('trial') },
    { label: 'Grant monthly', run: () => billing.grantPlan('monthly') },
    { label: 'Grant yearly', run: () => billing.grantPlan('yearly') },
    { label: 'Approve pending', run: () => billing.approvePendingPurchase() },
    { label: 'Expire now', run: () => billing.expireEntitlement() },
  ];

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Store reachable"
          isOn={controls.isStoreReachable}
          onChange={(isStoreReachable) => setControls({ isStoreReachable })}
        />
        <SwitchRow
          title="Eligible for the trial"
          isOn={controls.isTrialEligible}
          onChange={(isTrialEligible) => setControls({ isTrialEligible })}
        />
        <SwitchRow
          title="Purchase to restore"
          isOn={controls.restorablePlan !== null}
          onChange={(isOn) => setControls({ restorablePlan: isOn ? 'yearly' : null })}
        />
      </ListCard>
      <Card>
        <Caption>Purchase result</Caption>
        <ChipGroup
          label="Purchase result"
          options={OUTCOME_OPTIONS}
          value={controls.purchaseOutcome}
          onChange={(purchaseOutcome) => setControls({ purchaseOutcome })}
        />
        <Caption>{`Entitlement: ${status}, plan ${entitlement.plan}`}</Caption>
        <Row wrap>
          {actions.map(({ label, run }) => (
            <Chip key={label} label={label} onPress={() => applyChange(run)} />
          ))}
        </Row>
      </Card>
    </>
  );
}
