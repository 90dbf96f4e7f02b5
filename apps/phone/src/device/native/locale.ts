import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../device';

export const locale: Locale = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
