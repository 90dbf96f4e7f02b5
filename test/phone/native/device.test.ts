import { expoModules } from '../support/native-modules';

import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';

// As it loads, Sentry starts a timer that nothing stops. A fake one does not keep Jest running.
jest.useFakeTimers();
const { createNativeDevice } = jest.requireActual('@parish/phone/src/device/native/native-device');
jest.useRealTimers();

const {
  ExpoBackgroundTask,
  ExpoHaptics,
  ExpoKeepAwake,
  ExpoLocation,
  ExpoNetwork,
  ExpoSecureStore,
  ExpoTaskManager,
} = expoModules;

const device = createNativeDevice('http://127.0.0.1');
const backgroundWork = jest.fn();
device.backgroundTask.define(backgroundWork);

test('what the user made is stored apart from the cache', () => {
  device.storage.set('favorites', '[]');

  device.cache.remove('favorites');

  expect(device.storage.get('favorites')).toBe('[]');
});

test('a secret that was never saved is undefined', () => {
  expect(device.keychain.get('tokens.v1')).toBeUndefined();
});

test('a secret is saved for this phone only', () => {
  device.keychain.set('tokens.v1', 'secret');

  expect(ExpoSecureStore.setValueWithKeySync).toHaveBeenCalledWith('secret', 'tokens.v1', {
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the languages and the time zone are the phone’s', () => {
  // These are the values of the mock that expo-localization ships.
  expect(device.locale.languageTags()).toEqual(['en-US']);
  expect(device.locale.timeZone()).toBe('America/New_York');
});

test('the network’s state is reported without waiting for a change', async () => {
  const listener = jest.fn();

  device.network.watch(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
});

test('a lost network is not undone by a first state that arrives late', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  device.network.watch(listener);

  ExpoNetwork.emit('onNetworkStateChanged', { isConnected: false });
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a failed request throws the error that ky tries again', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch failed: offline'));

  await expect(device.fetch(device.apiUrl)).rejects.toMatchObject({
    name: 'TypeError',
    message: 'Network request failed',
  });
});

test('an aborted request is not taken for a lost signal', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch failed: canceled'));

  await expect(device.fetch(device.apiUrl, { signal: AbortSignal.abort() })).rejects.toThrow(
    'canceled',
  );
});

test('a recent position is used without waiting for a fix', async () => {
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 39.8, longitude: -89.6 },
  });

  expect(await device.location.currentPosition()).toEqual({
    status: 'found',
    position: { lat: 39.8, lng: -89.6 },
  });
});

test('a refused location is reported as denied', async () => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await device.location.currentPosition()).toEqual({ status: 'denied' });
});

test('a fix that never comes is given up', async () => {
  jest.useFakeTimers();
  ExpoLocation.getCurrentPositionAsync.mockReturnValueOnce(Promise.withResolvers().promise);
  const locating = device.location.currentPosition();

  await jest.runAllTimersAsync();

  expect(await locating).toEqual({ status: 'unavailable' });
});

test('the three haptics differ', () => {
  for (const kind of ['light', 'firm', 'double']) device.haptic(kind);

  expect(ExpoHaptics.impactAsync.mock.calls).toEqual([['light'], ['heavy']]);
  expect(ExpoHaptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('ending one hold on the screen leaves another', () => {
  const endFirst = device.keepAwake();
  device.keepAwake();

  endFirst();

  const [first, second] = ExpoKeepAwake.activate.mock.calls;
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([first]);
  expect(second).not.toEqual(first);
});

test('the background task asks to run hourly', async () => {
  await device.backgroundTask.setEnabled(true);

  expect(ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh-reminders', {
    minimumInterval: 60,
  });
});

test('the phone is told when background work has failed', async () => {
  backgroundWork.mockRejectedValueOnce(new Error('The disk is full'));

  ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, {
    executionInfo: { eventId: 'run', taskName: 'refresh-reminders' },
  });

  await waitFor(() =>
    expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('refresh-reminders', {
      eventId: 'run',
      result: BackgroundTaskResult.Failed,
    }),
  );
});
