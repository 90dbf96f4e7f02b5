import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import type { Locale } from '../../device/device';
import { appLanguage } from '../../i18n/app-language';
import type { Preferences } from './preferences-store';

/** Changes the app's language with the choice in Profile, or the phone's. Returns a stop function. */
export function syncAppLanguage(i18n: I18n, preferences: StoreApi<Preferences>, locale: Locale) {
  function update() {
    const language = appLanguage(preferences.getState().language, locale.languageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  const stopWatchingChoice = preferences.subscribe(update);

  // Android leaves the app running while the phone's language is changed.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') update();
  });

  return () => {
    stopWatchingChoice();
    appState.remove();
  };
}
