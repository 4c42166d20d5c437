import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

const TIME_ZONE = 'Europe/Istanbul';

/** Picks a past time on Istanbul's clock. It is mounted when it should open. */
export interface DateTimePickerProps {
  value: Date;
  latest: Date;
  language: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export const PhoneDateTimePicker = Platform.OS === 'ios' ? IosWheels : AndroidDialogs;

function IosWheels({ value, latest, language, onChange }: DateTimePickerProps): ReactNode {
  const [openedAt] = useState(latest);
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      value={value}
      maximumDate={openedAt}
      timeZoneName={TIME_ZONE}
      locale={language}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

/**
 * One dialog for the day, then one for the time. The library's component would reopen its dialog at
 * every render, which undoes what the driver has picked so far.
 */
function AndroidDialogs({ value, latest, onChange, onClose }: DateTimePickerProps): ReactNode {
  const [step, setStep] = useState<'date' | 'time'>('date');

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: step,
      value,
      maximumDate: latest,
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_event, picked) {
        onChange(picked);
        if (step === 'date') setStep('time');
        else onClose();
      },
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(step);
  }, [step]);

  return null;
}
