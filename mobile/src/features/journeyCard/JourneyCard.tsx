import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/records/photo';
import type { SideEffectSummary } from '@/db/sideEffectRepository';
import { AppText, type AppTextProps } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { Logo } from '@/design/Logo';
import { themes } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { PHOTO_ASPECT_RATIO, PhotoImage } from '@/features/photos/PhotoImage';
import { usePhotoLabels } from '@/features/photos/usePhotos';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { commonText } from '@/i18n/common';
import { journeyCardText as text } from '@/i18n/journeyCard';
import { getSideEffectName } from '@/i18n/names';

import { describeJourney, type JourneyStat } from './describeJourney';
import type { Journey } from './loadJourneyCard';
import { TrendLine } from './TrendLine';

/** The shared image looks the same in both themes. */
const GRADIENT_COLORS = [themes.dark.colors.hero, themes.light.colors.hero] as const;
const STATS_COLOR = 'rgba(255, 255, 255, 0.1)';

/** Scales only a little, since the card is also an image with a fixed width. */
function CardText(props: AppTextProps) {
  return <AppText variant="caption" tone="onHero" maxFontSizeMultiplier={1.2} {...props} />;
}

function CardPhoto({ photo }: { photo: Photo }) {
  const { date, description } = usePhotoLabels(photo);
  return (
    <Column gap="xs" style={styles.photoColumn}>
      <PhotoImage fileName={photo.fileName} accessibilityLabel={description} style={styles.photo} />
      <CardText align="center">{date}</CardText>
    </Column>
  );
}

function Stats({ stats }: { stats: readonly JourneyStat[] }) {
  return (
    <Row wrap style={styles.stats}>
      {stats.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={index < stats.length - 1 && styles.leadingStat}
        >
          <CardText>{label}</CardText>
          <CardText variant="label">{value}</CardText>
        </Column>
      ))}
    </Row>
  );
}

function TopSideEffects({ summaries }: { summaries: readonly SideEffectSummary[] }) {
  const { formatNumber } = useFormatter();
  return (
    <Column gap="xs">
      <CardText>{summaries.length > 0 ? text.topSideEffects : text.noSideEffects}</CardText>
      {summaries.map(({ kind, entryCount, averageSeverity }) => (
        <Row key={kind} accessible wrap justify="space-between" style={styles.sideEffect}>
          <CardText variant="bodyStrong">{getSideEffectName(kind)}</CardText>
          <CardText>{text.sideEffectSummary(entryCount, formatNumber(averageSeverity))}</CardText>
        </Row>
      ))}
    </Column>
  );
}

interface JourneyCardProps {
  journey: Journey;
  photo: Photo | undefined;
  /** Receives the view to capture, whose square corners leave no transparent pixels. */
  captureRef: Ref<View>;
}

export function JourneyCard({ journey, photo, captureRef }: JourneyCardProps) {
  const formatter = useFormatter();
  const today = useToday();
  const { treatment, headline, stats } = describeJourney(journey, useProfile(), formatter, today);
  return (
    <View style={styles.clip}>
      <View ref={captureRef} collapsable={false} style={styles.card}>
        <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
        <Row justify="space-between">
          <Row gap="xs">
            <Logo size={28} />
            <CardText variant="heading">{commonText.appName}</CardText>
          </Row>
          <CardText>{formatter.formatDate(today, 'monthDayYear')}</CardText>
        </Row>
        <Column gap={photo ? 'gap' : 'xs'}>
          <CardText style={styles.treatment}>{treatment}</CardText>
          <Row gap="md">
            <Column fill gap="xs">
              <CardText variant={photo ? 'display' : 'figure'}>{headline}</CardText>
              {journey.trendPoints.length > 1 && <TrendLine points={journey.trendPoints} />}
            </Column>
            {photo && <CardPhoto photo={photo} />}
          </Row>
        </Column>
        <Stats stats={stats} />
        <TopSideEffects summaries={journey.topSideEffects} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: radius.lg },
  card: { gap: spacing.md, padding: 20, backgroundColor: GRADIENT_COLORS[0] },
  treatment: { fontSize: 14, lineHeight: 20 },
  photoColumn: { width: '38%' },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  stats: {
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radius.md,
    backgroundColor: STATS_COLOR,
  },
  leadingStat: { flexGrow: 1 },
  sideEffect: { rowGap: 0 },
});
