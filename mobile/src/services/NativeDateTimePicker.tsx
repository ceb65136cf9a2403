import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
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

function getPickerOptions({ mode, value, minDate, maxDate, onChange }: DateTimePickerProps) {
  const isDateMode = mode === 'date';
  return {
    mode,
    value: isDateMode ? toLocalInstant(value, '12:00') : toLocalInstant(TIME_PICKER_DATE, value),
    minimumDate: isDateMode && minDate ? toLocalInstant(minDate, '00:00') : undefined,
    maximumDate: isDateMode && maxDate ? toLocalInstant(maxDate, '23:59') : undefined,
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(isDateMode ? toLocalDate(instant) : toLocalTime(instant)),
  };
}

/** The library's component reopens the dialog on each render, which discards the selection. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode, uses24HourClock, onClose } = props;
  const openDialog = useEffectEvent(() => {
    const options = getPickerOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onValueChange(event, instant) {
        onClose();
        options.onValueChange(event, instant);
      },
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Open while mounted: inline on iOS, and a system dialog on Android. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') return <AndroidDialog {...props} />;
  return (
    <RNDateTimePicker
      {...getPickerOptions(props)}
      display="spinner"
      themeVariant={props.colorScheme}
      style={{ alignSelf: 'center' }}
    />
  );
}
