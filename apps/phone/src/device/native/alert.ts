import { Alert as NativeAlert } from 'react-native';
import type { Alert } from '../device';

export function alert<Value>({ title, message, buttons }: Alert<Value>) {
  return new Promise<Value | undefined>((resolve) => {
    const nativeButtons = buttons.map(({ label, value, style }) => ({
      text: label,
      style,
      onPress: () => resolve(value),
    }));

    NativeAlert.alert(title, message, nativeButtons, {
      cancelable: true,
      onDismiss: () => resolve(undefined),
    });
  });
}
