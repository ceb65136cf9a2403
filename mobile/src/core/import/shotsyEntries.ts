import { isEmptyCell, joinNote, normalizeToken, splitWords, toLookupKey } from './cellText';
import { WEIGHT_KEYS } from './columns';
import type { FileDateTime } from './dateCell';
import type { ValueSource } from './importTypes';
import { resolveTimestamp } from './localTime';
import type { RecordCollector } from './recordCollector';
import { CATALOG, type MedicationForm } from '../catalog/catalog';
import { OTHER_MEDICATION_ID, type MedicationChoice } from '../records/medication';
import { DAILY_METRIC_TYPES, type MetricType } from '../records/metric';
import { INJECTION_SITES, type ShotSite } from '../records/shot';
import { STANDARD_SIDE_EFFECT_KINDS } from '../records/sideEffect';

export interface ShotsyShot {
  source: ValueSource;
  medicationName: string;
  form: MedicationForm;
  doseMg: number;
  dateTime: FileDateTime;
  siteText: string;
  pain: number | null;
  note: string;
}

export interface ShotsySymptom {
  source: ValueSource;
  name: string;
  /** From 1 to 10; 0 is no entry. */
  score: number;
  dateTime: FileDateTime;
}

export interface ShotsyDay {
  shots: ShotsyShot[];
  symptoms: ShotsySymptom[];
  note: ValueSource;
}

export const MAX_SYMPTOM_SCORE = 10;

const METRIC_TYPES_BY_KEY = new Map<string, MetricType>([
  ...WEIGHT_KEYS.map((key) => [key, 'weight'] as const),
  ...DAILY_METRIC_TYPES.map((type) => [type, type] as const),
  ['fibre', 'fiber'],
  ['carbohydrates', 'carbs'],
]);

const KINDS_BY_KEY = new Map<string, string>([
  ...STANDARD_SIDE_EFFECT_KINDS.map((kind) => [toLookupKey(kind), kind] as const),
  ['diarrhoea', 'diarrhea'],
  ['stomach pain', 'abdominal_pain'],
]);

const SITE_PREFIXES_BY_WORD = new Map([
  ['stomach', 'abd'],
  ['abdomen', 'abd'],
  ['belly', 'abd'],
  ['thigh', 'thigh'],
  ['arm', 'arm'],
]);

const ORAL_PATTERN = /\b(?:oral|pills?|tablets?)\b/i;

function toMedicationKey(name: string): string {
  return splitWords(name.replace(ORAL_PATTERN, 'pill')).sort().join(' ');
}

const CATALOG_BY_KEY = new Map(CATALOG.map((entry) => [toMedicationKey(entry.name), entry]));

export function findMetricType(key: string): MetricType | undefined {
  return METRIC_TYPES_BY_KEY.get(key);
}

export function findStandardKind(name: string): string | undefined {
  return KINDS_BY_KEY.get(toLookupKey(name));
}

/** Returns `oral` when `text`, a medication name or a delivery method, names a pill. */
export function detectForm(text: string): MedicationForm {
  return ORAL_PATTERN.test(text) ? 'oral' : 'injection';
}

function matchMedication(name: string, form: MedicationForm): MedicationChoice {
  const plainName = name.replace(ORAL_PATTERN, '');
  const oralEntry =
    form === 'oral' ? CATALOG_BY_KEY.get(toMedicationKey(`${plainName} pill`)) : undefined;
  const entry = oralEntry ?? CATALOG_BY_KEY.get(toMedicationKey(plainName));
  // A pill never matches an injection of the same name, whose label and schedule differ.
  if (entry && (form === 'injection' || entry.form === 'oral')) {
    return { medicationId: entry.id, customName: null, form: entry.form };
  }
  return { medicationId: OTHER_MEDICATION_ID, customName: normalizeToken(name), form };
}

/** A site needs both a region that Pennant has and a side. */
function matchSite(text: string): ShotSite {
  const words = splitWords(text);
  const prefix = words.map((word) => SITE_PREFIXES_BY_WORD.get(word)).find(Boolean);
  const isLeft = words.includes('left');
  if (isLeft === words.includes('right')) return 'none';
  return INJECTION_SITES.find((site) => site === `${prefix}_${isLeft ? 'l' : 'r'}`) ?? 'none';
}

/** Restores Shotsy's title case in a name whose letter case a spreadsheet has made uniform. */
function toCustomKind(name: string): string {
  const token = normalizeToken(name);
  if (token !== token.toUpperCase() && token !== token.toLowerCase()) return token;
  return token.toLowerCase().replace(/(?:^| )\S/g, (initial) => initial.toUpperCase());
}

function addShot(collector: RecordCollector, shot: ShotsyShot, dayNote: string): boolean {
  const medication = matchMedication(shot.medicationName, shot.form);
  const site = medication.form === 'oral' ? 'none' : matchSite(shot.siteText);
  const siteNote = site === 'none' && !isEmptyCell(shot.siteText) ? shot.siteText : '';
  const { epochMs, ...position } = resolveTimestamp(shot.dateTime, collector.options.now);
  return collector.addShot(shot.source, {
    ...medication,
    doseMg: shot.doseMg,
    takenAt: epochMs,
    ...position,
    site,
    pain: shot.pain === null ? null : Math.round(shot.pain),
    note: joinNote([shot.note, siteNote, dayNote]),
  });
}

function addSymptom(collector: RecordCollector, symptom: ShotsySymptom, dayNote: string): boolean {
  if (symptom.score === 0) return false;
  if (symptom.score < 0 || symptom.score > MAX_SYMPTOM_SCORE) {
    collector.skipValue(symptom.source, 'severity_out_of_scale');
    return false;
  }
  const { epochMs, ...position } = resolveTimestamp(symptom.dateTime, collector.options.now);
  return collector.addSideEffect(symptom.source, {
    kind: findStandardKind(symptom.name) ?? toCustomKind(symptom.name),
    severity: Math.ceil(symptom.score / 2),
    occurredAt: epochMs,
    ...position,
    note: joinNote([dayNote]),
  });
}

/** Pennant has no note for a day, so that note joins the day's first shot or side effect. */
export function addShotsyDay(collector: RecordCollector, day: ShotsyDay): void {
  let pendingNote = isEmptyCell(day.note.text) ? '' : day.note.text;
  for (const shot of day.shots) {
    if (addShot(collector, shot, pendingNote)) pendingNote = '';
  }
  for (const symptom of day.symptoms) {
    if (addSymptom(collector, symptom, pendingNote)) pendingNote = '';
  }
  if (pendingNote !== '') collector.skipValue(day.note, 'note_without_entry');
}
