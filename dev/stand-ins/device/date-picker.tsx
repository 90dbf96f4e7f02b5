import type { DatePickerProps } from '@parish/phone/src/device/device';
import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

/** The date is typed, as `2027-03-14`. */
export function StandInDatePicker({ value, labels, onPick, onCancel }: DatePickerProps) {
  const [typed, setTyped] = useState(value);

  return (
    <View role="dialog" aria-label={labels.title}>
      <TextInput placeholder="YYYY-MM-DD" value={typed} onChangeText={setTyped} />
      <Button title={labels.cancel} onPress={onCancel} />
      <Button title={labels.confirm} onPress={() => onPick(typed)} />
    </View>
  );
}
