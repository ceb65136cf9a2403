import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import List from 'lucide-react-native/icons/list';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';

import type { Schedule } from '@/core/schedule';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ListCard, ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { updateProfile } from '@/features/profile/updateProfile';
import { ReminderBanners } from '@/features/reminders/ReminderBanners';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { remindersText } from '@/i18n/reminders';
import { scheduleText } from '@/i18n/schedule';
import { shotsText } from '@/i18n/shots';

import { Countdown } from './Countdown';
import { deleteSkippedDose, skipDose } from './skipDose';
import { useSchedule } from './useSchedule';

const { move, skip } = scheduleText;

function PatternRow() {
  const { scheduleMode } = useProfile();
  return (
    <ListRow
      icon={Repeat}
      title={scheduleText.change}
      subtitle={scheduleText.modeNames[scheduleMode]}
      onPress={() => router.navigate('/schedule/edit')}
    />
  );
}

function NextDoseSection({ schedule }: { schedule: Schedule }) {
  const context = useAppContext();
  const today = useToday();
  const { medication, lastShot, skippedDose, isMoved } = schedule;

  function undoChange(task: () => Promise<void>, message: string): void {
    runAction(context, () => task().then(() => context.showToast({ message })));
  }

  return (
    <>
      <Card accessible>
        <Countdown schedule={schedule} />
      </Card>
      <ListCard>
        <ListRow
          icon={List}
          accent="indigo"
          title={shotsText.history.title(medication.form)}
          subtitle={scheduleText.lastDose(
            context.formatter.formatRelativeDate(lastShot.localDate, today),
          )}
          onPress={() => router.navigate('/shots')}
        />
        <PatternRow />
        <ListRow
          icon={CalendarClock}
          accent="violet"
          title={move.title}
          subtitle={move.subtitle}
          onPress={() => router.navigate('/schedule/move')}
        />
        {isMoved && (
          <ListRow
            icon={Undo}
            accent="slate"
            title={move.reset}
            onPress={() =>
              undoChange(() => updateProfile(context, { movedDose: null }), move.resetDone)
            }
          />
        )}
        <ListRow
          icon={SkipForward}
          accent="amber"
          title={skip.title}
          subtitle={skip.subtitle}
          onPress={() => runAction(context, () => skipDose(context, schedule))}
        />
        {skippedDose && (
          <ListRow
            icon={Undo}
            accent="slate"
            title={skip.undo}
            onPress={() =>
              undoChange(() => deleteSkippedDose(context, skippedDose.id), skip.undone)
            }
          />
        )}
      </ListCard>
    </>
  );
}

function UnscheduledSection() {
  if (useProfile().medication) {
    return (
      <ListCard>
        <PatternRow />
      </ListCard>
    );
  }
  const action = {
    label: scheduleText.card.addMedication,
    onPress: () => router.navigate('/settings/medication'),
  };
  return <EmptyState icon={CalendarClock} {...scheduleText.noMedication} action={action} />;
}

export function ScheduleScreen() {
  return (
    <Screen title={scheduleText.title}>
      <QueryView query={useSchedule()} loadingHeight={404}>
        {(schedule) =>
          schedule ? <NextDoseSection schedule={schedule} /> : <UnscheduledSection />
        }
      </QueryView>
      <SectionHeader title={remindersText.settings.title} />
      <ReminderBanners />
      <ReminderSettings />
    </Screen>
  );
}
