import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../device';
import { fromPickerDate, toPickerDates } from './picker-dates';

/** iOS has no date dialog, so its calendar control stands in a sheet in the system's colours. */
export function IosDatePicker({ value, min, max, labels, onPick, onCancel }: DatePickerProps) {
  const [chosen, setChosen] = useState(value);

  return (
    <Modal
      animationType="slide"
      presentationStyle="formSheet"
      allowSwipeDismissal
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.sheet} contentInsetAdjustmentBehavior="always">
        <View style={styles.bar}>
          <Button title={labels.cancel} onPress={onCancel} />
          <Text role="heading" style={styles.title}>
            {labels.title}
          </Text>
          <Button title={labels.confirm} onPress={() => onPick(chosen)} />
        </View>

        <DateTimePicker
          {...toPickerDates({ value: chosen, min, max })}
          mode="date"
          display="inline"
          style={styles.picker}
          onValueChange={(_event, picked) => setChosen(fromPickerDate(picked))}
        />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: PlatformColor('systemBackground') },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  title: {
    flex: 1,
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '600',
    textAlign: 'center',
  },
  picker: { alignSelf: 'center' },
});
