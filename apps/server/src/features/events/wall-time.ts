// A wall time is what the parish's clock shows, written like `2027-03-14T08:00`. For arithmetic
// it becomes a wall minute: a count of minutes since 1970 on a clock that never changes.

/** Two wall times, both included. */
export interface Span {
  first: string;
  last: string;
}

export const millisecondsInMinute = 60_000;

export function isWithin(wallTime: string, { first, last }: Span): boolean {
  return first <= wallTime && wallTime <= last;
}

export function toWallMinute(wallTime: string): number {
  return Date.parse(`${wallTime}Z`) / millisecondsInMinute;
}

export function toWallTime(wallMinute: number): string {
  return new Date(wallMinute * millisecondsInMinute).toISOString().slice(0, 16);
}
