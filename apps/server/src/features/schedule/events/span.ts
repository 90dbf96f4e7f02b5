import { addMinutes } from '@parish/contract';

/** Two wall times, both included. */
export interface Span {
  first: string;
  last: string;
}

export function spanOfDates(from: string, to: string): Span {
  return { first: `${from}T00:00`, last: `${to}T23:59` };
}

export function isWithin(wallTime: string, { first, last }: Span): boolean {
  return first <= wallTime && wallTime <= last;
}

/** Pieces of 24 hours, of which the last may be shorter. */
export function splitIntoDays(span: Span): Span[] {
  const days: Span[] = [];

  for (let first = span.first; first <= span.last; first = addMinutes(first, 24 * 60)) {
    const last = addMinutes(first, 24 * 60 - 1);
    days.push({ first, last: last < span.last ? last : span.last });
  }
  return days;
}
