// A wall time is what the parish's clock shows, written like `2027-03-14T08:00`. Wall times sort
// as text. For arithmetic we pretend that they are in UTC, whose clocks never change.
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

/** Two wall times, both included. */
export interface Span {
  first: string;
  last: string;
}

export interface ZonedTime {
  wallTime: string;
  /** Like `2027-03-14T08:00:00-05:00`. */
  text: string;
  /** Milliseconds since 1970. */
  instant: number;
}

export function isWithin(wallTime: string, { first, last }: Span): boolean {
  return first <= wallTime && wallTime <= last;
}

export function toWallMilliseconds(wallTime: string): number {
  return Date.parse(`${wallTime}Z`);
}

export function fromWallMilliseconds(milliseconds: number): string {
  return new Date(milliseconds).toISOString().slice(0, 16);
}

// Looking up offsets is most of the cost of a calendar, and parishes keep much the same hours.
const zonedTimes = new LRUCache<string, ZonedTime>({
  max: 20_000,
  memoMethod: (wallTimeInZone) => {
    const time = Temporal.ZonedDateTime.from(wallTimeInZone, { disambiguation: 'compatible' });
    const text = time.toString({ timeZoneName: 'never' });

    return { wallTime: text.slice(0, 16), text, instant: time.epochMilliseconds };
  },
});

/** A 02:30 that daylight saving skips becomes 03:30. A 01:30 that it repeats is the first one. */
export function inZone(wallTime: string, timezone: string): ZonedTime {
  return zonedTimes.memo(`${wallTime}[${timezone}]`);
}
