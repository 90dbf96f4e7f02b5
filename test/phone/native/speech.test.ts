import { expoModules } from '../support/native-modules';

import { createSpeech } from '@parish/phone/src/device/native/speech';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

const engine = expoModules.ExpoSpeech;

/** The engine reports on the utterance that it was given last. */
function report(event: 'Started' | 'Done' | 'Stopped' | 'Error') {
  const [id] = engine.speak.mock.lastCall;
  engine.emit(`Exponent.speaking${event}`, { id });
}

test('Spanish is asked for with a region on iOS, and without one on Android', () => {
  void createSpeech().speak('Dios te salve', 'es');
  report('Done');

  const [, , { language }] = engine.speak.mock.lastCall;
  expect(language).toBe(Platform.select({ ios: 'es-MX', android: 'es' }));
});

test('a long text is cut to fit Android’s engine, and left whole on iOS', () => {
  const speech = createSpeech();
  void speech.speak('Alleluia. '.repeat(500), 'en');
  speech.stop();

  const [, utterance] = engine.speak.mock.lastCall;
  expect(utterance).toHaveLength(Platform.select({ ios: 5_000, android: 4_000 }));
});

test('a text fails when the engine never answers', async () => {
  jest.useFakeTimers();
  const reading = createSpeech().speak('Our Father', 'en');

  jest.runAllTimers();

  await expect(reading).rejects.toThrow('The voice did not start');
});

test('a text fails at once on a phone with no engine', async () => {
  jest.useFakeTimers();
  const reading = createSpeech().speak('Our Father', 'en');

  report('Error');

  await expect(reading).rejects.toThrow();
});

test('a text that has started may take as long as it needs', async () => {
  jest.useFakeTimers();
  const reading = createSpeech().speak('The Passion', 'en');

  report('Started');
  jest.runAllTimers();
  report('Done');

  expect(await reading).toBe('done');
});

test('a stop ends a text though the engine never answers', async () => {
  const speech = createSpeech();
  const reading = speech.speak('Our Father', 'en');

  speech.stop();

  expect(await reading).toBe('stopped');
});

test('a new text stops the one being read', async () => {
  const speech = createSpeech();
  const first = speech.speak('Our Father', 'en');
  report('Started');

  void speech.speak('Hail Mary', 'en');
  report('Done');

  expect(await first).toBe('stopped');
});

test('a voice that starts after it was stopped is stopped again', () => {
  const speech = createSpeech();
  void speech.speak('In the beginning', 'en');
  speech.stop();

  report('Started');

  expect(engine.stop).toHaveBeenCalledTimes(2);
});

test('a text that is dropped by the late stop of an earlier one is said again', async () => {
  const reading = createSpeech().speak('Our Father', 'en');

  report('Stopped');
  await waitFor(() => expect(engine.speak).toHaveBeenCalledTimes(2));
  report('Done');

  expect(await reading).toBe('done');
});
