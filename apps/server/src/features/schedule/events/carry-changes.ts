import { givesStart, startsOn, type Series } from './recurrence';
import type { OccurrenceChange } from './schedule';

export const notMoved = { movedStart: null, movedEnd: null };

type Carried = Pick<OccurrenceChange, 'originalStart' | 'cancelled' | 'movedStart' | 'movedEnd'> & {
  daysOff?: string[];
};

/** What one change becomes in the new series, if anything. */
export function carriedChange<Change extends Carried>(
  change: Change,
  before: Series,
  after: Series,
): Change | undefined {
  // A move from a start that the rule never gave is a date that an imported calendar added.
  if (change.movedStart && !givesStart(before, change.originalStart)) return change;

  const successor = successorOf(change.originalStart, before, after);
  if (successor) return { ...change, originalStart: successor };

  // A festival that is to begin a day earlier stays off on its Sunday.
  const isOffByDay = Boolean(change.daysOff?.length);
  if (isOffByDay && !change.cancelled && before.rrule === null && after.rrule === null) {
    return { ...change, ...notMoved, originalStart: after.localStart };
  }

  // A cancellation is kept when its date leaves the series, in case a later edit brings the date
  // back.
  return change.cancelled || isOffByDay ? { ...change, ...notMoved } : undefined;
}

/** Where a day has several starts, the removed ones are paired in order with the added ones. */
function successorOf(originalStart: string, before: Series, after: Series) {
  const date = originalStart.slice(0, 10);
  const newStarts = startsOn(after, date);
  if (newStarts.includes(originalStart)) return originalStart;

  const oldStarts = startsOn(before, date);
  const came = newStarts.filter((start) => !oldStarts.includes(start));
  const went = oldStarts.filter((start) => !newStarts.includes(start));

  // A start that an earlier edit removed is paired last.
  const place = went.includes(originalStart) ? went.indexOf(originalStart) : went.length;

  return came[place];
}
