import { StyleSheet } from 'react-native';

import { sumEntryValues } from '@/core/metricSummary';
import { listQuickAmounts } from '@/core/quickAmounts';
import type { DailyMetricType, MetricEntry } from '@/core/records/metric';
import { fromStoredValue, getDisplayUnit } from '@/core/units';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { SectionHeader } from '@/design/SectionHeader';
import { NumberField } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { metricsText } from '@/i18n/metrics';

import { DailyProgress } from './DailyProgress';
import { loadMetricDay } from './loadMetricDay';
import { MetricDateCard } from './MetricDateCard';
import { MetricEntryList } from './MetricEntryList';
import { openMetricEntry } from './openMetricEntry';
import type { MetricForm } from './useMetricForm';

interface AmountFieldsProps {
  type: DailyMetricType;
  form: MetricForm;
  editedEntry: MetricEntry | null;
}

function AmountCard({ type, form, editedEntry }: AmountFieldsProps) {
  const { formatAmount, formatInput, formatMetric } = useFormatter();
  const profile = useProfile();
  const unit = getDisplayUnit(type, profile);
  const quickOptions = listQuickAmounts(type, profile).map((amount) => ({
    value: formatInput(fromStoredValue(amount, unit)),
    label: formatAmount(amount, unit),
    accessibilityLabel: formatMetric(type, amount, profile),
  }));
  return (
    <Card>
      <NumberField
        label={metricsText.amount}
        unit={unit}
        inputMode={type === 'steps' ? 'numeric' : 'decimal'}
        value={form.values.amountText}
        error={form.getError('value')}
        isLarge
        autoFocus={!editedEntry}
        onChangeText={(amountText) => form.updateValues({ amountText })}
      />
      <ChipGroup
        label={metricsText.quickAmounts}
        options={quickOptions}
        value={form.values.amountText}
        chipStyle={styles.quickAmount}
        onChange={(amountText) => form.updateValues({ amountText })}
      />
    </Card>
  );
}

/** The fields of a metric whose entries add up, with the total that saving would give. */
export function AmountFields(props: AmountFieldsProps) {
  const { type, form, editedEntry } = props;
  const { date } = form.values;
  const dayQuery = useRecordQuery({
    key: ['metricDay', type, date, form.entryId],
    recordKinds: ['metrics', 'goal'],
    load: (db) => loadMetricDay(db, type, date, form.entryId),
  });
  const pendingAmount = form.storedValue > 0 ? form.storedValue : 0;
  const otherEntries = dayQuery.data?.otherEntries ?? [];
  return (
    <>
      <AmountCard {...props} />
      <QueryView query={dayQuery} loadingHeight={82}>
        {({ dailyTarget }) => (
          <Card accessible>
            <Row gap="gap">
              <IconBadge {...metricStyles[type]} size={44} />
              <Column fill>
                <Caption>
                  {pendingAmount > 0 ? metricsText.dayTotalWithEntry : metricsText.dayTotal}
                </Caption>
                <DailyProgress
                  type={type}
                  total={sumEntryValues(otherEntries) + pendingAmount}
                  dailyTarget={dailyTarget}
                />
              </Column>
            </Row>
          </Card>
        )}
      </QueryView>
      <MetricDateCard form={form} />
      {!editedEntry && otherEntries.length > 0 && (
        <>
          <SectionHeader title={metricsText.dayEntries} />
          <MetricEntryList entries={otherEntries} onOpen={openMetricEntry} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quickAmount: { flexGrow: 1, minWidth: 52, paddingHorizontal: spacing.xs },
});
