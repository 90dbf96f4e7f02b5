// A wall time is what the parish's clock shows, written like `2027-03-14T08:00`. For arithmetic
// it becomes a wall minute: a count of minutes since 1970 on a clock that never changes.
import { z } from 'zod';
import { EventDate } from './events';

export const WallTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:00)?$/, {
    error: "must be a time on the parish's clock, written like 2027-03-14T08:00",
    abort: true,
  })
  .refine((time) => EventDate.safeParse(time.slice(0, 10)).success, {
    error: 'must be on a real date in the years 1980 to 2199',
    abort: true,
  })
  .overwrite((time) => time.slice(0, 16));

export const millisecondsInMinute = 60_000;
export const minutesInDay = 24 * 60;
export const minutesInWeek = 7 * minutesInDay;

export function toWallMinute(wallTime: string): number {
  return Date.parse(`${wallTime}Z`) / millisecondsInMinute;
}

export function toWallTime(wallMinute: number): string {
  return new Date(wallMinute * millisecondsInMinute).toISOString().slice(0, 16);
}

export function addMinutes(wallTime: string, minutes: number): string {
  return toWallTime(toWallMinute(wallTime) + minutes);
}

/** By the wall clock, so that Adoration until 07:00 ends at 07:00 on the night the clocks change. */
export function minutesBetween(start: string, end: string): number {
  return toWallMinute(end) - toWallMinute(start);
}

// Building a formatter costs far more than using one.
const clocks = new Map<string, Intl.DateTimeFormat>();

/** What a zone's clocks show at an instant, as `2027-03-14T08:00`. */
export function wallTimeAt(instant: Date, timeZone: string): string {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);

  const parts = clock.formatToParts(instant);
  const part = (name: string) => parts.find(({ type }) => type === name)?.value ?? '';

  return `${part('year')}-${part('month')}-${part('day')}T${part('hour')}:${part('minute')}`;
}
