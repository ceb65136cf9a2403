import { router } from 'expo-router';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ComponentProps } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';

import type { TimelineEvent } from '@/core/timeline';
import { EmptyState } from '@/design/EmptyState';
import { IconBadge } from '@/design/IconBadge';
import { QueryView } from '@/design/QueryView';
import { ScreenScrollView } from '@/design/Screen';
import { screenContentStyle } from '@/design/ScreenFrame';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useShotFormAction } from '@/features/progress/logActions';
import { timelineText } from '@/i18n/timeline';

import { getEventHref, getEventStyle } from './describeEvent';
import { EventCard } from './EventCard';
import { useTimelineQuery } from './useTimelineQuery';

const ICON_SIZE = 36;
const LINE_WIDTH = 2;

// Timeline binds its render props once, so these two must not close over any state.
function renderEventCard(event: TimelineEvent) {
  return <EventCard event={event} />;
}

function renderEventIcon(event: TimelineEvent) {
  return (
    <View style={styles.icon}>
      <IconBadge {...getEventStyle(event)} size={ICON_SIZE} />
    </View>
  );
}

/** Timeline passes the row's data, although its declarations name a DOM event. */
function openEvent(event: unknown): void {
  router.navigate(getEventHref(event as TimelineEvent));
}

export function TimelineSection() {
  const { colors } = useTheme();
  const shotAction = useShotFormAction();
  const query = useTimelineQuery();

  if (query.isError || !query.data?.length) {
    return (
      <ScreenScrollView>
        <QueryView query={query} loadingHeight={260}>
          {() => <EmptyState icon={Milestone} {...timelineText.empty} action={shotAction} />}
        </QueryView>
      </ScreenScrollView>
    );
  }

  const listProps: Partial<FlatListProps<TimelineEvent>> = {
    role: 'group',
    'aria-label': timelineText.listLabel,
    keyExtractor: ({ key }) => key,
    onEndReached: query.loadNextPage,
  };
  return (
    <Timeline
      data={query.data}
      // The declarations require `data` and `renderItem` here, which Timeline supplies itself.
      options={listProps as ComponentProps<typeof Timeline>['options']}
      showTime={false}
      lineColor={colors.primaryTint}
      lineWidth={LINE_WIDTH}
      renderDetail={renderEventCard}
      renderCircle={renderEventIcon}
      onEventPress={openEvent}
      listViewContainerStyle={styles.list}
      eventContainerStyle={styles.event}
      eventDetailStyle={styles.detail}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: 0 },
  event: { marginLeft: (ICON_SIZE - LINE_WIDTH) / 2, paddingLeft: ICON_SIZE / 2 + spacing.sm },
  detail: { paddingTop: 0, paddingBottom: spacing.gap },
  icon: { position: 'absolute', top: 0, left: 0 },
});
