import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../device';
import { fromPickerDate, toPickerDates } from './picker-dates';

export function AndroidDatePicker({ labels, onPick, onCancel, ...dates }: DatePickerProps) {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerDates(dates),
      mode: 'date',
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, picked) => onPick(fromPickerDate(picked)),
      onDismiss: onCancel,
      // The library swallows a failure to open, and the field would go on waiting for the dialog.
      onError: onCancel,
    });
  });

  // Opened once: opening it again on a later render would undo what the user has chosen so far.
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
