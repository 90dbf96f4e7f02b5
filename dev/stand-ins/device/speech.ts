import type { SpeechEnding } from '@parish/phone/src/device/device';

/** Goes on speaking until it is stopped, or told to finish or to fail. */
export function createStandInSpeech() {
  const spoken: { text: string; language: string }[] = [];
  let current: { resolve(ending: SpeechEnding): void; reject(error: Error): void } | undefined;

  function end(ending: SpeechEnding) {
    current?.resolve(ending);
    current = undefined;
  }

  return {
    spoken,
    isSpeaking: () => current !== undefined,

    speak(text: string, language: string) {
      end('stopped');
      spoken.push({ text, language });

      return new Promise<SpeechEnding>((resolve, reject) => {
        current = { resolve, reject };
      });
    },

    stop: () => end('stopped'),
    finish: () => end('done'),

    fail() {
      current?.reject(new Error('The voice did not start'));
      current = undefined;
    },
  };
}
