import { z } from 'zod/v3';

import { CATALOG, INGREDIENTS, MEDICATION_FORMS, type CatalogMedication } from './catalog';
import labels from './labels.generated.json';
import { doseMgSchema } from '../records/fields';

const catalogMedicationSchema: z.ZodType<CatalogMedication> = z.strictObject({
  id: z.string().regex(/^[a-z_]+$/),
  name: z.string().min(1),
  ingredient: z.enum(INGREDIENTS),
  form: z.enum(MEDICATION_FORMS),
  frequencyDays: z.literal(1).or(z.literal(7)),
  doseStepsMg: z.array(doseMgSchema),
  maxDoseMg: doseMgSchema,
  minimumGapDays: z.literal(2).or(z.literal(3)).nullable(),
  hasLabel: z.boolean(),
  isRanked: z.boolean(),
  summary: z.string().min(1),
});

it.each(CATALOG)('$id matches the catalog schema', (medication) => {
  expect(catalogMedicationSchema.parse(medication)).toEqual(medication);
});

it.each(CATALOG)('$id lists its dose steps in ascending order', ({ doseStepsMg }) => {
  expect(doseStepsMg).toEqual([...doseStepsMg].sort((first, second) => first - second));
});

it('has the same medication ids as the label data', () => {
  expect(CATALOG.map(({ id }) => id).sort()).toEqual(Object.keys(labels).sort());
});
