import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';
import { fromWallMilliseconds, isWithin, toWallMilliseconds, type Span } from './wall-time';

export interface Recurrence {
  localStart: string;
  /** An iCalendar rule, or null for an event that happens once. */
  rrule: string | null;
  timezone: string;
}

/** The wall times within the span at which an event starts, before any is cancelled or moved. */
export function startsWithin({ localStart, rrule, timezone }: Recurrence, span: Span): string[] {
  if (rrule === null) return isWithin(localStart, span) ? [localStart] : [];

  // The rule runs on wall times. Given the real zone, it would drop a time that daylight saving
  // skips, and leave an hour of overnight Adoration without anyone.
  const start = `${localStart.replace(/[-:]/g, '')}00Z`;
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${withUntilAsWallTime(rrule, timezone)}`,
  });

  return rule
    .between(
      new Date(toWallMilliseconds(span.first)),
      new Date(toWallMilliseconds(span.last)),
      true,
    )
    .map((time) => fromWallMilliseconds(time.epochMilliseconds));
}

/** iCalendar gives UNTIL as a date, which needs no change, or as an instant in UTC. */
function withUntilAsWallTime(rrule: string, timezone: string): string {
  return rrule.replace(/(?<=UNTIL=)\d{8}T\d{6}Z/i, (instant) => {
    const until = Temporal.Instant.from(instant).toZonedDateTimeISO(timezone).toPlainDateTime();
    return `${until.toString().replace(/[-:]/g, '')}Z`;
  });
}
