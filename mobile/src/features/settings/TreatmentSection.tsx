import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import List from 'lucide-react-native/icons/list';
import Package from 'lucide-react-native/icons/package';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { getMedicationName } from '@/core/records/medication';
import { ListCard, ListRow } from '@/design/List';
import { doseStyles } from '@/design/recordStyles';
import { SectionHeader } from '@/design/SectionHeader';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { settingsText as text } from '@/i18n/settings';
import { shotsText } from '@/i18n/shots';

export function TreatmentSection() {
  const { formatClockTime, formatDose } = useFormatter();
  const { medication, doseMg, excludedSites, reminderTime, areRemindersPaused } = useProfile();
  const doseForm = useDoseForm();
  const medicationSummary =
    medication && doseMg !== null
      ? `${getMedicationName(medication)} · ${formatDose(doseMg)}`
      : text.medication.notStarted;

  return (
    <>
      <SectionHeader title={text.sections.treatment} />
      <ListCard>
        <ListRow
          {...doseStyles[doseForm]}
          title={text.medication.title}
          subtitle={medicationSummary}
          onPress={() => router.push('/settings/medication')}
        />
        <ListRow
          icon={BellRing}
          accent="amber"
          title={text.schedule.title}
          subtitle={
            areRemindersPaused
              ? text.schedule.paused
              : text.schedule.describe(formatClockTime(reminderTime))
          }
          onPress={() => router.push('/schedule')}
        />
        <ListRow
          icon={List}
          accent="indigo"
          title={shotsText.history.title(doseForm)}
          onPress={() => router.push('/shots')}
        />
        {medication && (
          <ListRow
            icon={ChartSpline}
            accent="violet"
            title={text.level}
            onPress={() => router.push('/level')}
          />
        )}
        <ListRow
          icon={Package}
          accent="teal"
          title={text.supply.title}
          subtitle={text.supply.detail}
          onPress={() => router.push('/supply')}
        />
        {doseForm === 'injection' && (
          <ListRow
            icon={PersonStanding}
            accent="sky"
            title={text.sites.title}
            subtitle={text.sites.describe(excludedSites.length)}
            onPress={() => router.push('/settings/sites')}
          />
        )}
        <ListRow
          icon={ShieldAlert}
          accent="rose"
          title={text.safety.title}
          subtitle={text.safety.detail}
          onPress={() => router.push('/safety')}
        />
      </ListCard>
    </>
  );
}
