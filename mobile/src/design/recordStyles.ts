import Activity from 'lucide-react-native/icons/activity';
import Beef from 'lucide-react-native/icons/beef';
import Camera from 'lucide-react-native/icons/camera';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Nut from 'lucide-react-native/icons/nut';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Wheat from 'lucide-react-native/icons/wheat';

import { findCatalogMedication, type MedicationForm } from '@/core/catalog/catalog';
import type { MetricType } from '@/core/records/metric';

import type { Icon } from './icon';
import type { AccentName } from './theme';

/** The icon and accent that identify one kind of record on every screen. */
export interface RecordStyle {
  icon: Icon;
  accent: AccentName;
}

export const metricStyles: Record<MetricType, RecordStyle> = {
  weight: { icon: Scale, accent: 'violet' },
  water: { icon: Droplet, accent: 'sky' },
  protein: { icon: Beef, accent: 'orange' },
  calories: { icon: Flame, accent: 'pink' },
  fiber: { icon: Leaf, accent: 'green' },
  exercise: { icon: Dumbbell, accent: 'indigo' },
  steps: { icon: Footprints, accent: 'teal' },
  carbs: { icon: Wheat, accent: 'amber' },
  fat: { icon: Nut, accent: 'lime' },
};

export const doseStyles: Record<MedicationForm, RecordStyle> = {
  injection: { icon: Syringe, accent: 'blue' },
  oral: { icon: Pill, accent: 'blue' },
};

export const sideEffectStyle: RecordStyle = { icon: Activity, accent: 'rose' };

export const photoStyle: RecordStyle = { icon: Camera, accent: 'teal' };

const DOSE_ACCENTS: readonly AccentName[] = ['slate', 'violet', 'teal', 'pink', 'amber', 'indigo'];

/** Color bands for a medication without dose steps. They carry no medical meaning. */
const GENERIC_BANDS_MG = [0.25, 0.5, 1, 1.5, 2, 2.5, 4, 5, 7.5, 8, 10, 12.5, 15];

/** Returns the accent of the first dose step at or above `doseMg`. */
export function getDoseAccentName(medicationId: string, doseMg: number): AccentName {
  const doseStepsMg = findCatalogMedication(medicationId)?.doseStepsMg ?? [];
  const bandsMg = doseStepsMg.length > 0 ? doseStepsMg : GENERIC_BANDS_MG;
  const bandIndex = bandsMg.filter((bandMg) => bandMg < doseMg).length;
  return DOSE_ACCENTS[bandIndex % DOSE_ACCENTS.length] ?? 'slate';
}
