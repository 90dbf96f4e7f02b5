import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/app-root';
import { startCrashReports } from './src/device/native/crash-reports';
import { createNativeDevice } from './src/device/native/native-device';
import { refreshWithoutScreens } from './src/features/reminders/refresh-without-screens';

startCrashReports({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  version: Constants.expoConfig?.version,
});

// Expo writes this setting into the bundle; app.config.ts checks it before a release is built.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the server.');
}

const device = createNativeDevice(apiUrl.replace(/\/+$/, ''));

// The phone may start the app for this task alone, and then mounts no component.
device.backgroundTask.define(() => refreshWithoutScreens(device));

registerRootComponent(() => <App device={device} />);
