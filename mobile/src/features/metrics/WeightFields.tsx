import { weightKgSchema } from '@/core/records/fields';
import type { MetricEntry } from '@/core/records/metric';
import { Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { WeightField } from '@/features/forms/WeightField';
import { createWeightInput } from '@/features/forms/weightInput';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { describeWeightChange, metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

import { loadWeightDay } from './loadMetricDay';
import { MetricDateCard } from './MetricDateCard';
import type { MetricForm } from './useMetricForm';
import { WeightChangeBadge } from './WeightChangeBadge';
import { WeightRuler } from './WeightRuler';

/** Where the ruler rests for a user without any weight. It is never saved by itself. */
const DEFAULT_RULER_WEIGHT_KG = 90;

const text = metricsText.weight;

interface WeightFieldsProps {
  form: MetricForm;
  editedEntry: MetricEntry | null;
}

export function WeightFields({ form, editedEntry }: WeightFieldsProps) {
  const formatter = useFormatter();
  const today = useToday();
  const { weightUnit, startWeightKg } = useProfile();
  const { date, weight } = form.values;
  const { data } = useRecordQuery({
    key: ['weightDay', date, form.entryId],
    recordKinds: ['weights'],
    keepsPreviousData: true,
    load: (db) => loadWeightDay(db, date, form.entryId),
  });
  const precedingWeight = data?.precedingWeight;
  const replacedWeightKg = data?.replacedWeightKg;
  const validWeightKg = weightKgSchema.safeParse(weight.weightKg).data;
  const restingWeightKg =
    replacedWeightKg ?? precedingWeight?.weightKg ?? startWeightKg ?? DEFAULT_RULER_WEIGHT_KG;
  const change =
    precedingWeight && validWeightKg
      ? describeWeightChange(formatter, validWeightKg - precedingWeight.weightKg, weightUnit)
      : null;

  return (
    <>
      <Card>
        <WeightField
          label={metricNames.weight}
          unit={weightUnit}
          value={weight}
          hint={
            replacedWeightKg
              ? text.replaces(formatter.formatWeight(replacedWeightKg, weightUnit))
              : undefined
          }
          error={form.getError('value')}
          isLarge
          autoFocus={!editedEntry}
          onChange={(input) => form.updateValues({ weight: input })}
        />
        <WeightRuler
          weightKg={validWeightKg ?? restingWeightKg}
          unit={weightUnit}
          onChange={(weightKg) =>
            form.updateValues({ weight: createWeightInput(formatter, weightKg, weightUnit) })
          }
        />
        <Column align="center" gap="sm">
          {change ? (
            <WeightChangeBadge
              direction={change.direction}
              label={text.sinceLastEntry(change.label)}
            />
          ) : (
            <Badge label={text.rulerHint} accent="slate" />
          )}
          {precedingWeight && (
            <Caption align="center">
              {text.lastEntry(
                formatter.formatWeight(precedingWeight.weightKg, weightUnit),
                formatter.formatRelativeDate(precedingWeight.date, today),
              )}
            </Caption>
          )}
        </Column>
      </Card>
      <MetricDateCard form={form} />
    </>
  );
}
