import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';

import { getMedicationName } from '@/core/records/medication';
import { findStorageLimit } from '@/core/storageLimits';
import {
  getSupplyStatus,
  getUseByDate,
  type SupplyStatus,
  type SupplyUsage,
} from '@/core/supplyUsage';
import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Button } from '@/design/Button';
import { Card, TouchableCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import type { AccentName } from '@/design/theme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { scheduleText } from '@/i18n/schedule';
import { supplyText } from '@/i18n/supply';

import type { SupplyOverview } from './loadSupplyOverview';
import { SupplyTotals } from './SupplyTotals';
import { useSupplyOverview } from './useSupplyOverview';

const STATUS_ACCENTS: Record<SupplyStatus, AccentName> = {
  unopened: 'blue',
  in_use: 'teal',
  used_up: 'slate',
  expired: 'amber',
};

const ADD_SUPPLY = { label: supplyText.add, onPress: () => router.navigate('/supply/edit') };
const ADD_MEDICATION = {
  label: scheduleText.card.addMedication,
  onPress: () => router.navigate('/settings/medication'),
};

function SupplyItem({ usage }: { usage: SupplyUsage }) {
  const { formatDate } = useFormatter();
  const { supply, remainingCount } = usage;
  const status = getSupplyStatus(usage, useToday());
  const name = getMedicationName(supply);
  const useBy = status === 'used_up' ? null : getUseByDate(usage);
  const limit = status === 'used_up' ? null : findStorageLimit(supply);

  return (
    <TouchableCard
      onPress={() => router.navigate({ pathname: '/supply/edit', params: { id: supply.id } })}
    >
      <Row wrap justify="space-between" align="flex-start">
        <Column style={{ flexShrink: 1 }}>
          <AppText variant="bodyStrong">{name}</AppText>
          <Caption>{supplyText.containerNames[supply.container]}</Caption>
        </Column>
        <Badge label={supplyText.statusNames[status]} accent={STATUS_ACCENTS[status]} />
      </Row>
      <ProgressBar fraction={remainingCount / supply.doseCount} accent={STATUS_ACCENTS[status]} />
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <AppText variant="label">
          {supplyText.remainingOfTotal(remainingCount, supply.doseCount)}
        </AppText>
        {useBy && (
          <Caption tone="text">
            {supplyText.useBy[useBy.reason](formatDate(useBy.date, 'monthDayYear'))}
          </Caption>
        )}
      </Row>
      {limit && <Caption>{supplyText.describeStorageLimit(name, limit)}</Caption>}
    </TouchableCard>
  );
}

function SupplyList({ usages, summary }: SupplyOverview) {
  return (
    <>
      {summary && (
        <Card accessible>
          <SupplyTotals summary={summary} />
        </Card>
      )}
      <SectionHeader title={supplyText.listTitle} />
      {usages.map((usage) => (
        <SupplyItem key={usage.supply.id} usage={usage} />
      ))}
      <Caption align="center">{supplyText.listHint}</Caption>
    </>
  );
}

export function SupplyScreen() {
  const query = useSupplyOverview();
  const hasMedication = useProfile().medication !== null;
  const hasSupplies = (query.data?.usages.length ?? 0) > 0;
  const emptyProps = hasMedication
    ? { ...supplyText.empty, action: ADD_SUPPLY }
    : { ...supplyText.noMedication, action: ADD_MEDICATION };

  return (
    <Screen
      title={supplyText.title}
      footer={hasMedication && hasSupplies && <Button {...ADD_SUPPLY} icon={Plus} />}
    >
      <QueryView query={query}>
        {(overview) =>
          hasSupplies ? (
            <SupplyList {...overview} />
          ) : (
            <EmptyState icon={Package} accent="teal" {...emptyProps} />
          )
        }
      </QueryView>
    </Screen>
  );
}
