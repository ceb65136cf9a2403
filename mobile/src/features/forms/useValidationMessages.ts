import { useMemo } from 'react';

import type { WeightUnit } from '@/core/units';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { createValidationMessages } from '@/i18n/validation';

/** Weight limits are stated in `weightUnit`, which defaults to the profile's. */
export function useValidationMessages(weightUnit?: WeightUnit) {
  const formatter = useFormatter();
  const profile = useProfile();
  const unit = weightUnit ?? profile.weightUnit;
  return useMemo(() => createValidationMessages(formatter, unit), [formatter, unit]);
}
