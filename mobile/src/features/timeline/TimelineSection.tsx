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
import { useFirstEntryAction } from '@/features/progress/logActions';
import { timelineText } from '@/i18n/timeline';

import { getEventStyle } from './describeEvent';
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

export function TimelineSection() {
  const { colors } = useTheme();
  const entryAction = useFirstEntryAction();
  const query = useTimelineQuery();

  if (query.isError || !query.data?.length) {
    return (
      <ScreenScrollView>
        <QueryView query={query} loadingHeight={260}>
          {() => <EmptyState icon={Milestone} {...timelineText.empty} action={entryAction} />}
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
      // Timeline wraps its detail column in a touchable that accepts no role. The card is a button
      // of its own, so it takes the time column, which this format puts after the line.
      columnFormat="single-column-right"
      renderTime={renderEventCard}
      renderDetail={() => null}
      lineColor={colors.primaryTint}
      lineWidth={LINE_WIDTH}
      renderCircle={renderEventIcon}
      listViewContainerStyle={styles.list}
      eventContainerStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: 0 },
  line: {
    flex: 0,
    marginLeft: (ICON_SIZE - LINE_WIDTH) / 2,
    marginRight: ICON_SIZE / 2 + spacing.sm,
    paddingRight: 0,
  },
  icon: { position: 'absolute', top: 0, left: 0 },
});
