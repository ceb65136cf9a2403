import { router } from 'expo-router';

import type { Ingredient } from '@/core/catalog/catalog';
import { findModeledIngredient, KINETICS } from '@/core/medicationLevel';
import { AppText, Caption } from '@/design/AppText';
import { TouchableCard } from '@/design/Card';
import { Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { levelText } from '@/i18n/level';

import { formatLevel } from './formatLevel';
import { CompactLevelChart } from './LevelChart';
import { useLevelQuery } from './useLevelQuery';

const LONG_ACTING_VIEW = { tickStepDays: 7, span: { historyDayCount: 19, forecastDayCount: 9 } };
const SHORT_ACTING_VIEW = { tickStepDays: 2, span: { historyDayCount: 5, forecastDayCount: 2.5 } };
const MIN_LONG_ACTING_HALF_LIFE_HOURS = 24;

function IngredientLevelCard({ ingredient }: { ingredient: Ingredient }) {
  const formatter = useFormatter();
  const isLongActing = KINETICS[ingredient].halfLifeHours >= MIN_LONG_ACTING_HALF_LIFE_HOURS;
  const { tickStepDays, span } = isLongActing ? LONG_ACTING_VIEW : SHORT_ACTING_VIEW;
  return (
    <QueryView query={useLevelQuery(ingredient, span)} loadingHeight={0}>
      {(level) => {
        if (!level) return null;
        const amount = formatLevel(formatter, level.curve.currentSample.levelMg);
        return (
          <TouchableCard
            aria-label={`${levelText.title}, ${amount}`}
            onPress={() => router.push('/level')}
            style={{ gap: spacing.xs, paddingBottom: spacing.gap }}
          >
            <Row wrap justify="space-between" style={{ rowGap: 0 }}>
              <Caption>{levelText.title}</Caption>
              <AppText variant="heading">{amount}</AppText>
            </Row>
            <CompactLevelChart curve={level.curve} tickStepDays={tickStepDays} />
          </TouchableCard>
        );
      }}
    </QueryView>
  );
}

/** Draws nothing for a medication without a curve, or without a recent shot. */
export function LevelCard() {
  const { medication } = useProfile();
  const ingredient = medication && findModeledIngredient(medication);
  return ingredient && <IngredientLevelCard key={ingredient} ingredient={ingredient} />;
}
