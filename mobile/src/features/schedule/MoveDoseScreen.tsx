import { findCatalogMedication } from '@/core/catalog/catalog';
import { addDays, type IsoDate } from '@/core/dates';
import { getMoveRange, type Schedule } from '@/core/schedule';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { Column } from '@/design/layout';
import { ListCard } from '@/design/List';
import { spacing } from '@/design/tokens';
import { DateField } from '@/features/forms/DateTimeFields';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useForm } from '@/features/forms/useForm';
import { updateProfile } from '@/features/profile/updateProfile';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { scheduleText } from '@/i18n/schedule';

import { loadSchedule } from './loadSchedule';

const text = scheduleText.move;
const SHORTCUT_OFFSET_DAYS = [-2, -1, 0, 1, 2, 3];

function MoveDoseForm({ schedule }: { schedule: Schedule }) {
  const context = useAppContext();
  const { formatDate } = context.formatter;
  const range = getMoveRange(schedule, useToday());
  const initialDate = schedule.nextDate > range.from ? schedule.nextDate : range.from;

  const form = useForm<{ date: IsoDate }>({
    initialValues: { date: initialDate },
    validate: ({ date }) => (date >= range.from && date <= range.to ? {} : { date: 'invalid' }),
    async save({ date }) {
      if (date === schedule.nextDate) return true;
      await updateProfile(context, { movedDose: { afterDate: schedule.lastDoseDate, date } });
      context.showToast({ message: text.saved(formatDate(date, 'weekdayMonthDay')) });
      return true;
    },
  });

  const fieldProps = {
    label: text.date,
    value: form.values.date,
    onChange: (date: IsoDate) => form.updateValues({ date }),
  };
  const shortcuts = SHORTCUT_OFFSET_DAYS.map((offset) => addDays(initialDate, offset))
    .filter((date) => date >= range.from)
    .map((date) => ({ value: date, label: formatDate(date, 'weekdayMonthDay') }));
  const medication = findCatalogMedication(schedule.medication.medicationId);

  return (
    <FormScreen title={text.title} form={form}>
      <Card>
        <Column gap="xs">
          <AppText variant="bodyStrong">
            {text.current(formatDate(schedule.nextDate, 'weekdayMonthDay'))}
          </AppText>
          <Caption>
            {schedule.recurrence.basis === 'weekdays' ? text.weekdaysHint : text.intervalHint}
          </Caption>
        </Column>
        <ChipGroup
          {...fieldProps}
          options={shortcuts}
          chipStyle={{ flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm }}
        />
      </Card>
      <ListCard>
        <DateField
          {...fieldProps}
          minDate={range.from}
          maxDate={range.to}
          error={form.getError('date')}
        />
      </ListCard>
      {medication?.minimumGapDays ? (
        <Banner message={scheduleText.minimumGap(medication.name, medication.minimumGapDays)} />
      ) : null}
    </FormScreen>
  );
}

export function MoveDoseScreen() {
  const query = useRecordQuery({ key: ['moveDose'], recordKinds: [], load: loadSchedule });
  return (
    <FormLoader title={text.title} query={query}>
      {(schedule) => <MoveDoseForm schedule={schedule} />}
    </FormLoader>
  );
}
