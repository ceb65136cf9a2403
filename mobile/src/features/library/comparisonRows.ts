import type { MedicationProfile } from '@/core/catalog/profiles';
import type { StandardSideEffectKind } from '@/core/records/sideEffect';
import type { Formatter } from '@/i18n/formatter';
import { libraryText } from '@/i18n/library';
import { capitalizeText, getSideEffectName } from '@/i18n/names';

export interface ComparisonRow {
  label: string;
  describe: (profile: MedicationProfile) => { value: string; detail?: string };
}

const COMPARED_SIDE_EFFECTS: StandardSideEffectKind[] = [
  'nausea',
  'vomiting',
  'diarrhea',
  'constipation',
];

const { fields, compare: text } = libraryText;

function createRow(label: string, getValue: (profile: MedicationProfile) => string): ComparisonRow {
  return { label, describe: (profile) => ({ value: getValue(profile) }) };
}

export function listFactRows({ formatDose, formatNumber }: Formatter): ComparisonRow[] {
  return [
    createRow(fields.ingredient, ({ ingredient }) => capitalizeText(ingredient)),
    createRow(fields.regimen, libraryText.regimen),
    createRow(fields.aim, ({ aim }) => libraryText.aimNames[aim]),
    createRow(
      fields.conditions,
      ({ conditions }) =>
        conditions.map((condition) => libraryText.conditionNames[condition]).join(', ') ||
        text.none,
    ),
    createRow(fields.doseRange, ({ doseStepsMg, maxDoseMg }) =>
      text.doseRange(formatNumber(Math.min(...doseStepsMg), 2), formatDose(maxDoseMg)),
    ),
    createRow(fields.stepLength, ({ minimumStepDays }) => libraryText.stepLength(minimumStepDays)),
    createRow(fields.maker, ({ maker }) => maker),
  ];
}

/** Weight loss is that of the highest tested dose. Each figure names its dose and its placebo. */
export function listTrialRows({ formatDose, formatNumber }: Formatter): ComparisonRow[] {
  const formatPercent = (percent: number) => libraryText.percent(formatNumber(percent));
  const weightLossRow: ComparisonRow = {
    label: fields.weightLoss,
    describe({ trials }) {
      const trial = trials.at(-1);
      const result = trial?.results.at(-1);
      if (!trial || !result) return { value: text.notApproved };
      const placebo = formatPercent(trial.placeboLossPercent);
      return {
        value: formatPercent(result.lossPercent),
        detail: text.trialDetail(formatDose(result.doseMg), trial.weekCount, placebo),
      };
    },
  };
  const sideEffectRows = COMPARED_SIDE_EFFECTS.map<ComparisonRow>((kind) => ({
    label: getSideEffectName(kind),
    describe({ sideEffects, sideEffectDoseMg }) {
      const rate = sideEffects.find((sideEffect) => sideEffect.kind === kind);
      if (!rate) return { value: text.notListed };
      return {
        value: formatPercent(rate.percent),
        detail: text.rateDetail(formatDose(sideEffectDoseMg), formatPercent(rate.placeboPercent)),
      };
    },
  }));
  return [weightLossRow, ...sideEffectRows];
}
