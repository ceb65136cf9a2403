import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { TimelineEvent } from '@/core/timeline';
import { AppText, Caption } from '@/design/AppText';
import { TouchableCard } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { DoseBadge } from '@/features/shots/DoseBadge';

import { describeEvent, getEventHref, getEventStyle } from './describeEvent';

/** Milestones and changes are tinted, so that they stand out from routine shots. */
export const EventCard = memo(function EventCard({ event }: { event: TimelineEvent }) {
  const formatter = useFormatter();
  const { weightUnit } = useProfile();
  const { accents } = useTheme();
  const date = formatter.formatRelativeDate(event.date, useToday());
  const { title, detail } = describeEvent(event, formatter, weightUnit);
  const { color, tint } = accents[getEventStyle(event).accent];
  const isRoutine = event.type === 'shot' || event.type === 'photo';
  return (
    <TouchableCard
      onPress={() => router.navigate(getEventHref(event))}
      style={[styles.card, !isRoutine && { backgroundColor: tint }]}
    >
      <Row wrap justify="space-between">
        <Column style={styles.texts}>
          <Row wrap justify="space-between" style={styles.title}>
            <AppText
              variant={isRoutine ? 'bodyStrong' : 'heading'}
              color={isRoutine ? undefined : color}
            >
              {title}
            </AppText>
            {'shot' in event && (
              <DoseBadge medicationId={event.shot.medicationId} doseMg={event.shot.doseMg} />
            )}
          </Row>
          {isRoutine ? (
            <Caption>{detail === null ? date : `${date} · ${detail}`}</Caption>
          ) : (
            <Caption tone="text">{`${date}\n${detail}`}</Caption>
          )}
        </Column>
        {event.type === 'photo' && (
          <PhotoImage fileName={event.photo.fileName} missingMessage={null} style={styles.photo} />
        )}
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginBottom: spacing.gap,
    borderRadius: radius.md,
    paddingVertical: spacing.gap,
    paddingHorizontal: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: '60%', gap: 2 },
  title: { rowGap: 2 },
  photo: { width: 60, height: 80, borderRadius: radius.sm },
});
