import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { DatePickerProps } from '../device';
import { IosPickerSheet } from './ios-picker-sheet';
import { fromPickerDate, toPickerDates } from './picker-dates';

export function IosDatePicker({
  value,
  min,
  max,
  locale,
  labels,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [chosen, setChosen] = useState(value);

  return (
    <IosPickerSheet labels={labels} onConfirm={() => onPick(chosen)} onCancel={onCancel}>
      <DateTimePicker
        {...toPickerDates({ value: chosen, min, max })}
        locale={locale}
        mode="date"
        display="inline"
        onValueChange={(_event, picked) => setChosen(fromPickerDate(picked))}
      />
    </IosPickerSheet>
  );
}
