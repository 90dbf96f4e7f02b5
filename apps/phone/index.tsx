import { registerRootComponent } from 'expo';
import { App } from './src/app-root';
import { createNativeDevice } from './src/device/native/native-device';

// Expo writes this setting into the bundle; app.config.ts checks it before a release is built.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the server.');
}

const device = createNativeDevice(apiUrl.replace(/\/+$/, ''));

registerRootComponent(() => <App device={device} />);
