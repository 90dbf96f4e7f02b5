import type { AffectedDate } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatDate, formatWallClock, formatWallTime, localeOf } from './date-formats';

const wording = {
  en: {
    title: 'This affects dates that you changed',
    cancelled: 'Cancelled.',
    cancelledInstead: (day: string) => `${day} will be cancelled instead.`,
    cancelledAlone: 'No other day will be cancelled in its place.',
    moved: (time: string) => `Moved to ${time}.`,
    stays: 'It stays there.',
    staysFor: (day: string) => `It stays there, in place of ${day}.`,
    leaves: 'It will leave the calendar.',
    detailsPass: (day: string) => `Its own details pass to ${day}.`,
    detailsLost: 'Its own details will be lost.',
  },
  es: {
    title: 'Esto afecta fechas que usted cambió',
    cancelled: 'Cancelada.',
    cancelledInstead: (day: string) => `En su lugar se cancelará el ${day}.`,
    cancelledAlone: 'No se cancelará otro día en su lugar.',
    moved: (time: string) => `Se pasó a otro momento (${time}).`,
    stays: 'Se queda ahí.',
    staysFor: (day: string) => `Se queda ahí, en lugar del ${day}.`,
    leaves: 'Saldrá del calendario.',
    detailsPass: (day: string) => `Sus detalles propios pasan al ${day}.`,
    detailsLost: 'Sus detalles propios se perderán.',
  },
};

/** What staff are asked before an edit takes a series off dates that they changed. */
export function affectedDatesQuestion(dates: AffectedDate[], language: Language) {
  const lines = dates.map(
    (date) =>
      `${formatDate(date.originalStart, 'shortDay', localeOf(language))}: ${fateOf(date, language)}`,
  );

  return { title: wording[language].title, message: lines.join('\n\n') };
}

function fateOf({ cancelled, movedStart, newStart }: AffectedDate, language: Language): string {
  const words = wording[language];
  const locale = localeOf(language);
  const dayOf = (start: string) => formatWallTime(start, 'shortDay', locale);
  const newDay = newStart && dayOf(newStart);

  if (cancelled) {
    return `${words.cancelled} ${newDay ? words.cancelledInstead(newDay) : words.cancelledAlone}`;
  }
  if (!movedStart) return newDay ? words.detailsPass(newDay) : words.detailsLost;

  const moved = words.moved(`${dayOf(movedStart)}, ${formatWallClock(movedStart, locale)}`);
  if (!newDay) return `${moved} ${words.leaves}`;

  return `${moved} ${newDay === dayOf(movedStart) ? words.stays : words.staysFor(newDay)}`;
}
