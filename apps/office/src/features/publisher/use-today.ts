import { wallTimeAt } from '@parish/contract';
import { useClock } from '../../data/clock';

/** The publisher has no parish, so this is the date where their computer is. */
export function useToday(): string {
  const clock = useClock();

  return wallTimeAt(clock.now(), clock.timezone).slice(0, 10);
}
