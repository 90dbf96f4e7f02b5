import {
  addMinutes,
  guessCategory,
  looksLikePassionLiturgy,
  minutesBetween,
  type DaySheet,
  type SuggestedTime,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { capitalised } from '@parish/presentation';
import type { TypedTime } from './typed-times';

const titles = {
  en: {
    mass: 'Mass',
    christmas: 'Christmas Mass',
    triduum: [
      'Mass of the Lord’s Supper',
      'Celebration of the Lord’s Passion',
      'Easter Vigil',
      'Easter Mass',
    ],
  },
  es: {
    mass: 'Misa',
    christmas: 'Misa de Navidad',
    triduum: [
      'Misa de la Cena del Señor',
      'Celebración de la Pasión del Señor',
      'Vigilia Pascual',
      'Misa de Pascua',
    ],
  },
} satisfies Record<Language, object>;

const liturgyMinutes = 60;

type Span = Pick<SuggestedTime, 'start' | 'end'>;

/** What a time entered under one of a sheet's days most likely is. Staff can correct all of it. */
export function newTime(
  sheet: DaySheet,
  day: string,
  typed: TypedTime,
  language: Language,
): SuggestedTime {
  const date = typed.start === '00:00' ? dateOfMidnight(sheet, day) : day;
  const start = `${date}T${typed.start}`;
  const title = capitalised(typed.title ?? usualTitle(sheet, date, language));
  const category = guessCategory(title);

  const isMass = category === 'mass';
  const isMorningOfEve = date !== sheet.feastDates.at(-1) && typed.start < '12:00';
  const countsForFeast = isMass && sheet.feastDates.includes(date) && !isMorningOfEve;
  const passionLiturgy =
    date === sheet.goodFriday && looksLikePassionLiturgy({ title, category, allDay: false });

  // Confession gets no guessed end, which could strand a latecomer.
  const usualEnd = isMass || passionLiturgy ? addMinutes(start, liturgyMinutes) : start;

  return {
    title,
    category,
    start,
    end: typed.end ? endAt(start, typed.end) : usualEnd,
    churchId: null,
    language: typed.language ?? null,
    kept: true,
    keptIfClosed: false,
    countsForFeast,
    passionLiturgy,
  };
}

/** The same length, from another hour of its day. */
export function movedTo({ start, end }: Span, clock: string): Span {
  const moved = `${start.slice(0, 10)}T${clock}`;

  return { start: moved, end: addMinutes(moved, minutesBetween(start, end)) };
}

/** An hour before the start is on the next day. */
export function endAt(start: string, clock: string): string {
  const date = start.slice(0, 10);

  return `${clock < start.slice(11) ? addDays(date, 1) : date}T${clock}`;
}

/** Midnight on Christmas Eve is the first minute of Christmas Day. */
function dateOfMidnight({ days }: DaySheet, day: string) {
  const next = addDays(day, 1);

  return days.some(({ date }) => date === next) ? next : day;
}

function usualTitle({ kind, days }: DaySheet, date: string, language: Language) {
  const { mass, christmas, triduum } = titles[language];

  if (kind === 'triduum') return triduum[days.findIndex((day) => day.date === date)] ?? mass;

  return kind === 'christmas' ? christmas : mass;
}
