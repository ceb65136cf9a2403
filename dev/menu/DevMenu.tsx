import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { deleteAllRows } from '@/db/tableRepository';
import { Caption } from '@/design/AppText';
import { ListCard, ListRow } from '@/design/List';
import { SectionHeader } from '@/design/SectionHeader';
import { Sheet } from '@/design/Sheet';
import { radius } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { removeUnreferencedPhotos } from '@/features/photos/removeUnreferencedPhotos';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { runAction } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshAllRecords } from '@/features/runtime/refreshRecords';
import { useAppContext } from '@/features/runtime/useAppContext';

import type { FakeBilling } from '../fakeBilling';
import type { ScheduledNotification } from '../fakeNotifier';
import { loadDemoHistory, type DemoHistoryName } from '../loadDemoHistory';
import { BillingControls } from './BillingControls';

const HISTORY_OPTIONS: readonly { name: DemoHistoryName; title: string }[] = [
  { name: 'newUser', title: 'New user' },
  { name: 'sixMonths', title: 'Six months' },
  { name: 'fiveYears', title: 'Five years' },
];

async function replaceHistory(context: AppContext, name: DemoHistoryName): Promise<void> {
  await context.database.write(async (db) => {
    await deleteAllRows(db);
    await loadDemoHistory(context, db, name);
  });
  await removeUnreferencedPhotos(context);
  await rescheduleReminders(context);
  await refreshAllRecords(context);
  context.showToast({ message: 'Demo history loaded' });
}

interface DevMenuProps {
  billing: FakeBilling;
  notifier: { scheduled: readonly ScheduledNotification[] };
}

function DevSheet({ billing, notifier, onClose }: DevMenuProps & { onClose: () => void }) {
  const context = useAppContext();
  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <SectionHeader title="Replace all records with a demo history" />
      <ListCard>
        {HISTORY_OPTIONS.map(({ name, title }) => (
          <ListRow
            key={name}
            title={title}
            onPress={() => {
              onClose();
              runAction(context, () => replaceHistory(context, name));
            }}
          />
        ))}
      </ListCard>
      <SectionHeader title="Store" />
      <BillingControls billing={billing} />
      <SectionHeader title="Scheduled reminders" />
      {notifier.scheduled.length === 0 ? (
        <Caption>None</Caption>
      ) : (
        <ListCard>
          {notifier.scheduled.map(({ id, date, title, body }) => (
            <ListRow key={id} title={date.toLocaleString()} subtitle={`${title}\n${body}`} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

/** A tab at the right edge of the screen that opens the development controls. */
export function DevMenu(props: DevMenuProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { backgroundColor: colors.toast }]}
      >
        <Wrench color={colors.onToast} size={13} />
      </Touchable>
      {isOpen && <DevSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    opacity: 0.7,
  },
});
