import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { SCHEDULE_MODES } from '@/core/records/profile';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Chip } from '@/design/Chip';
import { Column, Row } from '@/design/layout';
import { ListCard } from '@/design/List';
import { FieldError } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { FormScreen } from '@/features/forms/FormScreen';
import { useForm, type Form } from '@/features/forms/useForm';
import { IntervalCard } from '@/features/medication/IntervalCard';
import { LabelNotice } from '@/features/medication/LabelNotice';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { scheduleText } from '@/i18n/schedule';

import { formatWeekday, listWeekdays } from './describeSchedule';
import { getPatternErrors, saveSchedulePattern, type SchedulePattern } from './saveSchedulePattern';

const text = scheduleText.edit;

interface FieldProps {
  form: Form<SchedulePattern>;
}

function ModeField({ form }: FieldProps) {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={text.title}>
      <ListCard>
        {SCHEDULE_MODES.map((scheduleMode) => {
          const isSelected = scheduleMode === form.values.scheduleMode;
          const Indicator = isSelected ? CircleCheck : Circle;
          return (
            <Touchable
              key={scheduleMode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => form.updateValues({ scheduleMode })}
            >
              <Row gap="gap" style={styles.mode}>
                <Indicator color={isSelected ? colors.primary : colors.outline} size={24} />
                <Column fill>
                  <AppText variant="bodyStrong">{scheduleText.modeNames[scheduleMode]}</AppText>
                  <Caption>{scheduleText.modeDescriptions[scheduleMode]}</Caption>
                </Column>
              </Row>
            </Touchable>
          );
        })}
      </ListCard>
    </Column>
  );
}

function WeekdaysField({ form }: FieldProps) {
  const { formatter, locale } = useAppContext();
  const selected = form.values.scheduleWeekdays;

  function toggleWeekday(weekday: number): void {
    const others = selected.filter((candidate) => candidate !== weekday);
    const scheduleWeekdays = selected.includes(weekday) ? others : [...others, weekday].sort();
    form.updateValues({ scheduleWeekdays });
  }

  return (
    <Card>
      <AppText variant="bodyStrong">{text.weekdays}</AppText>
      <Row wrap>
        {listWeekdays(locale.firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(formatter, weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(formatter, weekday, 'weekday')}
            isSelected={selected.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </Row>
      <FieldError message={form.getError('scheduleWeekdays')} />
    </Card>
  );
}

export function SchedulePatternScreen() {
  const context = useAppContext();
  const { medication, scheduleMode, intervalDays, scheduleWeekdays } = useProfile();
  const form = useForm<SchedulePattern>({
    initialValues: { scheduleMode, intervalDays, scheduleWeekdays },
    validate: getPatternErrors,
    async save(pattern) {
      await saveSchedulePattern(context, pattern);
      context.showToast({ message: text.saved });
      return true;
    },
  });
  return (
    <FormScreen title={text.title} form={form}>
      <ModeField form={form} />
      {form.values.scheduleMode === 'weekdays' ? (
        <WeekdaysField form={form} />
      ) : (
        <IntervalCard
          intervalDays={form.values.intervalDays}
          hint={text.intervalHints[form.values.scheduleMode]}
          onChange={(days) => form.updateValues({ intervalDays: days })}
        />
      )}
      <LabelNotice
        medicationId={medication?.medicationId ?? ''}
        intervalDays={form.values.intervalDays}
        weekdays={
          form.values.scheduleMode === 'weekdays' ? form.values.scheduleWeekdays : undefined
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  mode: { paddingVertical: spacing.gap },
  weekday: { minWidth: '22%', paddingHorizontal: spacing.sm },
});
