import type { Language } from '@parish/liturgy/vocabulary';
import * as engine from 'expo-speech';
import { Platform } from 'react-native';
import type { Speech, SpeechEnding } from '../device';
import { splitIntoUtterances } from './utterances';

// iOS chooses a voice by its region. Given a region, Android falls back to the phone's language.
const iosVoices: Record<Language, string> = { en: 'en-US', es: 'es-MX' };

const longestStartMs = 10_000;

export function createSpeech(): Speech {
  let current: AbortController | undefined;

  function stop() {
    if (!current || current.signal.aborted) return;

    current.abort();
    void engine.stop();
  }

  async function speak(text: string, language: Language) {
    stop();
    const reading = new AbortController();
    current = reading;

    try {
      return await sayAll(text, language, reading.signal);
    } finally {
      reading.abort();
    }
  }

  return { speak, stop };
}

async function sayAll(text: string, language: Language, signal: AbortSignal) {
  // Android refuses an utterance of more than 4,000 characters, and a Passion is far longer.
  for (const utterance of splitIntoUtterances(text, engine.maxSpeechInputLength)) {
    let ending = await say(utterance, language, signal);

    // A delayed stop of an earlier text would also remove this one from the engine's queue.
    if (ending === 'stopped' && !signal.aborted) ending = await say(utterance, language, signal);

    if (ending === 'stopped' || signal.aborted) return 'stopped';
  }

  return 'done';
}

/**
 * Neither a stop nor a failure to start waits for the engine. Android shuts it down when the
 * activity is recreated, and it then never calls back.
 */
function say(utterance: string, language: Language, signal: AbortSignal) {
  let deadline: ReturnType<typeof setTimeout>;

  return new Promise<SpeechEnding>((resolve, reject) => {
    deadline = setTimeout(() => reject(new Error('The voice did not start')), longestStartMs);
    signal.addEventListener('abort', () => resolve('stopped'));

    engine.speak(utterance, {
      language: Platform.OS === 'ios' ? iosVoices[language] : language,
      // In the app's own audio session, an iPhone set to silent would say nothing.
      useApplicationAudioSession: false,
      onStart() {
        clearTimeout(deadline);
        // Android ignores a stop that comes while its engine is still starting.
        if (signal.aborted) void engine.stop();
      },
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  }).finally(() => clearTimeout(deadline));
}
