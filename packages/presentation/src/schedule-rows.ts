import {
  runningByDate,
  timeCategories,
  type Occurrence,
  type ScheduleRow,
  type StandingNote,
} from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from './date-formats';
import { dotted } from './dotted';
import { timeCategoryNames, titleWithLanguage } from './event-titles';
import { intentionLine } from './intention-lines';
import { withNight } from './midnight';
import { describeSeason } from './season-words';

const wording = {
  en: { allDay: 'All day', until: 'Until', cancelled: 'cancelled' },
  es: { allDay: 'Todo el día', until: 'Termina:', cancelled: 'se cancela' },
} satisfies Record<Language, object>;

/**
 * From occurrences in time order, a row for each day of the week, with a line for each that runs
 * on it, and one for each Mass's intention. A funeral or a wedding has no line.
 */
export function scheduleRows(
  occurrences: Occurrence[],
  firstDay: string,
  language: Language,
): ScheduleRow[] {
  function lineFor(occurrence: Occurrence, date: string) {
    const { church, season, cancelled, intention } = occurrence;
    const title = titleWithLanguage(occurrence, language);
    const time = laterDayLabel(occurrence, date, language) ?? startLabel(occurrence, language);
    const line = dotted(time, title, church?.name, season && describeSeason(season, language));

    if (cancelled) return `${line} (${wording[language].cancelled})`;

    return intention ? `${line}\n${intentionLine(intention, language)}` : line;
  }

  const week = datesBetween(firstDay, addDays(firstDay, 6));
  const listed = occurrences.filter(({ occasion }) => !occasion);

  return [...runningByDate(week, listed)].map(([date, running]) => ({
    label: dayLabel(date, language),
    value: running.map((occurrence) => lineFor(occurrence, date)).join('\n'),
  }));
}

/** A row for each note, labelled Mass, Confession or Adoration, in that order. */
export function standingNoteRows(notes: StandingNote[], language: Language): ScheduleRow[] {
  return timeCategories.flatMap((category) =>
    notes
      .filter((note) => note.category === category)
      .map(({ text }) => ({ label: timeCategoryNames[language][category], value: text })),
  );
}

/** What a schedule calls a date: "Sun, Mar 14". */
export function dayLabel(date: string, language: Language): string {
  return formatWallTime(date, 'shortDay', localeOf(language));
}

/** On a day after its first, what stands for the start: "Until 6:00 PM", or "All day". */
export function laterDayLabel({ localDate, end }: Occurrence, date: string, language: Language) {
  if (date <= localDate) return undefined;

  const { allDay, until } = wording[language];

  return end.startsWith(date)
    ? `${until} ${formatWallTime(end, 'time', localeOf(language))}`
    : allDay;
}

/** "8:00 AM", or "All day". */
export function startLabel({ start, allDay }: Occurrence, language: Language): string {
  if (allDay) return wording[language].allDay;

  return withNight(formatWallTime(start, 'time', localeOf(language)), start, language);
}
