import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { Ingredient } from '@/core/catalog/catalog';
import { findModeledIngredient } from '@/core/medicationLevel';
import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { Column, Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { levelText } from '@/i18n/level';
import { capitalizeText } from '@/i18n/names';

import { formatLevel } from './formatLevel';
import { LevelChart } from './LevelChart';
import { LevelExplanation } from './LevelExplanation';
import type { Level } from './loadLevel';
import { useLevelQuery } from './useLevelQuery';

const SPANS = {
  week: { historyDayCount: 7, forecastDayCount: 7 },
  month: { historyDayCount: 30, forecastDayCount: 14 },
  quarter: { historyDayCount: 91, forecastDayCount: 28 },
  year: { historyDayCount: 365, forecastDayCount: 28 },
};

type RangeName = keyof typeof SPANS;

const RANGE_OPTIONS = (['week', 'month', 'quarter', 'year'] as const).map((value) => ({
  value,
  ...levelText.ranges[value],
}));

function NoShotState() {
  const { action, ...textProps } = levelText.empty;
  return (
    <EmptyState
      icon={ChartSpline}
      {...textProps}
      action={{ label: action, onPress: () => router.push('/log/shot') }}
    />
  );
}

function LegendItem({ label, isDashed = false }: { label: string; isDashed?: boolean }) {
  const { colors } = useTheme();
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Svg aria-hidden width={20} height={4}>
        <Line
          x1={1}
          x2={19}
          y1={2}
          y2={2}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={isDashed ? '2 5' : undefined}
        />
      </Svg>
      <Caption>{label}</Caption>
    </Row>
  );
}

function CurrentLevel({ level, ingredient }: { level: Level; ingredient: Ingredient }) {
  return (
    <Column accessible>
      <Row wrap justify="space-between">
        <AppText variant="figure">
          {formatLevel(useFormatter(), level.curve.currentSample.levelMg)}
        </AppText>
        <Badge label={levelText.estimateBadge} accent="blue" />
      </Row>
      <Caption>{levelText.current(capitalizeText(ingredient))}</Caption>
    </Column>
  );
}

function LevelHistory({ ingredient }: { ingredient: Ingredient }) {
  const [rangeName, setRangeName] = useState<RangeName>('month');
  const { legend } = levelText;
  return (
    <>
      <SegmentedControl
        label={levelText.range}
        options={RANGE_OPTIONS}
        value={rangeName}
        onChange={setRangeName}
      />
      <QueryView query={useLevelQuery(ingredient, SPANS[rangeName])} loadingHeight={398}>
        {(level) =>
          level ? (
            <Card>
              <CurrentLevel level={level} ingredient={ingredient} />
              <Column>
                <Caption align="right" aria-hidden maxFontSizeMultiplier={1.2}>
                  {levelText.unit}
                </Caption>
                <LevelChart key={rangeName} curve={level.curve} />
              </Column>
              <Row wrap gap="md" style={{ rowGap: 2 }}>
                <LegendItem label={legend.history} />
                <LegendItem
                  label={level.hasPredictedDoses ? legend.forecast : legend.forecastWithoutDoses}
                  isDashed
                />
              </Row>
              {level.hasExcludedDoses && <Caption>{levelText.excludedDoses(ingredient)}</Caption>}
            </Card>
          ) : (
            <NoShotState />
          )
        }
      </QueryView>
    </>
  );
}

function LevelContent() {
  const { medication } = useProfile();
  if (!medication) return <NoShotState />;
  const ingredient = findModeledIngredient(medication);
  if (!ingredient) {
    const reason = medication.form === 'oral' ? 'oral' : 'custom';
    return <EmptyState icon={ChartSpline} accent="slate" {...levelText.unavailable[reason]} />;
  }
  return (
    <>
      <LevelHistory key={ingredient} ingredient={ingredient} />
      <Banner message={levelText.disclaimer} />
      <LevelExplanation ingredient={ingredient} medicationId={medication.medicationId} />
    </>
  );
}

export function LevelScreen() {
  return (
    <Screen title={levelText.screenTitle}>
      <LevelContent />
    </Screen>
  );
}
