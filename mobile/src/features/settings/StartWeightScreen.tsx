import { useState } from 'react';

import { Card } from '@/design/Card';
import { FormScreen } from '@/features/forms/FormScreen';
import { useForm } from '@/features/forms/useForm';
import { WeightField } from '@/features/forms/WeightField';
import { createWeightInput } from '@/features/forms/weightInput';
import { validateStartWeight } from '@/features/profile/startWeight';
import { updateProfile } from '@/features/profile/updateProfile';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { settingsText } from '@/i18n/settings';

const text = settingsText.startWeight;

export function StartWeightScreen() {
  const context = useAppContext();
  const { startWeightKg, weightUnit } = useProfile();
  const [initialValues] = useState(() =>
    createWeightInput(context.formatter, startWeightKg, weightUnit),
  );
  const form = useForm({
    initialValues,
    validate: ({ weightKg }) => validateStartWeight(weightKg),
    async save({ weightKg }) {
      await updateProfile(context, { startWeightKg: weightKg });
      context.showToast({ message: settingsText.saved });
      return true;
    },
  });
  return (
    <FormScreen title={text.title} form={form}>
      <Card>
        <WeightField
          label={text.title}
          unit={weightUnit}
          hint={text.hint}
          value={form.values}
          error={form.getError('startWeightKg')}
          onChange={form.updateValues}
        />
      </Card>
    </FormScreen>
  );
}
