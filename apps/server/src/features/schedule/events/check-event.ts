import type { NewEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { checkChurch } from '../../parishes/churches/churches';
import { countedStarts, nextStarts, type Series } from './recurrence';

/** Refuses what a schema cannot see: another parish's church, and a rule that gives no date. */
export async function checkEvent(
  { db }: Context,
  { parishId, timezone }: { parishId: string; timezone: string },
  { churchId, start, rrule = null }: NewEvent,
): Promise<void> {
  await checkChurch(db, parishId, churchId);
  checkOccurs({ localStart: start, rrule, timezone });
}

export function checkOccurs(series: Series): void {
  if (!occurs(series)) {
    throw new Refusal('never_occurs', 'rrule gives no date in the five years from start');
  }
}

// A rule that the library gives up on must not be saved: every read of the calendar would fail.
function occurs(series: Series): boolean {
  try {
    const hasFirstStart = nextStarts(series, series.localStart, 1).length > 0;
    if (hasFirstStart) countedStarts(series);

    return hasFirstStart;
  } catch {
    throw new Refusal('bad_input', 'rrule has dates too far apart to be worked out');
  }
}
