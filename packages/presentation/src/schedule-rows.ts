import {
  timeCategories,
  type Occurrence,
  type ScheduleRow,
  type StandingNote,
  type TimeCategory,
} from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from './date-formats';
import { dotted } from './dotted';

const wording = {
  en: { allDay: 'All day', cancelled: 'cancelled' },
  es: { allDay: 'Todo el día', cancelled: 'se cancela' },
} satisfies Record<Language, object>;

export const timeCategoryNames = {
  en: { mass: 'Mass', confession: 'Confession', adoration: 'Adoration' },
  es: { mass: 'Misa', confession: 'Confesión', adoration: 'Adoración' },
} satisfies Record<Language, Record<TimeCategory, string>>;

/** From occurrences in time order, a row for each day with a line for each occurrence. */
export function scheduleRows(occurrences: Occurrence[], language: Language): ScheduleRow[] {
  function lineFor(occurrence: Occurrence) {
    const { title, church, cancelled } = occurrence;
    const line = dotted(startLabel(occurrence, language), title, church?.name);

    return cancelled ? `${line} (${wording[language].cancelled})` : line;
  }

  const dates = new Set(occurrences.map(({ localDate }) => localDate));

  return [...dates].map((date) => {
    const lines = occurrences.filter(({ localDate }) => localDate === date).map(lineFor);

    return { label: dayLabel(date, language), value: lines.join('\n') };
  });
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

/** "8:00 AM", or "All day". */
export function startLabel({ start, allDay }: Occurrence, language: Language): string {
  return allDay ? wording[language].allDay : formatWallTime(start, 'time', localeOf(language));
}
