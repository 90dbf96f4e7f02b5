import {
  timeCategories,
  type Occurrence,
  type ScheduleRow,
  type StandingNote,
  type TimeCategory,
} from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';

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
  const words = wording[language];
  const times = formatter(language, { hour: 'numeric', minute: '2-digit' });

  function lineFor({ start, allDay, title, church, cancelled }: Occurrence) {
    const wallClock = new Date(`${start.slice(0, 16)}:00Z`);
    const time = allDay ? words.allDay : times.format(wallClock);
    const line = [time, title, church?.name].filter(Boolean).join(' · ');

    return cancelled ? `${line} (${words.cancelled})` : line;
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
  const days = formatter(language, { weekday: 'short', month: 'short', day: 'numeric' });

  return days.format(new Date(date));
}

// The parish's wall clock is read as UTC, so that the editor's own time zone plays no part.
function formatter(language: Language, options: Intl.DateTimeFormatOptions) {
  return new Intl.DateTimeFormat(`${language}-US`, { ...options, timeZone: 'UTC' });
}
