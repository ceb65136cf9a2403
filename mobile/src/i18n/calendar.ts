import type { CalendarMarker } from '@/core/calendar';
import type { MedicationForm } from '@/core/catalog/catalog';

import { capitalizeText, doseNouns } from './names';
import { pluralize } from './plural';

export const calendarText = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  goToToday: 'Go to today',
  markerNames: (form: MedicationForm): Record<CalendarMarker, string> => ({
    shot: capitalizeText(doseNouns[form]),
    metric: 'Metric',
    sideEffect: 'Side effect',
    predicted: 'Predicted',
  }),
  predictedDose: (form: MedicationForm) => `Predicted ${doseNouns[form]}`,
  add: '+ Add',
  addLabel: 'Add to this day',
  addTitle: (date: string) => `Add to ${date}`,
  otherMetric: 'Water, food or activity',
  entryCount: (entryCount: number) => pluralize(entryCount, 'entry', 'entries'),
  emptyDay: {
    title: 'Nothing logged',
    message: 'Add a dose, your weight, a metric or a side effect for this day.',
    action: 'Add an entry for this day',
  },
  futureDay: {
    title: 'Nothing predicted',
    message: 'You can add entries once this day arrives.',
  },
};
