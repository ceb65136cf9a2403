import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { MedicationProfile } from '@/core/catalog/profiles';
import { AppText } from '@/design/AppText';
import { Row } from '@/design/layout';
import { doseStyles } from '@/design/recordStyles';
import { DoseBadge } from '@/features/shots/DoseBadge';
import { libraryText } from '@/i18n/library';
import { missedDoseText } from '@/i18n/missedDose';

import { MarkdownText } from './MarkdownText';
import { SectionCard } from './SectionCard';

const { fields } = libraryText;

export function ProfileDosing({ profile }: { profile: MedicationProfile }) {
  const stepNote = libraryText.doseStepNote(libraryText.stepLength(profile.minimumStepDays));
  const missedDoseRules = profile.missedDoseRules.map(
    (rule) => missedDoseText.describeGuidance(rule, profile.name).message,
  );
  return (
    <>
      <SectionCard icon={TrendingUp} accent="violet" title={fields.doseSteps}>
        <Row wrap>
          {profile.doseStepsMg.map((doseMg) => (
            <DoseBadge key={doseMg} medicationId={profile.id} doseMg={doseMg} />
          ))}
        </Row>
        <AppText>{`${profile.maintenance} ${stepNote}`}</AppText>
      </SectionCard>
      <SectionCard {...doseStyles[profile.form]} title={fields.instructions}>
        <AppText>{libraryText.instructions[profile.form]}</AppText>
        {profile.ingredient === 'tirzepatide' && <AppText>{libraryText.armHelp}</AppText>}
      </SectionCard>
      <SectionCard icon={CalendarClock} accent="amber" title={fields.missedDose}>
        {missedDoseRules.map((rule) => (
          <AppText key={rule}>{rule}</AppText>
        ))}
      </SectionCard>
      <SectionCard icon={Thermometer} accent="sky" title={fields.storage}>
        <MarkdownText text={profile.storage} />
      </SectionCard>
    </>
  );
}
