import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../device';

export const locale: Locale = {
  languageTag: () => getLocales()[0].languageTag,
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
