// Each test has a library behave as its Swift or Kotlin source shows that it can.
import { alert } from '@parish/phone/src/device/native/alert';
import { keychain } from '@parish/phone/src/device/native/keychain';
import { speech } from '@parish/phone/src/device/native/speech';
import * as SecureStore from 'expo-secure-store';
import * as ExpoSpeech from 'expo-speech';
import { Alert, AppState } from 'react-native';
import { returnFromBackground } from './support/user';

afterEach(() => jest.restoreAllMocks());

test('a keychain value that cannot be decrypted counts as missing', () => {
  jest.spyOn(SecureStore, 'getItem').mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(keychain.get('tokens.v1')).toBeUndefined();
});

test('a voice that starts after it was stopped is stopped again', () => {
  const speak = jest.spyOn(ExpoSpeech, 'speak');
  void speech.speak('In the beginning', 'en');
  speech.stop();
  const stop = jest.spyOn(ExpoSpeech, 'stop');

  const [, listeners] = speak.mock.lastCall;
  listeners.onStart();

  expect(stop).toHaveBeenCalledTimes(1);
});

test('an alert raised in the background shows only once the app returns', async () => {
  const show = jest.spyOn(Alert, 'alert').mockReturnValue();
  AppState.currentState = 'background';
  void alert({ title: 'Sign out?', buttons: [] });
  expect(show).not.toHaveBeenCalled();

  await returnFromBackground();

  expect(show).toHaveBeenCalledTimes(1);
});
