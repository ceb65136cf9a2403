import type { MedicationForm } from '@/core/catalog/catalog';
import { useProfile } from '@/features/runtime/useProfile';

/** Returns the current medication's form; `injection` for a user who has not started. */
export function useDoseForm(): MedicationForm {
  return useProfile().medication?.form ?? 'injection';
}
