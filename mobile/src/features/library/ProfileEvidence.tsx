import FlaskConical from 'lucide-react-native/icons/flask-conical';

import type { MedicationProfile, WeightTrial } from '@/core/catalog/profiles';
import { AppText, Caption } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { sideEffectStyle } from '@/design/recordStyles';
import type { AccentName } from '@/design/theme';
import { useFormatter } from '@/features/runtime/useAppContext';
import { libraryText } from '@/i18n/library';
import { getSideEffectName } from '@/i18n/names';

import { SectionCard } from './SectionCard';

/** The weight loss that fills a bar. It exceeds every trial's result. */
const FULL_LOSS_PERCENT = 25;

interface PercentBarProps {
  label: string;
  percent: number;
  fullPercent?: number;
  detail?: string;
  accent: AccentName;
}

function PercentBar({ label, percent, fullPercent = 100, detail, accent }: PercentBarProps) {
  const { formatNumber } = useFormatter();
  return (
    <Column accessible gap="xs">
      <Row align="flex-start">
        <Row fill wrap justify="space-between" style={{ rowGap: 0 }}>
          <AppText>{label}</AppText>
          {detail ? <Caption>{detail}</Caption> : null}
        </Row>
        <AppText variant="heading">{libraryText.percent(formatNumber(percent))}</AppText>
      </Row>
      <ProgressBar fraction={percent / fullPercent} accent={accent} />
    </Column>
  );
}

export function SideEffectsSection({ profile }: { profile: MedicationProfile }) {
  const { formatDose, formatNumber } = useFormatter();
  return (
    <SectionCard {...sideEffectStyle} title={libraryText.fields.sideEffects}>
      <Caption>{libraryText.sideEffectNote(formatDose(profile.sideEffectDoseMg))}</Caption>
      {profile.sideEffects.map(({ kind, percent, placeboPercent }) => (
        <PercentBar
          key={kind}
          label={getSideEffectName(kind)}
          percent={percent}
          detail={libraryText.placeboRate(libraryText.percent(formatNumber(placeboPercent)))}
          accent={sideEffectStyle.accent}
        />
      ))}
      {profile.otherSideEffects ? <Caption>{profile.otherSideEffects}</Caption> : null}
    </SectionCard>
  );
}

function TrialBars({ trial }: { trial: WeightTrial }) {
  const { formatDose } = useFormatter();
  return (
    <>
      <AppText variant="label">{libraryText.trialName(trial.name, trial.weekCount)}</AppText>
      {trial.results.map(({ doseMg, lossPercent }) => (
        <PercentBar
          key={doseMg}
          label={formatDose(doseMg)}
          percent={lossPercent}
          fullPercent={FULL_LOSS_PERCENT}
          accent="teal"
        />
      ))}
      <PercentBar
        label={libraryText.placebo}
        percent={trial.placeboLossPercent}
        fullPercent={FULL_LOSS_PERCENT}
        accent="slate"
      />
    </>
  );
}

export function TrialsSection({ profile }: { profile: MedicationProfile }) {
  return (
    <SectionCard icon={FlaskConical} accent="teal" title={libraryText.fields.trials}>
      {profile.trials.length === 0 ? (
        <AppText>{libraryText.noTrials}</AppText>
      ) : (
        <Caption>{libraryText.trialNote}</Caption>
      )}
      {profile.trials.map((trial) => (
        <TrialBars key={trial.name} trial={trial} />
      ))}
      {profile.trialNote ? <Caption>{profile.trialNote}</Caption> : null}
    </SectionCard>
  );
}
