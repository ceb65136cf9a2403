import type { MedicationForm } from '@/core/catalog/catalog';

import { doseNouns } from './names';

export const medicationText = {
  label: 'Medication',
  change: 'Change medication',
  choose: 'Choose your medication',
  other: 'Other',
  otherDetail: 'Any medication that isn’t listed',
  name: 'Medication name',
  form: 'How you take it',
  forms: { injection: 'Injection', oral: 'Pill' },
  describe: (frequencyDays: number, form: MedicationForm, ingredient: string) =>
    `${frequencyDays === 1 ? 'Daily' : 'Weekly'} ${doseNouns[form]} · ${ingredient}`,
  dose: 'Dose',
  doseInMg: 'Dose in mg',
  otherDose: 'Other dose',
  doseHint: 'In milligrams, as on your prescription. Not syringe units.',
  medicationRequired: 'Choose a medication first.',
  doseRequired: 'Choose or enter your dose.',
  interval: 'Days between doses',
  describeInterval: (dayCount: number) => (dayCount === 1 ? 'Every day' : `Every ${dayCount} days`),
};
