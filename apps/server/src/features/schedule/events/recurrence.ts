import {
  isInSeason,
  millisecondsInMinute,
  minutesInWeek,
  toWallMinute,
  toWallTime,
  wallTimeOfUntil,
} from '@parish/contract';
import { LRUCache } from 'lru-cache';
import { RRuleTemporal } from 'rrule-temporal';
import { isWithin, spanOfDates, type Span } from './span';

export interface Series {
  localStart: string;
  /** An iCalendar rule, or null for an event that happens once. */
  rrule: string | null;
  /** The part of each year in which the rule holds, if not all of it. */
  season?: string | null;
  timezone: string;
}

/** Far enough to find a 29 February. */
const minutesAhead = 5 * 366 * 24 * 60;

// Parsing a rule costs five times as much as expanding it for a week. These take about 20 MB,
// and hold the rules of the largest city.
const rules = new LRUCache<string, RRuleTemporal>({
  max: 10_000,
  memoMethod: (rruleString) => new RRuleTemporal({ rruleString, cache: false }),
});

/** The wall minutes within the span at which an event starts, before any is cancelled or moved. */
export function startsWithin(
  { localStart, rrule, season, timezone }: Series,
  span: Span,
): number[] {
  if (rrule === null) return isWithin(localStart, span) ? [toWallMinute(localStart)] : [];

  const first = span.first > localStart ? span.first : localStart;
  if (first > span.last) return [];

  return readRule(localStart, rrule, timezone)
    .between(new Date(`${first}Z`), new Date(`${span.last}Z`), true)
    .map((time) => time.epochMilliseconds / millisecondsInMinute)
    .filter((start) => !season || isInSeason(toWallTime(start), season));
}

export function startsOn(series: Series, date: string): string[] {
  return startsWithin(series, spanOfDates(date, date)).map(toWallTime);
}

export function givesStart(series: Series, start: string): boolean {
  return startsOn(series, start.slice(0, 10)).includes(start);
}

/** The first few starts from a wall time on. It looks at ever longer spans, to stop early. */
export function nextStarts(series: Series, from: string, most: number): string[] {
  const starts: number[] = [];
  let first = toWallMinute(from > series.localStart ? from : series.localStart);
  const horizon = first + minutesAhead;

  for (let minutes = minutesInWeek; first <= horizon && starts.length < most; minutes *= 4) {
    const last = Math.min(first + minutes, horizon);
    starts.push(...startsWithin(series, { first: toWallTime(first), last: toWallTime(last) }));
    first = last + 1;
  }

  return starts.slice(0, most).map(toWallTime);
}

/** Every start of a rule with a COUNT. It throws when they are too far apart to be counted. */
export function countedStarts({ localStart, rrule, timezone }: Series): string[] | undefined {
  if (!rrule?.includes('COUNT=')) return undefined;

  return readRule(localStart, rrule, timezone)
    .all()
    .map((time) => toWallTime(time.epochMilliseconds / millisecondsInMinute));
}

/** The last start of a rule with a COUNT, which the library can find without listing the others. */
export function lastCountedStart({ localStart, rrule, timezone }: Series): string | undefined {
  const last = rrule && readRule(localStart, rrule, timezone).previous(new Date('9999-01-01'));

  return last ? toWallTime(last.epochMilliseconds / millisecondsInMinute) : undefined;
}

// The library is told that wall times are UTC. Given the real zone, it would drop a time that
// daylight saving skips, and an hour of overnight Adoration would vanish without a word.
function readRule(localStart: string, rrule: string, timezone: string) {
  const onWallClock = rrule.replace(
    /(?<=UNTIL=)[^;]+/,
    (until) => `${asRuleTime(wallTimeOfUntil(until, timezone))}Z`,
  );

  return rules.memo(`DTSTART:${asRuleTime(localStart)}Z\nRRULE:${onWallClock}`);
}

/** `2027-03-14T08:00` gives `20270314T080000`. */
export function asRuleTime(wallTime: string): string {
  return `${wallTime.replace(/[-:]/g, '')}00`;
}
