// Each test has a library behave as its Swift or Kotlin source shows that it can.
import { alert } from '@parish/phone/src/device/native/alert';
import { createSpeech } from '@parish/phone/src/device/native/speech';
import * as ExpoSpeech from 'expo-speech';
import { Alert, AppState, Platform } from 'react-native';
import { returnFromBackground } from './support/user';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const silenceEngine = () => jest.spyOn(ExpoSpeech, 'speak').mockReturnValue();

test('Spanish is asked for with a region on iOS, and without one on Android', async () => {
  const speak = jest.spyOn(ExpoSpeech, 'speak').mockImplementation((_text, { onDone }) => onDone());

  await createSpeech().speak('Dios te salve', 'es');

  const [, { language }] = speak.mock.lastCall;
  expect(language).toBe({ ios: 'es-MX', android: 'es' }[Platform.OS]);
});

test('a text fails when the engine never answers', async () => {
  jest.useFakeTimers();
  silenceEngine();
  const reading = createSpeech().speak('Our Father', 'en');

  jest.runAllTimers();

  await expect(reading).rejects.toThrow('The voice did not start');
});

test('a text that has started may take as long as it needs', async () => {
  jest.useFakeTimers();
  const speak = silenceEngine();
  const reading = createSpeech().speak('The Passion', 'en');
  const [, listeners] = speak.mock.lastCall;

  listeners.onStart();
  jest.runAllTimers();
  listeners.onDone();

  expect(await reading).toBe('done');
});

test('a stop ends a text though the engine never answers', async () => {
  silenceEngine();
  const speech = createSpeech();
  const reading = speech.speak('Our Father', 'en');

  speech.stop();

  expect(await reading).toBe('stopped');
});

test('a new text stops the one being read', async () => {
  jest
    .spyOn(ExpoSpeech, 'speak')
    .mockImplementationOnce((_text, { onStart }) => onStart())
    .mockImplementationOnce((_text, { onDone }) => onDone());
  const speech = createSpeech();
  const first = speech.speak('Our Father', 'en');

  await speech.speak('Hail Mary', 'en');

  expect(await first).toBe('stopped');
});

test('a voice that starts after it was stopped is stopped again', () => {
  const speak = silenceEngine();
  const speech = createSpeech();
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

  await createSpeech().speak('Our Father', 'en');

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
