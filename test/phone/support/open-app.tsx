import { join } from 'node:path';
import { AppProviders } from '@parish/phone/src/app-providers';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { guestsPhone } from './phone';

const routes = requireContext(join(__dirname, '../../../apps/phone/src/app'), true, /\.tsx$/);

/** Launches the app, by its icon or by a link to `at`, and returns the phone that it runs on. */
export async function openApp({ device = guestsPhone(), at = '/' } = {}) {
  await render(
    <AppProviders device={device}>
      <ExpoRoot context={routes} location={at} />
    </AppProviders>,
  );

  return device;
}

/** Nothing survives but what the app saved on the device. */
export async function restartApp(device, { at = '/' } = {}) {
  await screen.unmount();
  await openApp({ device, at });
}
