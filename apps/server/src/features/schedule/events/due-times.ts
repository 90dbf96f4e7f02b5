// For something that is to happen once, at a time on a parish's clock. The instant is worked out
// afresh at each look, so that it follows a change of the parish's zone.
import {
  limits,
  millisecondsInMinute,
  minutesInDay,
  toWallMinute,
  wallTimeAt,
} from '@parish/contract';
import type { Clock } from '../../../clock';
import { Refusal } from '../../../refusal';
import { inZone } from './zoned-time';

/** In whole minutes. It is negative until the time comes. */
export function minutesOverdue(clock: Clock, wallTime: string, timezone: string): number {
  const { instant } = inZone(toWallMinute(wallTime), timezone);

  return Math.floor((clock.now().getTime() - instant) / millisecondsInMinute);
}

export function checkDueTime(clock: Clock, wallTime: string, timezone: string): void {
  const minutesAhead = -minutesOverdue(clock, wallTime, timezone);

  if (minutesAhead < 0) {
    throw new Refusal('time_passed', 'That time has passed at the parish. Choose a later one.');
  }
  if (minutesAhead > limits.daysAhead * minutesInDay) {
    throw new Refusal('too_far_ahead', `Choose a time within ${limits.daysAhead} days.`);
  }
}

/** What the world's foremost clocks show. Nothing later can be due in any parish. */
export function latestWallTime(clock: Clock): string {
  return wallTimeAt(clock.now(), 'Pacific/Kiritimati');
}
