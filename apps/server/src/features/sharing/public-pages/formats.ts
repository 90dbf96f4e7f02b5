import type { Language } from '@parish/liturgy/vocabulary';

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
    day: (date: string) => days.format(new Date(date)),
    date: (date: string) => dates.format(new Date(date)),
    time: (wallTime: string) => times.format(new Date(`${wallTime.slice(0, 16)}Z`)),
    language: (code: string) => languages.of(code) ?? code,
    zone: (timeZone: string) => {
      const parts = formatter({ timeZone, timeZoneName: 'longGeneric' }).formatToParts();

      return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
    },
  };
}
