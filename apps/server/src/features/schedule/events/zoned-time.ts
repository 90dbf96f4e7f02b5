import { millisecondsInMinute, minutesInDay, toWallMinute, toWallTime } from '@parish/contract';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

export interface ZonedTime {
  wallMinute: number;
  date: string;
  /** Like `-05:00`. */
  offset: string;
  /** Milliseconds since 1970. */
  instant: number;
}

interface ZonedDay {
  midnight: ZonedTime;
  clocksChange: boolean;
}

// Asking Temporal about every occurrence would cost more than expanding the rules,
// so it is asked once about each day.
const days = new LRUCache<string, ZonedDay>({ max: 10_000 });

/** A 02:30 that daylight saving skips becomes 03:30. A 01:30 that it repeats is the first one. */
export function inZone(wallMinute: number, timezone: string): ZonedTime {
  const sinceMidnight = wallMinute % minutesInDay;
  const { midnight, clocksChange } = dayFrom(wallMinute - sinceMidnight, timezone);
  if (clocksChange) return lookUp(wallMinute, timezone);

  const instant = midnight.instant + sinceMidnight * millisecondsInMinute;
  return { wallMinute, date: midnight.date, offset: midnight.offset, instant };
}

/** Like `2027-03-14T08:00:00-05:00`. */
export function formatZonedTime({ date, wallMinute, offset }: ZonedTime): string {
  const hour = String(Math.floor(wallMinute / 60) % 24).padStart(2, '0');
  const minute = String(wallMinute % 60).padStart(2, '0');

  return `${date}T${hour}:${minute}:00${offset}`;
}

function dayFrom(firstMinute: number, timezone: string): ZonedDay {
  const key = `${timezone} ${firstMinute}`;
  const known = days.get(key);
  if (known) return known;

  const before = lookUp(firstMinute - 1, timezone);
  const after = lookUp(firstMinute + minutesInDay, timezone);
  const day = {
    midnight: lookUp(firstMinute, timezone),
    clocksChange: before.offset !== after.offset,
  };

  days.set(key, day);
  return day;
}

function lookUp(wallMinute: number, timezone: string): ZonedTime {
  const time = Temporal.PlainDateTime.from(toWallTime(wallMinute)).toZonedDateTime(timezone);
  const wallTime = time.toPlainDateTime().toString();

  return {
    wallMinute: toWallMinute(wallTime),
    date: wallTime.slice(0, 10),
    offset: time.offset,
    instant: time.epochMilliseconds,
  };
}
