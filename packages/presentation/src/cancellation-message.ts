import type { Occurrence } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from './date-formats';
import { startLabel } from './schedule-rows';

const wording = {
  en: {
    title: (day: string) => `Cancelled: ${day}`,
    intro: (day: string) => `These are cancelled on ${day}:`,
  },
  es: {
    title: (day: string) => `Cancelaciones: ${day}`,
    intro: (day: string) => `El ${day} se cancela lo siguiente:`,
  },
};

/** What "Tell the parish" puts in the composer. */
export function cancellationMessage(date: string, cancelled: Occurrence[], language: Language) {
  const words = wording[language];
  const day = formatWallTime(date, 'day', localeOf(language));

  const lines = cancelled.map((occurrence) => {
    // A no-break space is outside the SMS alphabet, and would double the segments.
    const time = startLabel(occurrence, language).replace(/\s/g, ' ');
    const line = `${time}: ${occurrence.title}`;

    return occurrence.church ? `${line} (${occurrence.church.name})` : line;
  });

  return { title: words.title(day), body: [words.intro(day), ...lines].join('\n') };
}
