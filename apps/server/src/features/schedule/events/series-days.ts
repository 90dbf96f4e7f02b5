// The days on which a series falls, apart from its hour, its first date and its end.
import { isDeepStrictEqual } from 'node:util';
import { endlessRule, partsOfRule, recurrenceOfRule } from '@parish/contract';
import { addDays, daysBetween } from '@parish/liturgy/dates';
import { nextStarts, type Series } from './recurrence';

export function firstDateOf({ localStart }: Series): string {
  return localStart.slice(0, 10);
}

export function haveSameDays(a: Series, b: Series): boolean {
  const patternOf = ({ rrule, localStart, timezone }: Series) =>
    recurrenceOfRule(rrule && endlessRule(rrule), localStart, timezone);

  // Every other week, and a day of the month, also depend on the first date.
  const date = firstDateOf(a.localStart > b.localStart ? a : b);

  return isDeepStrictEqual(patternOf(a), patternOf(b)) && dayFrom(a, date) === dayFrom(b, date);
}

/** The first of the series' days from a date on, as if the series had always run. */
export function dayFrom(series: Series, date: string): string | undefined {
  const { localStart, rrule, timezone } = series;
  const always = {
    localStart: `${inStepBy(series, date)}${localStart.slice(10)}`,
    rrule: rrule && endlessRule(rrule),
    timezone,
  };

  return nextStarts(always, `${date}T00:00`, 1)[0]?.slice(0, 10);
}

/** A first date, no later than `date`, from which the rule gives the same days. */
function inStepBy(series: Series, date: string): string {
  const first = firstDateOf(series);
  if (series.rrule === null || first <= date) return first;

  const interval = Number(partsOfRule(series.rrule).get('INTERVAL') ?? 1);
  const roundedUp = (count: number, step: number) => Math.ceil(count / step) * step;

  if (!/MONTHLY|YEARLY/.test(series.rrule)) {
    return addDays(first, -roundedUp(daysBetween(date, first), 7 * interval));
  }

  // Four years at a time, so that a 29 February stays a date.
  const year = Number(first.slice(0, 4));
  const earlierYear = year - roundedUp(year - Number(date.slice(0, 4)) + 1, 4 * interval);

  // A rule that skips centuries has no earlier date that can be written.
  return earlierYear > 1900 ? `${earlierYear}${first.slice(4)}` : first;
}
