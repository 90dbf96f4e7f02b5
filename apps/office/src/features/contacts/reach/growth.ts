import type { DayReach, ReachHistory } from '@parish/contract/office';
import { addDays } from '@parish/liturgy/dates';
import { formatCount } from '../../../ui/numbers';

/** The day that today is compared with: 30 days ago, or the first day of a shorter history. */
export function baselineOf({ today, earlier }: ReachHistory): DayReach | undefined {
  const monthAgo = addDays(today.date, -30);

  return earlier.findLast(({ date }) => date <= monthAgo) ?? earlier[0];
}

export function changeWords(before: number, now: number): string {
  if (now === before) return 'No change';

  return `${now > before ? 'Up' : 'Down'} ${formatCount(Math.abs(now - before))}`;
}
