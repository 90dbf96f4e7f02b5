// Perpetual Adoration is stored as Adoration from midnight to midnight on every day. The database
// marks such an event `perpetual`, however it was entered.
import { type StandingNote, weekdays } from '@parish/contract';
import { capitalised } from '@parish/presentation';
import type { GivenSchedule, GivenTime } from './time';

export const wholeDay = { start: '00:00', end: '00:00' };

const namesIt = /perpetua|24\/7|24 ho?u?r/i;

/** Any other word, such as "suspended" or "Fridays", may mean that it is not always open. */
const harmlessWords = new Set(
  `perpetual eucharistic adoration chapel is open available 24/7 24 hour hours hrs a day 7 days week
  adoración adoracion eucarística eucaristica perpetua las horas del al día dia`.split(/\s+/),
);

const trailingPlace =
  /\s(?:in|at|en) (?:the |our |la )?((?:\S+ ){0,3}(?:chapel|church|capilla|iglesia)|St\.? \S+?)\.?$/i;

/** Turns each note that plainly says "Perpetual Adoration" into its seven days. */
export function withPerpetualTimes<Schedule extends GivenSchedule>(given: Schedule): Schedule {
  return {
    ...given,
    times: [...given.times, ...given.notes.flatMap(perpetualTimesOf)],
    notes: given.notes.filter((note) => perpetualTimesOf(note).length === 0),
  };
}

export function perpetualTimesOf({ category, text }: StandingNote): GivenTime[] {
  const statement = text.replace(trailingPlace, '').toLowerCase();
  const words = statement.match(/[\p{Letter}\d/]+/gu) ?? [];
  const isPlain = namesIt.test(statement) && words.every((word) => harmlessWords.has(word));
  if (category !== 'adoration' || !isPlain) return [];

  const place = trailingPlace.exec(text)?.[1];
  const details = { language: null, location: place ? capitalised(place) : null, notes: null };

  return weekdays.map((weekday) => ({ category, weekday, week: null, ...wholeDay, ...details }));
}

/** An import's report counts times, and to its reader Perpetual Adoration is a note. */
export function isCounted({ category, start, end }: GivenTime): boolean {
  return category !== 'adoration' || start !== wholeDay.start || end !== wholeDay.end;
}
