import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { PickerProps } from '../device';
import { IosPickerSheet } from './ios-picker-sheet';
import { fromPickerTime, toPickerTime } from './picker-times';

export function IosTimePicker({ value, locale, labels, onPick, onCancel }: PickerProps) {
  const [chosen, setChosen] = useState(value);

  return (
    <IosPickerSheet labels={labels} onConfirm={() => onPick(chosen)} onCancel={onCancel}>
      <DateTimePicker
        value={toPickerTime(chosen)}
        locale={locale}
        mode="time"
        display="spinner"
        onValueChange={(_event, picked) => setChosen(fromPickerTime(picked))}
      />
    </IosPickerSheet>
  );
}
