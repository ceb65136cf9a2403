import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  findMedicationProfile,
  MEDICATION_PROFILES,
  type MedicationProfile,
} from '@/core/catalog/profiles';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Column, Row } from '@/design/layout';
import { ListCard } from '@/design/List';
import { Screen, ScreenScrollView } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { Sheet } from '@/design/Sheet';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { libraryText } from '@/i18n/library';

import { listFactRows, listTrialRows, type ComparisonRow } from './comparisonRows';
import { Footnote } from './Footnote';
import { ProfileRow } from './ProfileRow';
import { getProfileStyle } from './profileStyle';

const text = libraryText.compare;

/** Returns `firstId`'s profile and the next one that is approved for the same aim. */
function listInitialProfiles(firstId: string | undefined): MedicationProfile[] {
  const first = findMedicationProfile(firstId ?? '');
  const peers = MEDICATION_PROFILES.filter(
    (profile) => profile !== first && profile.aim === (first?.aim ?? 'weight'),
  );
  return (first ? [first, ...peers] : peers).slice(0, 2);
}

function ColumnButton({ profile, onPress }: { profile: MedicationProfile; onPress: () => void }) {
  const { color, tint } = useTheme().accents[getProfileStyle(profile).accent];
  return (
    <Touchable
      aria-label={text.change(profile.name)}
      onPress={onPress}
      style={[styles.columnButton, { backgroundColor: tint }]}
    >
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3}>
        {profile.name}
      </AppText>
      <ChevronDown color={color} size={18} />
    </Touchable>
  );
}

interface ComparisonTableProps {
  rows: ComparisonRow[];
  profiles: MedicationProfile[];
}

function ComparisonTable({ rows, profiles }: ComparisonTableProps) {
  return (
    <ListCard>
      {rows.map(({ label, describe }) => (
        <Column key={label} style={styles.row}>
          <Caption maxFontSizeMultiplier={1.4}>{label}</Caption>
          <Row align="flex-start" gap="md">
            {profiles.map((profile) => {
              const { value, detail = '' } = describe(profile);
              return (
                <Column
                  key={profile.id}
                  fill
                  accessible
                  role="group"
                  aria-label={`${profile.name}: ${value} ${detail}`}
                >
                  <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
                    {value}
                  </AppText>
                  {detail ? <Caption maxFontSizeMultiplier={1.4}>{detail}</Caption> : null}
                </Column>
              );
            })}
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

export function CompareScreen() {
  const formatter = useFormatter();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const currentId = useProfile().medication?.medicationId;
  const [profiles, setProfiles] = useState(() => listInitialProfiles(first ?? currentId));
  const [replacedProfile, setReplacedProfile] = useState<MedicationProfile | null>(null);

  function replaceProfile(replacement: MedicationProfile): void {
    setProfiles(profiles.map((profile) => (profile === replacedProfile ? replacement : profile)));
    setReplacedProfile(null);
  }

  return (
    <Screen title={text.title} isScrollable={false}>
      <Row gap="md" style={styles.header}>
        {profiles.map((profile) => (
          <ColumnButton
            key={profile.id}
            profile={profile}
            onPress={() => setReplacedProfile(profile)}
          />
        ))}
      </Row>
      <ScreenScrollView>
        <ComparisonTable rows={listFactRows(formatter)} profiles={profiles} />
        <SectionHeader title={libraryText.fields.trials} />
        <Banner message={text.note} />
        <ComparisonTable rows={listTrialRows(formatter)} profiles={profiles} />
        <Footnote text={libraryText.notAdvice} />
      </ScreenScrollView>
      {replacedProfile && (
        <Sheet title={text.choose} onClose={() => setReplacedProfile(null)}>
          <ListCard>
            {MEDICATION_PROFILES.filter((profile) => !profiles.includes(profile)).map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                onPress={() => replaceProfile(profile)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  columnButton: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gap,
    borderRadius: radius.pill,
  },
  row: { paddingVertical: spacing.gap, gap: 2 },
});
