import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/design/IconButton';
import { LoadingCard } from '@/design/QueryView';
import { Screen, ScreenScrollView } from '@/design/Screen';
import { SegmentedControl } from '@/design/SegmentedControl';
import { spacing } from '@/design/tokens';
import { PhotosSection } from '@/features/photos/PhotosSection';
import { useEntitlement } from '@/features/plus/useEntitlement';
import { ResultsSection } from '@/features/results/ResultsSection';
import { TimelineSection } from '@/features/timeline/TimelineSection';
import { WeekSection } from '@/features/week/WeekSection';
import { progressText } from '@/i18n/progress';

import { TimelineIllustration, TrendIllustration } from './illustrations';
import { LockedPreview } from './LockedPreview';

const SECTIONS = ['week', 'results', 'journey', 'photos'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_OPTIONS = SECTIONS.map((value) => ({ value, label: progressText.sections[value] }));

const GATED_SECTIONS = {
  results: { Content: ResultsSection, Illustration: TrendIllustration },
  journey: { Content: TimelineSection, Illustration: TimelineIllustration },
};

/** Without the entitlement the content is not mounted, so none of its figures is loaded. */
function GatedSection({ feature }: { feature: keyof typeof GATED_SECTIONS }) {
  const { status } = useEntitlement();
  const { Content, Illustration } = GATED_SECTIONS[feature];
  if (status === 'active') return <Content />;
  return (
    <ScreenScrollView>
      {status === 'unknown' ? (
        <LoadingCard height={360} />
      ) : (
        <LockedPreview feature={feature} illustration={<Illustration />} />
      )}
    </ScreenScrollView>
  );
}

/** Reads the route's section. A tab press clears the parameter, so the last value is kept. */
function useSection(): Section {
  const params = useLocalSearchParams<{ section?: string }>();
  const [lastSection, setLastSection] = useState<Section>('week');
  const section = SECTIONS.find((candidate) => candidate === params.section) ?? lastSection;
  if (section !== lastSection) setLastSection(section);
  return section;
}

export function ProgressScreen() {
  const section = useSection();
  const actions = (
    <>
      <IconButton icon={Flag} label={progressText.goals} onPress={() => router.push('/goals')} />
      <IconButton
        icon={Share}
        label={progressText.journeyCard}
        onPress={() => router.push('/journey-card')}
      />
    </>
  );
  return (
    <Screen kind="tab" title={progressText.title} actions={actions} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl
          label={progressText.sectionLabel}
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'week' && <WeekSection />}
      {(section === 'results' || section === 'journey') && <GatedSection feature={section} />}
      {section === 'photos' && <PhotosSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
