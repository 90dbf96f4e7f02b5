import type { ReactNode } from 'react';
import { Button, Modal, PlatformColor, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { PickerProps } from '../device';

interface Props extends Pick<PickerProps, 'labels' | 'onCancel'> {
  onConfirm: () => void;
  children: ReactNode;
}

/** iOS has no dialog for a date or a time, so its control stands in a sheet in the system's colours. */
export function IosPickerSheet({ labels, onConfirm, onCancel, children }: Props) {
  const reducesMotion = useReducedMotion();

  return (
    <Modal
      animationType={reducesMotion ? 'fade' : 'slide'}
      presentationStyle="formSheet"
      supportedOrientations={['portrait', 'landscape']}
      allowSwipeDismissal
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.sheet} contentInsetAdjustmentBehavior="always">
        <View style={styles.bar}>
          <Button title={labels.cancel} onPress={onCancel} />
          <Text role="heading" style={styles.title}>
            {labels.title}
          </Text>
          <Button title={labels.confirm} onPress={onConfirm} />
        </View>

        <View style={styles.picker}>{children}</View>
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
  picker: { alignItems: 'center' },
});
