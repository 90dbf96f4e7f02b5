import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from '@parish/presentation';

export const formats = { en: formatsIn('en'), es: formatsIn('es') };

function formatsIn(language: Language) {
  const locale = localeOf(language);
  const languages = new Intl.DisplayNames(locale, { type: 'language' });

  return {
    day: (date: string) => formatWallTime(date, 'day', locale),
    date: (date: string) => formatWallTime(date, 'date', locale),
    time: (wallTime: string) => formatWallTime(wallTime, 'time', locale),
    language: (code: string) => languages.of(code) ?? code,
    zone: (timeZone: string) => {
      const format = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' });

      return format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
    },
  };
}
