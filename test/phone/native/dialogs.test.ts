import { expoModules, turboModules } from '../support/native-modules';

import { addToCalendar } from '@parish/phone/src/device/native/add-to-calendar';
import { alert } from '@parish/phone/src/device/native/alert';
import { links } from '@parish/phone/src/device/native/links';
import { pickPhoto } from '@parish/phone/src/device/native/pick-photo';
import { share } from '@parish/phone/src/device/native/share';
import { toast } from '@parish/phone/src/device/native/toast';
import { File, Paths } from 'expo-file-system';
import { AccessibilityInfo, Alert, AppState, Linking, Platform } from 'react-native';

const { ExpoCalendar, ExpoImageManipulator, ExponentImagePicker } = expoModules;

const mass = {
  title: 'Mass',
  start: new Date('2027-01-10T15:00Z'),
  end: new Date('2027-01-10T16:00Z'),
  timeZone: 'America/Chicago',
  location: 'St. Anne',
  notes: '',
};

const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

/** Returns the decoded photo, which is saved as `jpeg`. */
async function choosePhoto(jpeg = Uint8Array.of(0xff, 0xd8)) {
  const saved = new File(Paths.cache, 'photo.jpg');
  await saved.write(jpeg);

  const photo = { saveAsync: async () => ({ uri: saved.uri }), release: jest.fn() };
  ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///photo.heic' }],
  });
  ExpoImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: async () => photo,
    release: jest.fn(),
  });

  return photo;
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(Alert, 'alert').mockReturnValue();
});

test('an alert raised in the background shows only once the app returns', () => {
  AppState.currentState = 'background';
  void alert({ title: 'Sign out?', buttons: [] });
  expect(Alert.alert).not.toHaveBeenCalled();

  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppStateChange('active');

  expect(Alert.alert).toHaveBeenCalledTimes(1);
});

test('an error is shown in an alert, where it can be read to its end', () => {
  toast('No connection', 'error');

  expect(Alert.alert).toHaveBeenCalledWith('', 'No connection', undefined, { cancelable: true });
});

test('a toast is announced on iOS, and left to TalkBack on Android', () => {
  toast('Saved', 'done');

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(Platform.select({ ios: ['Saved'], android: [] }));
});

test('closing the share sheet is not a failure', async () => {
  turboModules.RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(share({ title: 'Bulletin', message: 'A link' })).resolves.toBeUndefined();
});

test('directions open in the phone’s own maps, with the whole address', async () => {
  await links.openDirections('5th & Main #2');

  const { hostname, search } = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
  expect(hostname).toBe(Platform.select({ ios: 'maps.apple.com', android: 'www.google.com' }));
  expect(search).toContain('=5th%20%26%20Main%20%232');
});

test('the calendar’s sheet is given the event’s instants and zone', async () => {
  await addToCalendar(mass);

  expect(ExpoCalendar.createEventInCalendarAsync.mock.lastCall).toMatchObject([
    {
      startDate: '2027-01-10T15:00:00.000Z',
      endDate: '2027-01-10T16:00:00.000Z',
      timeZone: 'America/Chicago',
    },
  ]);
});

test.each(
  Platform.select({
    ios: [
      ['16.4', 1],
      ['17.0', 0],
    ],
    android: [[35, 0]],
  }),
)('system version %s asks for the calendar %i times', async (version, times) => {
  setSystemVersion(version);

  await addToCalendar(mass);

  expect(ExpoCalendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(times);
});

test('closing the photo library gives no photo', async () => {
  expect(await pickPhoto()).toBeUndefined();
});

test('a chosen photo comes as the bytes of its JPEG copy', async () => {
  await choosePhoto(Uint8Array.of(1, 2, 3));

  expect([...(await pickPhoto())]).toEqual([1, 2, 3]);
});

test('a chosen photo does not stay decoded in memory', async () => {
  const photo = await choosePhoto();

  await pickPhoto();

  expect(photo.release).toHaveBeenCalled();
});
