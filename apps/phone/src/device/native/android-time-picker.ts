import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { PickerProps } from '../device';
import { fromPickerTime, toPickerTime } from './picker-times';

export function AndroidTimePicker({ value, labels, onPick, onCancel }: PickerProps) {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      value: toPickerTime(value),
      mode: 'time',
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, picked) => onPick(fromPickerTime(picked)),
      onDismiss: onCancel,
      // The library swallows a failure to open, and the field would go on waiting for the dialog.
      onError: onCancel,
    });
  });

  // Opened once: opening it again on a later render would undo what the user has chosen so far.
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}
