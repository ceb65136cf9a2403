import RNDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { toLocalDate, toLocalInstant, toLocalTime, type IsoDate } from '@/core/dates';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** An `IsoDate` in `date` mode and a `ClockTime` in `time` mode, as is the `onChange` argument. */
  value: string;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  colorScheme: 'light' | 'dark';
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The date under a time-only picker. No zone changes its offset on it. */
const TIME_PICKER_DATE = '2001-01-15';

/** Open while mounted: inline on iOS, and a system dialog on Android. */
export function NativeDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  colorScheme,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const isDialog = Platform.OS === 'android';
  const isDateMode = mode === 'date';
  return (
    <RNDateTimePicker
      mode={mode}
      display={isDialog ? 'default' : 'spinner'}
      value={isDateMode ? toLocalInstant(value, '12:00') : toLocalInstant(TIME_PICKER_DATE, value)}
      minimumDate={isDateMode && minDate ? toLocalInstant(minDate, '00:00') : undefined}
      maximumDate={isDateMode && maxDate ? toLocalInstant(maxDate, '23:59') : undefined}
      themeVariant={colorScheme}
      is24Hour={uses24HourClock}
      onDismiss={onClose}
      onValueChange={(_event, instant) => {
        if (isDialog) onClose();
        onChange(isDateMode ? toLocalDate(instant) : toLocalTime(instant));
      }}
      style={{ alignSelf: 'center' }}
    />
  );
}
