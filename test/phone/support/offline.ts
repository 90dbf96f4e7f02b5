import { screen, waitFor } from '@testing-library/react-native';
import { openApp } from './open-app';

/** Waits until the phone holds the reply of the query with this key. */
export function untilSaved(device, ...queryKey: string[]) {
  return waitFor(() => expect(device.cache.keys()).toContain(queryKey.join('/')));
}

export async function reopenWithNoSignal(device, { at = '/', now = device.clock.now() } = {}) {
  await screen.unmount();
  device.network.setConnected(false);
  device.clock.set(now);

  await openApp({ device, at });
}

/** Every write fails as MMKV's does. */
export function fillDisk(device) {
  for (const store of [device.storage, device.cache]) {
    store.set = (key) => {
      throw new Error(`Failed to set value for key "${key}"!`);
    };
  }
}
