import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/date-time-picker.tsx';

export function BrowserDateTimePicker({ value, onChange }: DateTimePickerProps): ReactNode {
  // Swedish happens to write a time just as this input wants it.
  const local = value.toLocaleString('sv', { timeZone: 'Europe/Istanbul' }).slice(0, 16);
  return (
    <input
      type="datetime-local"
      defaultValue={local}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}+03:00`))}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
