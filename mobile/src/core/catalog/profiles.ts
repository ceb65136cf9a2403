import type { MissedDoseGuidance } from '../missedDose';
import { CATALOG, type CatalogMedication } from './catalog';
import profileFacts from './profiles.json';
import type { QuizOption } from '../records/quizResult';
import type { StandardSideEffectKind } from '../records/sideEffect';

export const TREATMENT_AIMS = ['weight', 'diabetes'] as const;
export type TreatmentAim = (typeof TREATMENT_AIMS)[number];

export interface WeightTrial {
  name: string;
  weekCount: number;
  /** Mean loss of body weight at each tested dose, lowest dose first. */
  results: { doseMg: number; lossPercent: number }[];
  placeboLossPercent: number;
}

/** What the US label states beyond the catalog entry. `overview` and `storage` are Markdown. */
interface ProfileFacts {
  id: string;
  maker: string;
  aim: TreatmentAim;
  /** Further approved uses, for people who have the condition of `aim`. */
  conditions: QuizOption<'conditions'>[];
  /** The shortest time at one dose step. */
  minimumStepDays: number;
  overview: string;
  maintenance: string;
  storage: string;
  /** The cases whose guidance together states the label's whole missed-dose rule. */
  missedDoseRules: MissedDoseGuidance[];
  /** The dose at which `sideEffects` were measured. */
  sideEffectDoseMg: number;
  /** Most common first. */
  sideEffects: { kind: StandardSideEffectKind; percent: number; placeboPercent: number }[];
  otherSideEffects: string | null;
  /** Trials in people without diabetes; empty unless `aim` is `weight`. */
  trials: WeightTrial[];
  trialNote: string | null;
}

export type MedicationProfile = CatalogMedication & ProfileFacts;

/** The medications that the library describes and the quiz ranks, in catalog order. */
export const MEDICATION_PROFILES: readonly MedicationProfile[] = CATALOG.flatMap((medication) => {
  const facts = (profileFacts as ProfileFacts[]).find(({ id }) => id === medication.id);
  return facts ? [{ ...medication, ...facts }] : [];
});

export function findMedicationProfile(medicationId: string): MedicationProfile | undefined {
  return MEDICATION_PROFILES.find((profile) => profile.id === medicationId);
}
