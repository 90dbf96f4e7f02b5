export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function minutesAgo(clock: Clock, minutes: number): Date {
  return new Date(clock.now().getTime() - minutes * 60_000);
}

export function secondsFromNow(clock: Clock, seconds: number): Date {
  return new Date(clock.now().getTime() + seconds * 1000);
}
