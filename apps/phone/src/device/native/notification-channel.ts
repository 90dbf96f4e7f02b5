import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

/** Once Android has made a channel, a later call can change only its name. */
export async function openChannel(id: string, name: string) {
  if (Platform.OS !== 'android') return;

  await setNotificationChannelAsync(id, {
    name,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
}
