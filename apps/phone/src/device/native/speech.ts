import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import type { Speech } from '../device';
import { splitIntoUtterances } from './utterances';

let timesStopped = 0;

export const speech: Speech = {
  async speak(text, language) {
    const timesStoppedBefore = timesStopped;
    const wasStopped = () => timesStopped > timesStoppedBefore;

    // Android refuses an utterance of more than 4,000 characters, and a Passion is far longer.
    for (const utterance of splitIntoUtterances(text, maxSpeechInputLength)) {
      let ending = await say(utterance, language, wasStopped);

      // A delayed stop of an earlier text would also remove this one from the engine's queue.
      if (ending === 'stopped' && !wasStopped()) {
        ending = await say(utterance, language, wasStopped);
      }

      if (ending === 'stopped' || wasStopped()) return;
    }
  },

  stop() {
    timesStopped += 1;
    void stop();
  },
};

function say(utterance: string, language: string, wasStopped: () => boolean) {
  return new Promise<'done' | 'stopped'>((resolve, reject) => {
    speak(utterance, {
      language,
      // In the app's own audio session, an iPhone set to silent would say nothing.
      useApplicationAudioSession: false,
      // Android ignores a stop that comes while its engine is still starting.
      onStart() {
        if (wasStopped()) void stop();
      },
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  });
}
