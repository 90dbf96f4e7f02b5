import { addDays, datesBetween, daysBetween } from '../dates';
import type { CalendarDay, CalendarRegion, Celebration, Language } from '../vocabulary';
import { calendarDay } from './calendar-day';
import { datesOfCelebrations, everyCelebration } from './every-celebration';
import { isHolyDay } from './holy-day';
import { nextDate } from './next-date';
import { otherNames } from './other-names';
import { rankNames, ranks } from './ranks';
import { asksForHolyDays, keyWordsOf, yearAskedFor } from './search-words';

interface Searcher {
  today: string;
  region: CalendarRegion;
  language: Language;
}

export interface FoundCelebration {
  celebration: Celebration;
  day: CalendarDay;
  /** Its usual date, in a year when it is moved to `day`. */
  movedFrom?: string;
  /** The day when it would next have fallen, if a higher celebration had not displaced it. */
  displacedOn?: CalendarDay;
}

/**
 * Finds celebrations by a name in either language, each at its next date from today or from the
 * start of a year that is typed. The best matches come first, and among equals the soonest.
 */
export function searchCalendar(typed: string, searcher: Searcher): FoundCelebration[] {
  const { today, region, language } = searcher;
  const year = yearAskedFor(typed, today);
  const from = year === undefined ? today : `${year}-01-01`;
  if (!calendarDay(from, region, language)) return [];
  if (asksForHolyDays(typed)) return holyDaysOfObligationFrom(from, searcher);

  const words = keyWordsOf(typed);
  const datesById = datesOfCelebrations(region);
  const matches = [];

  for (const each of everyCelebration()) {
    const isPlainWeekday = rankNames.get(each.rank_num) === 'ferial' && !otherNames[each.id];
    const closeness = isPlainWeekday ? -1 : closenessOf(each, words);
    if (closeness === -1) continue;

    const found = findFrom(from, each.id, datesById.get(each.id) ?? [], searcher);
    if (found) matches.push({ found, closeness });
  }

  return matches
    .sort((a, b) => a.closeness - b.closeness || daysBetween(b.found.day.date, a.found.day.date))
    .map(({ found }) => found);
}

/** A year of them. Only Christmas is listed when it falls on a Sunday. */
function holyDaysOfObligationFrom(from: string, { region, language }: Searcher) {
  return datesBetween(from, addDays(from, 364))
    .flatMap((date) => calendarDay(date, region, language) ?? [])
    .filter((day) => day.obligation && isHolyDay(day))
    .map((day) => ({ day, celebration: day.celebrations[0] }));
}

/** The place of the best way in which a celebration matches, or -1. */
function closenessOf({ id, en, es }: Record<'id' | Language, string>, words: string[]): number {
  if (words.length === 0) return 0;

  // "Saint Patrick, Bishop" and "The Nativity of the Lord (Christmas)" go by each of their parts.
  const names = [...`${en},${es}`.split(/[,(]/), ...(otherNames[id] ?? [])].map(keyWordsOf);
  // An id has places that the titles leave out, as in `teresa_of_jesus_of_avila_virgin`.
  const known = [...names.flat(), ...keyWordsOf(id)];

  return [
    names.some((name) => name.join() === words.join()),
    words.every((word) => known.includes(word)),
    words.every((word) => known.some((each) => each.startsWith(word))),
  ].indexOf(true);
}

function findFrom(
  from: string,
  id: string,
  dates: string[],
  { region, language }: Searcher,
): FoundCelebration | undefined {
  const next = nextDate(dates, from);
  const day = next && calendarDay(next.date, region, language);
  const celebration = day?.celebrations.find((each) => each.id === id);
  if (!next || !day || !celebration) return undefined;

  // A saint is also missing from the years before he or she was added to the calendar.
  const leftOutOn = next.leftOutOn ? calendarDay(next.leftOutOn, region, language) : undefined;
  const isOutranked = leftOutOn && leftOutOn.celebrations[0].rank_num < ranks.weekday;

  return {
    celebration,
    day,
    movedFrom: next.movedFrom,
    displacedOn: isOutranked ? leftOutOn : undefined,
  };
}
