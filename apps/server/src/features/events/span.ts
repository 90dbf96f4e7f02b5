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
