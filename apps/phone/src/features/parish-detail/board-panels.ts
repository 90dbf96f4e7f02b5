import { runsOn, timeCategories, type Occurrence, type StandingNote } from '@parish/contract';
import type { CalendarDay } from '@parish/liturgy/vocabulary';

type Week = Map<string, CalendarDay | undefined>;

/**
 * Sorts the week's times, the next dates of monthly ones and the standing notes under the board's
 * headings, which are keys of the catalogue. The occurrences are in time order, from the week's start.
 */
export function boardPanels(occurrences: Occurrence[], standingNotes: StandingNote[], week: Week) {
  const isInWeek = (time: Occurrence) => [...week.keys()].some((date) => runsOn(time, date));
  const shown = occurrences.filter(
    (time) => isInWeek(time) || isNextOfMonthlyTime(time, occurrences),
  );
  const triduum = shown.filter((time) => isTriduumLiturgy(time, week.get(time.localDate)));
  const others = shown.filter((time) => !triduum.includes(time));

  const panels = [
    { heading: 'liturgy.season.triduum' as const, times: triduum, notes: [] },
    ...timeCategories.map((category) => ({
      heading: `events.category.${category}` as const,
      times: others.filter((time) => time.category === category),
      notes: standingNotes.filter((note) => note.category === category),
    })),
  ];

  return panels.filter(({ times, notes }) => times.length > 0 || notes.length > 0);
}

function isNextOfMonthlyTime(time: Occurrence, occurrences: Occurrence[]) {
  if (time.weekOfMonth === undefined) return false;

  const next = occurrences.find(
    ({ eventId, weekOfMonth }) => eventId === time.eventId && weekOfMonth === time.weekOfMonth,
  );

  return time === next;
}

function isTriduumLiturgy(time: Occurrence, day?: CalendarDay) {
  if (day?.season !== 'triduum' || time.cancelReason === 'triduum') return false;

  return time.category === 'mass' || time.passionLiturgy === true;
}
