import { AppState, Alert as NativeAlert } from 'react-native';
import type { Alert } from '../device';

export function alert<Value>({ title, message, buttons }: Alert<Value>) {
  return new Promise<Value | undefined>((resolve) => {
    const nativeButtons = buttons.map(({ label, value, style }) => ({
      text: label,
      style,
      onPress: () => resolve(value),
    }));

    showAlert(title, message, nativeButtons, {
      cancelable: true,
      onDismiss: () => resolve(undefined),
    });
  });
}

/** Waits for the app to be in front. Behind even a permission prompt, Android drops an alert. */
export function showAlert(...content: Parameters<typeof NativeAlert.alert>) {
  if (AppState.currentState !== 'background') return NativeAlert.alert(...content);

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;

    appState.remove();
    NativeAlert.alert(...content);
  });
}
