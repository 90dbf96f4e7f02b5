/** Goes on speaking until it is stopped. */
export function createStandInSpeech() {
  const spoken: { text: string; language: string }[] = [];
  let finish: (() => void) | undefined;

  return {
    spoken,
    isSpeaking: () => finish !== undefined,

    speak(text: string, language: string) {
      spoken.push({ text, language });

      return new Promise<void>((resolve) => {
        finish = resolve;
      });
    },

    stop() {
      finish?.();
      finish = undefined;
    },
  };
}
