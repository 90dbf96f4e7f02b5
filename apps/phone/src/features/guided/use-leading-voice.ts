import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';

interface Leading {
  isLeading: boolean;
  /** Tells one step from the next, which may have the same words. */
  index: number;
  spoken: string;
  /** Kept after the words, before `onSaid`. */
  silenceMs: number;
  onSaid: () => void;
  onStopped: () => void;
}

/** Says each step. It stops when the screen or the app is left, or if the phone's voice fails. */
export function useLeadingVoice({ isLeading, index, spoken, silenceMs, ...events }: Leading) {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const onSaid = useLatestCallback(events.onSaid);
  const onStopped = useLatestCallback(events.onStopped);

  useEffect(() => {
    if (!isLeading) return;

    let isCurrent = true;
    let silence: ReturnType<typeof setTimeout> | undefined;

    device.speech
      .speak(spoken, language)
      .then((ending) => {
        if (!isCurrent) return;

        if (ending === 'done') silence = setTimeout(onSaid, silenceMs);
        else onStopped();
      })
      .catch(() => {
        device.toast(t('errors.noVoice'), 'error');
        onStopped();
      });

    return () => {
      isCurrent = false;
      clearTimeout(silence);
      device.speech.stop();
    };
  }, [isLeading, index, spoken, silenceMs, language, device, t, onSaid, onStopped]);

  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'background') onStopped();
      });

      return () => {
        appState.remove();
        onStopped();
      };
    }, [onStopped]),
  );
}
