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
function describeTreatment(journey: Journey, profile: Profile, formatter: Formatter): string {
  const { medication, doseMg } = profile;
  const [firstPeriod] = journey.dosePeriods;
  const started =
    firstPeriod && text.started(formatter.formatDate(firstPeriod.firstShotDate, 'monthDayYear'));
  if (!medication || doseMg === null) return started ? capitalizeText(started) : text.notStarted;

  const name = getMedicationName(medication);
  const dose = formatter.formatDose(doseMg);
  if (!started) return `${name} · ${dose}`;
  return isSameMedication(firstPeriod.medication, medication)
    ? `${name} · ${started} · ${text.now(dose)}`
    : `${capitalizeText(started)} · ${text.now(`${name} ${dose}`)}`;
}

/** Leads with the weight change, or with the time on medication when there is none. */
function getHeadline(journey: Journey, profile: Profile, formatter: Formatter, today: IsoDate) {
  const { weightChange } = journey;
  const [firstPeriod] = journey.dosePeriods;
  if (weightChange) return formatter.formatWeightChange(weightChange.changeKg, profile.weightUnit);
  if (!firstPeriod) return text.firstDay;
  return text.weekNumber(getTreatmentWeek(firstPeriod.firstShotDate, today));
}

/** Says shots or pills only when every logged dose has that form. */
function getDoseCountLabel({ dosePeriods }: Journey, profile: Profile): string {
  const form = (dosePeriods[0] ?? profile).medication?.form;
  const hasOneForm = form && dosePeriods.every(({ medication }) => medication.form === form);
  return text.doseCounts[hasOneForm ? form : 'mixed'];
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
  const label = getDoseCountLabel(journey, profile);
  const stats = [...weightStats, { label, value: formatter.formatNumber(journey.shotCount) }];
  const lastPeriod = journey.dosePeriods.at(-1);
  if (stats.length < MIN_STAT_COUNT && profile.doseMg !== null) {
    stats.push({ label: text.dose, value: formatter.formatDose(profile.doseMg) });
  }
  if (stats.length < MIN_STAT_COUNT && lastPeriod) {
    const value = formatter.formatDate(lastPeriod.lastShotDate, 'monthDayYear');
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
