import { limits } from '@parish/contract';
import { Refusal } from '../../../refusal';
import type { GivenSchedule } from './time';

export function excessOf({ times, notes }: GivenSchedule): string | undefined {
  if (times.length > limits.regularTimes) {
    return `A parish can have ${limits.regularTimes} regular times at most`;
  }
  if (notes.length > limits.standingNotes) {
    return `A parish can have ${limits.standingNotes} standing notes at most`;
  }
  return undefined;
}

export function checkLimits(schedule: GivenSchedule): void {
  const excess = excessOf(schedule);
  if (excess) throw new Refusal('too_large', excess);
}
