import '@expo/metro-runtime';
import { App } from '@parish/phone/src/app-root';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './browser-device';
import { addLiterata } from './fonts';
import { correctBrowserStyles } from './styles';

const device = createBrowserDevice(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000');

addLiterata();
correctBrowserStyles();
registerRootComponent(() => <App device={device} />);
