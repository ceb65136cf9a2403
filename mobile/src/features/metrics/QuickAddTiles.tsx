import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { getDisplayUnit } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { SpringTouchable, Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

import { DailyProgress } from './DailyProgress';
import { getQuickAddTilesQuery, type QuickAddTileData } from './loadQuickAddTiles';
import { addAmountToday } from './metricOperations';
import { showMetricToast } from './showMetricToast';

const QuickAddTile = memo(function QuickAddTile({
  type,
  total,
  dailyTarget,
  usualAmount,
}: QuickAddTileData) {
  const context = useAppContext();
  const { formatAmount, formatMetric } = context.formatter;
  const profile = useProfile();
  const { color, tint } = useTheme().accents[metricStyles[type].accent];
  const amountText = formatMetric(type, usualAmount, profile);
  const totalText = [
    formatMetric(type, total, profile),
    dailyTarget !== null && metricsText.ofTarget(formatMetric(type, dailyTarget, profile)),
  ];

  async function addUsualAmount(): Promise<void> {
    const change = await addAmountToday(context, type, usualAmount);
    showMetricToast(context, metricsText.added(type, amountText), change);
  }

  return (
    <Card style={styles.tile}>
      <Row gap="xs" align="flex-start">
        <Row fill wrap style={styles.name}>
          <IconBadge {...metricStyles[type]} size={30} />
          <Caption maxFontSizeMultiplier={1.15}>{metricNames[type]}</Caption>
        </Row>
        <SpringTouchable
          aria-label={metricsText.tiles.add(type, amountText)}
          onPress={() => runAction(context, addUsualAmount)}
          style={styles.addButton}
        >
          <Row justify="center" style={[styles.addPill, { backgroundColor: tint }]}>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {`+${formatAmount(usualAmount, getDisplayUnit(type, profile))}`}
            </AppText>
          </Row>
        </SpringTouchable>
      </Row>
      <Touchable
        aria-label={metricsText.tiles.summary(type, totalText.filter(Boolean).join(' '))}
        onPress={() => router.push({ pathname: '/log/metric', params: { type } })}
        style={styles.total}
      >
        <DailyProgress type={type} total={total} dailyTarget={dailyTarget} />
        {dailyTarget === null && (
          <Caption maxFontSizeMultiplier={1.4}>{metricsText.tiles.today}</Caption>
        )}
      </Touchable>
    </Card>
  );
});

/** Today's water and protein, each with a button that adds the user's usual amount. */
export function QuickAddTiles() {
  const today = useToday();
  const profile = useProfile();
  const query = useRecordQuery(getQuickAddTilesQuery(today, profile));
  return (
    <QueryView query={query} loadingHeight={114}>
      {(tiles) => (
        <Row gap="gap" align="stretch">
          {tiles.map((tile) => (
            <QuickAddTile key={tile.type} {...tile} />
          ))}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', gap: 2, padding: 14, paddingTop: spacing.sm },
  name: { columnGap: 6, rowGap: spacing.xs, paddingTop: 7 },
  addButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  addPill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  total: { minHeight: MIN_TOUCH_SIZE },
});
