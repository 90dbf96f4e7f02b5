import type { PickerProps } from '@parish/phone/src/device/device';
import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

/** The date is typed, as `2027-03-14`. */
export function StandInDatePicker(props: PickerProps) {
  return <TypedPicker form="YYYY-MM-DD" {...props} />;
}

/** The time is typed, as `17:30`. */
export function StandInTimePicker(props: PickerProps) {
  return <TypedPicker form="HH:MM" {...props} />;
}

function TypedPicker({ form, value, labels, onPick, onCancel }: PickerProps & { form: string }) {
  const [typed, setTyped] = useState(value);

  return (
    <View role="dialog" aria-label={labels.title}>
      <TextInput placeholder={form} value={typed} onChangeText={setTyped} />
      <Button title={labels.cancel} onPress={onCancel} />
      <Button title={labels.confirm} onPress={() => onPick(typed)} />
    </View>
  );
}
