import { createContext, use } from 'react';

export interface Clock {
  now(): Date;
  /** The computer's own zone. */
  timezone: string;
}

export const ClockContext = createContext<Clock | null>(null);

export function useClock(): Clock {
  const clock = use(ClockContext);
  if (!clock) throw new Error('The entry point must hand in a clock');
  return clock;
}
