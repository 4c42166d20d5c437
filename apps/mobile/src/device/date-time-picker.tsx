import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Picks a past time on Istanbul's clock. It is mounted when it should open. */
export interface DateTimePickerProps {
  value: Date;
  language: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export function PhoneDateTimePicker({
  value,
  language,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const [maximumDate] = useState(() => new Date());
  const [androidStep, setAndroidStep] = useState<'date' | 'time'>('date');
  const shared = { value, maximumDate, timeZoneName: 'Europe/Istanbul' };

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...shared}
        mode="datetime"
        display="spinner"
        locale={language}
        onValueChange={(_event, picked) => onChange(picked)}
      />
    );
  }
  // Android has one dialog for the day and another for the time.
  return (
    <NativePicker
      {...shared}
      key={androidStep}
      mode={androidStep}
      is24Hour
      onDismiss={onClose}
      onValueChange={(_event, picked) => {
        onChange(picked);
        if (androidStep === 'date') setAndroidStep('time');
        else onClose();
      }}
    />
  );
}
