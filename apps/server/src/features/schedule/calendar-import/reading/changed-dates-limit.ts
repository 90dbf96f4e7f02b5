import { calendarLimits } from '@parish/contract/office';
import { Refusal } from '../../../../refusal';
import type { Section } from './split-calendar';
import { Unreadable } from './unreadable';

/** Each added, removed or moved date is a stored row, and a few lines can make thousands. */
export function checkChangedDates(count: number): void {
  if (count <= calendarLimits.changedDates) return;

  const most = calendarLimits.changedDates.toLocaleString('en-US');
  throw new Refusal(
    'too_large',
    `A calendar can add, remove or move ${most} dates of its series at most.`,
  );
}

export function checkChangedDatesOfSeries(count: number): void {
  if (count <= calendarLimits.changedDatesOfSeries) return;

  const most = calendarLimits.changedDatesOfSeries.toLocaleString('en-US');
  throw new Unreadable(`More than ${most} of its dates are added, removed or moved`);
}

/** Counted without the parser, so that a vast list is refused before it is read. */
export function countListedDates(events: Section[]): number {
  let count = 0;

  for (const { lines } of events) {
    const lists = lines.filter((line) => /^(RDATE|EXDATE)/i.test(line));

    for (const list of lists) count += list.split(',', calendarLimits.changedDates + 1).length;
  }
  return count;
}
