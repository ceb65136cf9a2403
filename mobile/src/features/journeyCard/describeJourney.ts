import type { IsoDate } from '@/core/dates';
import { getMedicationName, isSameMedication } from '@/core/records/medication';
import type { Profile } from '@/core/records/profile';
import { getTreatmentWeek } from '@/core/treatmentWeek';
import type { Formatter } from '@/i18n/formatter';
import { journeyCardText as text } from '@/i18n/journeyCard';
import { capitalizeText } from '@/i18n/names';

import type { Journey } from './loadJourneyCard';

export interface JourneyStat {
  label: string;
  value: string;
}

/** The start date is the first shot's, so after a switch it must not follow the current name. */
function describeTreatment({ firstShot }: Journey, profile: Profile, formatter: Formatter): string {
  const { medication, doseMg } = profile;
  const started =
    firstShot && text.started(formatter.formatDate(firstShot.localDate, 'monthDayYear'));
  if (!medication || doseMg === null) return started ? capitalizeText(started) : text.notStarted;

  const name = getMedicationName(medication);
  const dose = formatter.formatDose(doseMg);
  if (!started) return `${name} · ${dose}`;
  return isSameMedication(firstShot, medication)
    ? `${name} · ${started} · ${text.now(dose)}`
    : `${capitalizeText(started)} · ${text.now(`${name} ${dose}`)}`;
}

/** Leads with the weight change, or with the time on medication when there is none. */
function getHeadline(journey: Journey, profile: Profile, formatter: Formatter, today: IsoDate) {
  const { weightChange, firstShot } = journey;
  if (weightChange) return formatter.formatWeightChange(weightChange.changeKg, profile.weightUnit);
  if (!firstShot) return text.firstDay;
  return text.weekNumber(getTreatmentWeek(firstShot.localDate, today));
}

const MIN_STAT_COUNT = 3;

/** A weight that the user has not set or logged is left out, and dose figures fill the row. */
function listStats(journey: Journey, profile: Profile, formatter: Formatter): JourneyStat[] {
  const weightStats = [
    { label: text.startWeight, weightKg: journey.startWeightKg },
    { label: text.currentWeight, weightKg: journey.currentWeightKg },
    { label: text.targetWeight, weightKg: journey.targetWeightKg },
  ].flatMap(({ label, weightKg }) =>
    weightKg === null ? [] : { label, value: formatter.formatWeight(weightKg, profile.weightUnit) },
  );
  const form = profile.medication?.form ?? 'injection';
  const hasOneForm = (journey.firstShot?.form ?? form) === form;
  const label = text.doseCounts[hasOneForm ? form : 'mixed'];
  const stats = [...weightStats, { label, value: formatter.formatNumber(journey.shotCount) }];
  if (stats.length < MIN_STAT_COUNT && profile.doseMg !== null) {
    stats.push({ label: text.dose, value: formatter.formatDose(profile.doseMg) });
  }
  if (stats.length < MIN_STAT_COUNT && journey.newestShot) {
    const value = formatter.formatDate(journey.newestShot.localDate, 'monthDayYear');
    stats.push({ label: text.lastDose, value });
  }
  return stats;
}

export function describeJourney(
  journey: Journey,
  profile: Profile,
  formatter: Formatter,
  today: IsoDate,
) {
  return {
    treatment: describeTreatment(journey, profile, formatter),
    headline: getHeadline(journey, profile, formatter, today),
    stats: listStats(journey, profile, formatter),
  };
}
