import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';
import { isWithin, millisecondsInMinute, toWallMinute, type Span } from './wall-time';

export interface Recurrence {
  localStart: string;
  /** An iCalendar rule, or null for an event that happens once. */
  rrule: string | null;
  timezone: string;
}

/** The wall minutes within the span at which an event starts, before any is cancelled or moved. */
export function startsWithin({ localStart, rrule, timezone }: Recurrence, span: Span): number[] {
  if (rrule === null) return isWithin(localStart, span) ? [toWallMinute(localStart)] : [];

  // The library is told that wall times are UTC. Given the real zone, it would drop a time that
  // daylight saving skips, and an hour of overnight Adoration would vanish without a word.
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${asUtc(`${localStart}:00`)}\nRRULE:${withWallUntil(rrule, timezone)}`,
  });

  return rule
    .between(new Date(`${span.first}Z`), new Date(`${span.last}Z`), true)
    .map((time) => time.epochMilliseconds / millisecondsInMinute);
}

/** iCalendar gives UNTIL as a date, which needs no change, or as a real instant. */
function withWallUntil(rrule: string, timezone: string): string {
  return rrule.replace(/(?<=UNTIL=)\d{8}T\d{6}Z/i, (instant) => {
    const until = Temporal.Instant.from(instant).toZonedDateTimeISO(timezone);
    return asUtc(until.toPlainDateTime().toString());
  });
}

/** `2027-03-14T08:00:00` gives `20270314T080000Z`. */
function asUtc(dateTime: string): string {
  return `${dateTime.replace(/[-:]/g, '')}Z`;
}
