import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/NativeDateTimePicker';

/** Takes a whole value at once and then closes, as Android's dialog does. */
export function TestDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${mode} picker`}
      value={value}
      onChangeText={(text) => {
        onClose();
        onChange(text);
      }}
    />
  );
}
