import type { Ingredient } from '@/core/catalog/catalog';
import type { MedicationProfile } from '@/core/catalog/profiles';
import { doseStyles, type RecordStyle } from '@/design/recordStyles';
import type { AccentName } from '@/design/theme';

const INGREDIENT_ACCENTS: Record<Ingredient, AccentName> = {
  semaglutide: 'blue',
  tirzepatide: 'violet',
  dulaglutide: 'teal',
  liraglutide: 'orange',
};

/** The icon shows the form, and medications with the same ingredient share an accent. */
export function getProfileStyle({ form, ingredient }: MedicationProfile): RecordStyle {
  return { icon: doseStyles[form].icon, accent: INGREDIENT_ACCENTS[ingredient] };
}
