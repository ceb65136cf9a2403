import { useState } from 'react';

import { weightKgSchema } from '@/core/records/fields';
import { goalSchema } from '@/core/records/goal';
import { DAILY_METRIC_TYPES } from '@/core/records/metric';
import { getFieldErrors } from '@/core/validation';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { SectionHeader } from '@/design/SectionHeader';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useForm } from '@/features/forms/useForm';
import { WeightField } from '@/features/forms/WeightField';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { goalsText } from '@/i18n/goals';

import { DailyTargetField } from './DailyTargetField';
import { createGoalFormValues, toGoal } from './goalFormValues';
import { GoalPreview } from './GoalPreview';
import { loadGoals, type Goals } from './loadGoals';
import { saveGoal } from './saveGoal';

function GoalsForm({ goals }: { goals: Goals }) {
  const context = useAppContext();
  const profile = useProfile();
  const [createdAt] = useState(() => goals.goal?.createdAt ?? context.clock.now().getTime());
  const form = useForm({
    initialValues: createGoalFormValues(goals.goal, context.formatter, profile),
    validate: (values) => getFieldErrors(goalSchema, toGoal(values, createdAt)),
    save: (values) => saveGoal(context, toGoal(values, createdAt)).then(() => true),
  });
  const validTargetKg = weightKgSchema.safeParse(form.values.targetWeight.weightKg).data;

  return (
    <FormScreen title={goalsText.title} form={form} saveLabel={goalsText.save}>
      <Card>
        <WeightField
          label={goalsText.targetWeight}
          unit={profile.weightUnit}
          value={form.values.targetWeight}
          onChange={(targetWeight) => form.updateValues({ targetWeight })}
          hint={validTargetKg === undefined ? goalsText.targetWeightHint : undefined}
          error={form.getError('targetWeightKg')}
        />
        {validTargetKg !== undefined && (
          <GoalPreview goals={goals} targetWeightKg={validTargetKg} />
        )}
      </Card>
      <SectionHeader title={goalsText.dailyTargets} />
      <Card>
        <Caption>{goalsText.dailyTargetsHint}</Caption>
        {DAILY_METRIC_TYPES.map((type) => (
          <DailyTargetField
            key={type}
            type={type}
            text={form.values[type]?.text ?? ''}
            error={form.getError(`dailyTargets.${type}`)}
            onChange={form.updateValues}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function GoalsScreen() {
  const today = useToday();
  // The key omits `today`: a new key at midnight would unmount the form and lose typed values.
  const query = useRecordQuery({
    key: ['goalsForm'],
    recordKinds: [],
    load: (db) => loadGoals(db, today),
  });
  return (
    <FormLoader title={goalsText.title} query={query}>
      {(goals) => <GoalsForm goals={goals} />}
    </FormLoader>
  );
}
