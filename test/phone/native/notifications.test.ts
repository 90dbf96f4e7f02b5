import { expoModules } from '../support/native-modules';

import { createPushGateway } from '@parish/phone/src/device/native/push';
import { reminders } from '@parish/phone/src/device/native/reminders';
import { waitFor } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

const {
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
} = expoModules;

/** Android hands a notification's data over as text. */
const nativeData = (data) =>
  Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });

const notification = {
  date: 1,
  request: { identifier: 'push', content: nativeData({ messageId: 'fish-fry' }) },
};

const reminder = {
  id: 'vigil',
  at: Date.parse('2027-01-09T22:00Z'),
  title: 'Vigil Mass',
  body: 'In an hour',
  payload: { eventId: 'mass' },
};

test('the tap that launched the app is reported once, though it arrives twice', () => {
  const listener = jest.fn();
  emitter.getLastNotificationResponse.mockReturnValueOnce({ notification });

  const stop = createPushGateway().watchTaps(listener);
  emitter.emit('onDidReceiveNotificationResponse', { notification });
  stop();

  expect(listener.mock.calls).toEqual([[{ messageId: 'fish-fry' }]]);
});

test('a push shows over the open app, with a sound only on Android', async () => {
  createPushGateway();

  handler.emit('onHandleNotification', { id: 'push', notification });

  await waitFor(() =>
    expect(handler.handleNotificationAsync.mock.calls).toMatchObject([
      ['push', { shouldShowBanner: true, shouldPlaySound: Platform.OS === 'android' }],
    ]),
  );
});

test('iOS’s provisional permission counts as allowed', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ granted: false, ios: { status: 3 } });

  expect(await createPushGateway().isAllowed()).toBe(true);
});

test('the phone’s address is the token that Expo gives for it', async () => {
  const reply = { data: { expoPushToken: 'ExponentPushToken[abc]' } };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(JSON.stringify(reply)));

  expect(await createPushGateway().address()).toEqual({
    token: 'ExponentPushToken[abc]',
    platform: Platform.OS,
  });
});

test('only Android is given a channel, of an importance that shows banners', async () => {
  await reminders.openChannel('Reminders');

  const channel = ['reminders', { name: 'Reminders', importance: AndroidImportance.HIGH }];
  expect(channels.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [channel] }),
  );
});

test('a reminder is scheduled for its instant, in its own channel', async () => {
  await reminders.add(reminder);

  const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', timestamp: reminder.at, channelId: 'reminders' });
});

test('a pending reminder is read back as it was added', async () => {
  await reminders.add(reminder);
  const [identifier, { title, body, data }] = scheduler.scheduleNotificationAsync.mock.lastCall;
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier, content: { title, body, ...nativeData(data) } },
  ]);

  expect(await reminders.pending()).toEqual([reminder]);
});

test('only Android needs a permission for reminders to be exact', async () => {
  expect(await reminders.isExact()).toBe(Platform.OS === 'ios');
});
