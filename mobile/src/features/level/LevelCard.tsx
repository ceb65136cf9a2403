import { router } from 'expo-router';

import type { Ingredient } from '@/core/catalog/catalog';
import { findModeledIngredient } from '@/core/medicationLevel';
import { AppText, Caption } from '@/design/AppText';
import { TouchableCard } from '@/design/Card';
import { Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { levelText } from '@/i18n/level';

import { getCompactLevelView } from './compactLevelView';
import { formatLevel } from './formatLevel';
import { CompactLevelChart } from './LevelChart';
import { useLevelQuery } from './useLevelQuery';

function IngredientLevelCard({ ingredient }: { ingredient: Ingredient }) {
  const formatter = useFormatter();
  const { tickStepDays, span } = getCompactLevelView(ingredient);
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
