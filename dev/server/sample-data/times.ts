// Shorthand for writing a schedule. Everything recurs without end, so the samples never go stale.
import { toWallTime, type EventCategory, type NewEvent } from '@parish/contract';
import { startsWithin } from '@parish/server/features/schedule/events/recurrence';

export type SampleEvent = NewEvent & { sometimesCancelled?: boolean };

type Details = Partial<SampleEvent> & { minutes?: number };

export const weekly = (days: string) => `FREQ=WEEKLY;BYDAY=${days}`;

/** `1FR` is the first Friday, and `-1SU` the last Sunday. */
export const monthly = (day: string) => `FREQ=MONTHLY;BYDAY=${day}`;

export function vigilMass(time: string, details?: Details) {
  return series('mass', 'Vigil Mass', weekly('SA'), time, details);
}

export function sundayMass(time: string, details?: Details) {
  return series('mass', 'Sunday Mass', weekly('SU'), time, details);
}

export function spanishMass(time: string) {
  return sundayMass(time, { title: 'Misa en español', language: 'es' });
}

export function dailyMass(days: string, time: string, details?: Details) {
  return series('mass', 'Daily Mass', weekly(days), time, { minutes: 30, ...details });
}

export function confession(days: string, time: string, details?: Details) {
  return series('confession', 'Confession', weekly(days), time, { minutes: 45, ...details });
}

export function adoration(rrule: string, time: string, details?: Details) {
  return series('adoration', 'Adoration', rrule, time, details);
}

export function gathering(title: string, rrule: string, time: string, details?: Details) {
  return series('event', title, rrule, time, { minutes: 90, ...details });
}

function series(
  category: EventCategory,
  title: string,
  rrule: string,
  time: string,
  { minutes = 60, ...details }: Details = {},
): SampleEvent {
  const first = firstStartIn2025(rrule, time);
  const start = toWallTime(first);
  const end = toWallTime(first + minutes);

  return { category, title, start, end, rrule, ...details };
}

function firstStartIn2025(rrule: string, time: string): number {
  const [start] = startsWithin(
    { localStart: `2025-01-01T${time}`, rrule, timezone: 'UTC' },
    { first: '2025-01-01T00:00', last: '2025-01-31T23:59' },
  );

  if (!start) throw new Error(`${rrule} does not occur in January`);
  return start;
}
