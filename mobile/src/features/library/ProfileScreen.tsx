import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findMedicationProfile, type MedicationProfile } from '@/core/catalog/profiles';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { IconBadge } from '@/design/IconBadge';
import { IconButton } from '@/design/IconButton';
import { Column, Divider, Row } from '@/design/layout';
import { Screen, ScreenScrollView } from '@/design/Screen';
import { SegmentedControl } from '@/design/SegmentedControl';
import { spacing } from '@/design/tokens';
import { libraryText } from '@/i18n/library';
import { capitalizeText } from '@/i18n/names';

import { Footnote } from './Footnote';
import { MarkdownText } from './MarkdownText';
import { ProfileDosing } from './ProfileDosing';
import { SideEffectsSection, TrialsSection } from './ProfileEvidence';
import { getProfileStyle } from './profileStyle';
import { ProfileWarnings } from './ProfileWarnings';
import { SectionCard } from './SectionCard';
import { useLabelRefresh } from './useLabelRefresh';

const SECTIONS = ['overview', 'dosing', 'warnings'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_OPTIONS = SECTIONS.map((value) => ({ value, label: libraryText.sections[value] }));

function SummaryCard({ profile }: { profile: MedicationProfile }) {
  const { fields } = libraryText;
  const facts = [
    [fields.ingredient, capitalizeText(profile.ingredient)],
    [fields.form, libraryText.formNames[profile.form]],
    [fields.frequency, libraryText.frequency(profile.frequencyDays)],
    [fields.maker, profile.maker],
  ];
  return (
    <Card>
      <Row gap="gap">
        <IconBadge {...getProfileStyle(profile)} size={52} />
        <Column fill>
          <AppText variant="title">{profile.name}</AppText>
          <Caption>{libraryText.aimNames[profile.aim]}</Caption>
        </Column>
      </Row>
      <AppText>{profile.summary}</AppText>
      <Divider />
      <Row wrap gap="gap" align="flex-start">
        {facts.map(([label, value]) => (
          <Column key={label} accessible style={styles.fact}>
            <Caption>{label}</Caption>
            <AppText variant="bodyStrong">{value}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ProfileContent({ profile }: { profile: MedicationProfile }) {
  const [section, setSection] = useState<Section>('overview');
  useLabelRefresh();
  return (
    <>
      <Column style={styles.sections}>
        <SegmentedControl
          label={libraryText.section}
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </Column>
      <ScreenScrollView key={section}>
        {section === 'overview' && (
          <>
            <SummaryCard profile={profile} />
            <Banner
              tone="warning"
              message={libraryText.boxedWarning}
              actions={[{ label: libraryText.readWarnings, onPress: () => setSection('warnings') }]}
            />
            <SectionCard icon={Target} accent="green" title={libraryText.fields.overview}>
              <MarkdownText text={profile.overview} />
            </SectionCard>
            <SideEffectsSection profile={profile} />
            <TrialsSection profile={profile} />
          </>
        )}
        {section === 'dosing' && <ProfileDosing profile={profile} />}
        {section === 'warnings' && <ProfileWarnings medicationId={profile.id} />}
        <Footnote text={libraryText.notAdvice} />
      </ScreenScrollView>
    </>
  );
}

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = findMedicationProfile(id);
  if (!profile) {
    const { title, message, action } = libraryText.missing;
    return (
      <Screen title={libraryText.title}>
        <EmptyState
          icon={BookOpen}
          title={title}
          message={message}
          action={{ label: action, onPress: () => router.replace('/library') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={profile.name}
      isScrollable={false}
      actions={
        <IconButton
          icon={Columns2}
          label={libraryText.compare.open}
          onPress={() => router.navigate({ pathname: '/library/compare', params: { first: id } })}
        />
      }
    >
      <ProfileContent profile={profile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  fact: { minWidth: '45%', flexGrow: 1 },
});
