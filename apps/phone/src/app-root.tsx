import { ExpoRoot } from 'expo-router';
import { AppProviders } from './app-providers';
import type { Device } from './device/device';

const routes = require.context('./app', true, /\.tsx$/);

export function App({ device }: { device: Device }) {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
