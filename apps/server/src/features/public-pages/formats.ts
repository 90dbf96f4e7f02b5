import type { Language } from '@parish/liturgy/vocabulary';
import { LRUCache } from 'lru-cache';

/** Made once, since building a formatter costs more than the rest of a page. */
export const formats = { en: formatsIn('en'), es: formatsIn('es') };

function formatsIn(language: Language) {
  const locale = `${language}-US`;

  // The parish's wall clock is read as UTC, so that the server's own time zone plays no part.
  const formatter = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });

  const days = formatter({ weekday: 'long', month: 'long', day: 'numeric' });
  const dates = formatter({ dateStyle: 'long' });
  const times = formatter({ timeStyle: 'short' });
  const languages = new Intl.DisplayNames(locale, { type: 'language' });

  return {
    day: remembered((date) => days.format(new Date(date))),
    date: remembered((date) => dates.format(new Date(date))),
    time: remembered((wallTime) => times.format(new Date(`${wallTime.slice(0, 16)}Z`))),
    language: remembered((code) => languages.of(code) ?? code),
    zone: remembered((timeZone) => {
      const parts = formatter({ timeZone, timeZoneName: 'longGeneric' }).formatToParts();

      return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
    }),
  };
}

/** Every parish's page has the same seven days, and much the same times. */
function remembered(format: (value: string) => string) {
  const results = new LRUCache<string, string>({ max: 2_000, memoMethod: format });

  return (value: string) => results.memo(value);
}
