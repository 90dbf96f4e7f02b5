import { isInSeason, minutesBetween, type Occurrence, weekdayOf } from '@parish/contract';
import { addDays, addMonths, daysBetween, monthOf } from '@parish/liturgy/dates';
import type { EventChoice } from './reminder-choices';

/** One date of a series, as it was when it was chosen. */
interface ChosenDate extends Pick<EventChoice, 'time' | 'earliest' | 'latest'> {
  date: string;
}

// Far enough to reach any other weekday.
const mostDaysShifted = 6;

/** It stays the same when one date is moved, and when the whole series changes its hour. */
export function originalDateOf({ originalStart }: Occurrence) {
  return originalStart.slice(0, 10);
}

export function originalTimeOf({ originalStart }: Occurrence) {
  return originalStart.slice(11);
}

/** It stays the same when staff change "this and following". */
export function seriesIdOf({ firstEventId, eventId }: Occurrence) {
  return firstEventId ?? eventId;
}

/** A link or a saved choice may name the series, or the part of it that the occurrence is in. */
function belongsTo(occurrence: Occurrence, eventId: string) {
  return occurrence.eventId === eventId || seriesIdOf(occurrence) === eventId;
}

export function thisMonthAndNext(today: string) {
  return [monthOf(today), addMonths(monthOf(today), 1)];
}

/** This month and the next, and any other in which a chosen date may be found. */
export function monthsToWatch(today: string, date: string | null, currentDate?: string) {
  if (date === null) return thisMonthAndNext(today);

  const shifted = [addDays(date, -mostDaysShifted), addDays(date, mostDaysShifted)];
  const dates = [date, currentDate ?? date, ...shifted.filter((each) => each >= today)];

  return [...new Set([...thisMonthAndNext(today), ...dates.map(monthOf)])].sort();
}

/**
 * The coming dates around an occurrence on which its series has no other. If it goes and one appears
 * there, the series has changed its day. So a daily Mass that loses a date is not taken for moved.
 */
export function freeDatesAround(occurrence: Occurrence, occurrences: Occurrence[], today: string) {
  const date = originalDateOf(occurrence);
  const taken = new Set(wholeSeriesOf(occurrence.eventId, occurrences).map(originalDateOf));
  const isFree = (other: string) =>
    other >= today && !taken.has(other) && Math.abs(daysBetween(date, other)) <= mostDaysShifted;

  let earliest = date;
  while (isFree(addDays(earliest, -1))) earliest = addDays(earliest, -1);

  let latest = date;
  while (isFree(addDays(latest, 1))) latest = addDays(latest, 1);

  return { earliest, latest };
}

/** Where one date of a series is now. */
export function findChosenDate(chosen: ChosenDate, series: Occurrence[]) {
  const { date, time, earliest = date, latest = date } = chosen;
  const daysAway = (each: Occurrence) => Math.abs(daysBetween(date, originalDateOf(each)));

  const [nearest] = oneADay(series, time)
    .filter((each) => earliest <= originalDateOf(each) && originalDateOf(each) <= latest)
    .sort((a, b) => daysAway(a) - daysAway(b));

  // Moving an event that does not repeat changes its original date too, so any date matches.
  return nearest ?? series.find(({ repeats }) => !repeats);
}

/** Those of its parish's occurrences, which come in time order, that a choice is about. */
export function chosenOccurrences(choice: EventChoice, occurrences: Occurrence[]) {
  const own = wholeSeriesOf(choice.eventId, occurrences);
  const alike = occurrences.filter((each) => mayContinue(choice, each));
  const series = [
    ...own,
    ...replacementOf(own, alike),
    ...alike.filter((each) => isOtherSeasonOf(own, each) && isOnChosenWeekday(choice, each)),
  ];
  if (choice.date === null) return oneADay(series, choice.time);

  const found = findChosenDate({ ...choice, date: choice.date }, series);

  return found ? [found] : [];
}

export function wholeSeriesOf(eventId: string, occurrences: Occurrence[]) {
  const known = occurrences.find((each) => belongsTo(each, eventId));

  return known ? occurrences.filter((each) => seriesIdOf(each) === seriesIdOf(known)) : [];
}

/** Of the parish's other series with its title, those that will never take an occurrence's place. */
export function namesakeIdsOf(occurrence: Occurrence, occurrences: Occurrence[]) {
  const own = wholeSeriesOf(occurrence.eventId, occurrences);
  const ids = occurrences
    .filter((each) => each.title === occurrence.title && !isOtherSeasonOf(own, each))
    .map(seriesIdOf);

  return [...new Set(ids)].filter((id) => id !== seriesIdOf(occurrence));
}

export function weekdaysOf({ eventId }: Occurrence, occurrences: Occurrence[]) {
  const own = wholeSeriesOf(eventId, occurrences);

  return [...new Set(own.map(({ originalStart }) => weekdayOf(originalStart)))];
}

function mayContinue({ title, namesakeIds }: EventChoice, other: Occurrence) {
  return other.repeats && other.title === title && !namesakeIds.some((id) => belongsTo(other, id));
}

/**
 * An imported calendar ends a series and starts another without linking the two. The new one is
 * known by starting after the old one's end.
 */
function replacementOf(own: Occurrence[], alike: Occurrence[]) {
  const lastDate = own.at(-1)?.localDate ?? '';
  const alongside = new Set(alike.filter(({ localDate }) => localDate <= lastDate).map(seriesIdOf));

  return alike.filter((each) => !each.season && !alongside.has(seriesIdOf(each)));
}

/** A Mass's summer hour is a series of its own, whose season has none of that Mass's dates. */
function isOtherSeasonOf(own: Occurrence[], { season }: Occurrence) {
  return (
    season !== undefined &&
    own.every((each) => each.season !== undefined && !isInSeason(originalDateOf(each), season))
  );
}

function isOnChosenWeekday({ weekdays }: EventChoice, { originalStart }: Occurrence) {
  return weekdays?.includes(weekdayOf(originalStart)) ?? true;
}

/** Of several starts on one day, the one nearest to the chosen time. */
function oneADay(series: Occurrence[], time: string) {
  const byDate = new Map<string, Occurrence>();
  const minutesAway = (each: Occurrence) =>
    Math.abs(minutesBetween(`${originalDateOf(each)}T${time}`, each.originalStart));

  for (const occurrence of series) {
    const date = originalDateOf(occurrence);
    const rival = byDate.get(date);

    if (!rival || minutesAway(occurrence) < minutesAway(rival)) byDate.set(date, occurrence);
  }

  return [...byDate.values()];
}
