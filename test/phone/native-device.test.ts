// Each test has a library behave as its Swift or Kotlin source shows that it can.
import { alert } from '@parish/phone/src/device/native/alert';
import { speech } from '@parish/phone/src/device/native/speech';
import * as ExpoSpeech from 'expo-speech';
import { Alert, AppState } from 'react-native';
import { returnFromBackground } from './support/user';

afterEach(() => jest.restoreAllMocks());

test('a voice that starts after it was stopped is stopped again', () => {
  const speak = jest.spyOn(ExpoSpeech, 'speak');
  void speech.speak('In the beginning', 'en');
  speech.stop();
  const stop = jest.spyOn(ExpoSpeech, 'stop');

  const [, listeners] = speak.mock.lastCall;
  listeners.onStart();

  expect(stop).toHaveBeenCalledTimes(1);
});

test('a text that is dropped by the late stop of an earlier one is said again', async () => {
  const speak = jest
    .spyOn(ExpoSpeech, 'speak')
    .mockImplementationOnce((_text, { onStopped }) => onStopped())
    .mockImplementationOnce((_text, { onDone }) => onDone());

  await speech.speak('Our Father', 'en');

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Our Father', 'Our Father']);
});

test('an alert raised in the background shows only once the app returns', async () => {
  const show = jest.spyOn(Alert, 'alert').mockReturnValue();
  AppState.currentState = 'background';
  void alert({ title: 'Sign out?', buttons: [] });
  expect(show).not.toHaveBeenCalled();

  await returnFromBackground();

  expect(show).toHaveBeenCalledTimes(1);
});
