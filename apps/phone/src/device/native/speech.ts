import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import type { Speech } from '../device';
import { splitIntoUtterances } from './utterances';

export const speech: Speech = {
  async speak(text, language) {
    // Android refuses an utterance of more than 4,000 characters, and a Passion is far longer.
    for (const utterance of splitIntoUtterances(text, maxSpeechInputLength)) {
      const ending = await say(utterance, language);
      if (ending === 'stopped') return;
    }
  },

  stop: () => void stop(),
};

function say(utterance: string, language: string) {
  return new Promise<'done' | 'stopped'>((resolve, reject) => {
    speak(utterance, {
      language,
      // In the app's own audio session, an iPhone set to silent would say nothing.
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  });
}
