import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ClockTime, IsoDate } from '@/core/dates';
import { createLocalTimestamp, getTimestampTime, type Timestamp } from '@/core/timestamp';
import { AppText } from '@/design/AppText';
import type { Icon } from '@/design/icon';
import { Column, Divider, Row } from '@/design/layout';
import { FieldError } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { useAppContext, useFormatter, useToday } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';

interface FieldProps<Value> {
  label?: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface DateBounds {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

interface PickerRowProps extends FieldProps<string>, DateBounds {
  mode: 'date' | 'time';
  icon: Icon;
  valueText: string;
}

function PickerRow({ icon: RowIcon, label, valueText, error, ...pickerProps }: PickerRowProps) {
  const { DateTimePicker, locale } = useAppContext();
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column style={error ? styles.withError : undefined}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.row}
      >
        <RowIcon color={colors.mutedText} size={20} />
        <Row fill wrap justify="space-between" style={styles.text}>
          <AppText>{label}</AppText>
          <AppText variant="label" tone="primary">
            {valueText}
          </AppText>
        </Row>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          colorScheme={scheme}
          uses24HourClock={locale.uses24HourClock}
          onClose={() => setIsOpen(false)}
        />
      )}
      <FieldError message={error} />
    </Column>
  );
}

export function DateField({ label = commonText.date, ...props }: FieldProps<IsoDate> & DateBounds) {
  const valueText = useFormatter().formatRelativeDate(props.value, useToday());
  return (
    <PickerRow {...props} mode="date" icon={CalendarDays} label={label} valueText={valueText} />
  );
}

export function TimeField({ label = commonText.time, ...props }: FieldProps<ClockTime>) {
  const valueText = useFormatter().formatClockTime(props.value);
  return <PickerRow {...props} mode="time" icon={Clock} label={label} valueText={valueText} />;
}

/** An untouched `value` keeps its own UTC offset. A picked one is in the phone's current zone. */
export function TimestampField({
  value,
  onChange,
  error,
  maxDate,
}: FieldProps<Timestamp> & DateBounds) {
  const time = getTimestampTime(value);
  return (
    <Column>
      <DateField
        value={value.localDate}
        maxDate={maxDate}
        onChange={(date) => onChange(createLocalTimestamp(date, time))}
      />
      <Divider />
      <TimeField
        value={time}
        error={error}
        onChange={(pickedTime) => onChange(createLocalTimestamp(value.localDate, pickedTime))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
  },
  text: { rowGap: 0 },
  withError: { paddingBottom: spacing.sm },
});
