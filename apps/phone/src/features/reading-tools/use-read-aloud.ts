import type { Language } from '@parish/liturgy/vocabulary';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';

/** The voice stops when the text leaves the screen. */
export function useReadAloud(text: string, language: Language) {
  const { speech } = useServices().device;
  const showError = useErrorToast();
  const [isReading, setIsReading] = useState(false);

  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  function start() {
    setIsReading(true);
    speech
      .speak(text, language)
      .catch(showError)
      .finally(() => setIsReading(false));
  }

  return { isReading, toggle: isReading ? () => speech.stop() : start };
}
