import type { DateTimePickerProps } from '@/services/NativeDateTimePicker';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minDate, maxDate, colorScheme, onChange } = props;
  return (
    <input
      aria-label={`${mode} picker`}
      type={mode}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => {
        if (/^([12]\d{3}-|\d\d:)/.test(target.value)) onChange(target.value);
      }}
      style={{
        colorScheme,
        marginBottom: 12,
        padding: 12,
        border: '1px solid #8593A8',
        borderRadius: 12,
        font: '16px Manrope_600SemiBold',
      }}
    />
  );
}
