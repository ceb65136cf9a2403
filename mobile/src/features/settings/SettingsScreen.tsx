import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ListCard, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { SegmentedControl } from '@/design/SegmentedControl';
import { AppLockRow } from '@/features/appLock/AppLockRow';
import { useLastBackupLabel } from '@/features/backup/useLastBackupLabel';
import { SubscriptionCard } from '@/features/plus/SubscriptionCard';
import { UnitFields } from '@/features/profile/UnitFields';
import { updateProfile } from '@/features/profile/updateProfile';
import { runAction } from '@/features/runtime/actions';
import { THEME_PREFERENCES } from '@/features/runtime/settingsStore';
import { useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { privacyDocument, termsDocument } from '@/i18n/legal';
import { settingsText as text } from '@/i18n/settings';

import { TreatmentSection } from './TreatmentSection';

function WeightSection() {
  const context = useAppContext();
  const profile = useProfile();
  const { startWeightKg, weightUnit } = profile;
  return (
    <>
      <SectionHeader title={text.sections.body} />
      <ListCard>
        <ListRow
          {...metricStyles.weight}
          title={text.startWeight.title}
          subtitle={
            startWeightKg === null
              ? text.notSet
              : context.formatter.formatWeight(startWeightKg, weightUnit)
          }
          onPress={() => router.push('/settings/start-weight')}
        />
        <ListRow
          icon={Flag}
          title={text.goals.title}
          subtitle={text.goals.detail}
          onPress={() => router.push('/goals')}
        />
      </ListCard>
      <Card>
        <UnitFields
          units={profile}
          onChange={(changes) => runAction(context, () => updateProfile(context, changes))}
        />
      </Card>
    </>
  );
}

function AppSection() {
  const context = useAppContext();
  const { updateSettings } = context.settingsStore.getState();
  return (
    <>
      <SectionHeader title={text.sections.app} />
      <Card>
        <Caption aria-hidden>{text.theme.label}</Caption>
        <SegmentedControl
          label={text.theme.label}
          options={THEME_PREFERENCES.map((value) => ({ value, label: text.theme[value] }))}
          value={useSetting('theme')}
          onChange={(theme) => runAction(context, () => updateSettings({ theme }))}
        />
      </Card>
      <ListCard>
        <AppLockRow />
      </ListCard>
    </>
  );
}

function DataSection() {
  const lastBackupLabel = useLastBackupLabel();
  return (
    <>
      <SectionHeader title={text.sections.data} />
      <ListCard>
        <ListRow
          icon={Archive}
          title={text.backup.title}
          subtitle={lastBackupLabel ? text.backup.last(lastBackupLabel) : text.backup.never}
          onPress={() => router.push('/settings/data')}
        />
        <ListRow
          icon={FileInput}
          accent="teal"
          title={text.import.title}
          subtitle={text.import.detail}
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon={Trash}
          accent="rose"
          title={text.deleteAll}
          onPress={() => router.push('/settings/delete')}
        />
      </ListCard>
    </>
  );
}

function AboutSection() {
  return (
    <>
      <SectionHeader title={text.sections.about} />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          accent="green"
          title={privacyDocument.title}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon={FileText}
          accent="slate"
          title={termsDocument.title}
          onPress={() => router.push('/terms')}
        />
        <ListRow
          icon={Info}
          accent="slate"
          title={text.about.title}
          onPress={() => router.push('/settings/about')}
        />
      </ListCard>
    </>
  );
}

export function SettingsScreen() {
  return (
    <Screen title={text.title}>
      <SubscriptionCard />
      <TreatmentSection />
      <WeightSection />
      <AppSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
