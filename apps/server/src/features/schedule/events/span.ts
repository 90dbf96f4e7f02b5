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

export function startingEarlier({ first, last }: Span, minutes: number): Span {
  return { first: addMinutes(first, -minutes), last };
}

/** Pieces of so many days, of which the last may be shorter. */
export function splitSpan(span: Span, days: number): Span[] {
  const minutes = days * 24 * 60;
  const pieces: Span[] = [];

  for (let first = span.first; first <= span.last; first = addMinutes(first, minutes)) {
    const last = addMinutes(first, minutes - 1);
    pieces.push({ first, last: last < span.last ? last : span.last });
  }
  return pieces;
}
