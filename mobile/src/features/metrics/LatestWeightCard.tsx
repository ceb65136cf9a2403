import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { TouchableCard } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { useTheme } from '@/design/useTheme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { describeWeightChange, metricsText, type WeightChangeText } from '@/i18n/metrics';

import { LATEST_WEIGHT_QUERY, type LatestWeight } from './loadLatestWeight';
import { WeightChangeBadge } from './WeightChangeBadge';

const text = metricsText.latestWeight;

interface WeightCardProps {
  title: string;
  subtitle: string;
  accessibilityLabel?: string;
  /** Without a change to show, the card ends in a plus sign. */
  change?: WeightChangeText;
}

function WeightCard({ title, subtitle, accessibilityLabel, change }: WeightCardProps) {
  const { colors } = useTheme();
  return (
    <TouchableCard
      aria-label={accessibilityLabel}
      onPress={() => router.push('/log/metric?type=weight')}
    >
      <Row gap="gap">
        <IconBadge {...metricStyles.weight} />
        <Row fill wrap justify="space-between">
          <Column style={styles.titles}>
            <AppText variant="heading">{title}</AppText>
            <Caption>{subtitle}</Caption>
          </Column>
          {change && <WeightChangeBadge {...change} />}
        </Row>
        {!change && <Plus color={colors.primary} size={22} />}
      </Row>
    </TouchableCard>
  );
}

function LatestWeightContent({ weight, startWeightKg }: LatestWeight) {
  const formatter = useFormatter();
  const today = useToday();
  const { weightUnit } = useProfile();
  if (startWeightKg === null) {
    return <WeightCard title={text.emptyTitle} subtitle={text.emptyMessage} />;
  }
  const title = formatter.formatWeight(weight?.weightKg ?? startWeightKg, weightUnit);
  if (!weight) return <WeightCard title={title} subtitle={text.startWeight} />;

  const dateText = formatter.formatRelativeDate(weight.date, today);
  const change = describeWeightChange(formatter, weight.weightKg - startWeightKg, weightUnit);
  return (
    <WeightCard
      title={title}
      subtitle={dateText}
      accessibilityLabel={`${text.summary(title, dateText)}. ${text.sinceStart(change.spokenLabel)}`}
      change={change.direction === 'none' ? undefined : change}
    />
  );
}

/** The latest weight and its change from the start weight. It opens the weight form. */
export function LatestWeightCard() {
  const query = useRecordQuery(LATEST_WEIGHT_QUERY);
  return (
    <QueryView query={query} loadingHeight={73}>
      {(latestWeight) => <LatestWeightContent {...latestWeight} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
});
