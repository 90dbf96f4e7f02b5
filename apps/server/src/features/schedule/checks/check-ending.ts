import { addMinutes, toWallTime, type EndingCheck, type StaffEvent } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { nextStarts, startsWithin } from '../events/recurrence';
import { spanOfDates } from '../events/span';
import { lastCheckedDate } from './coming-weeks';

/** The longest gap in a monthly series. */
const handoverDays = 35;

/** Finds a series under way whose last date is near, and from which no other takes over. */
export function checkEnding(
  event: StaffEvent,
  allSeries: StaffEvent[],
  { today, timezone }: { today: string; timezone: string },
): EndingCheck | undefined {
  const hasEnd = /COUNT=|UNTIL=/.test(event.rrule ?? '');
  const hasBegun = event.start < `${today}T00:00`;
  if (!hasEnd || !hasBegun) return undefined;

  const series = { localStart: event.start, rrule: event.rrule, timezone };
  const last = startsWithin(series, spanOfDates(today, lastCheckedDate(today)))
    .map(toWallTime)
    .at(-1);
  if (!last) return undefined;

  const goesOn = nextStarts(series, addMinutes(last, 1), 1).length > 0;
  if (goesOn || allSeries.some((other) => takesOver(other, event, last))) return undefined;

  return { kind: 'seriesEnding', event, lastDate: last.slice(0, 10) };
}

/** An imported calendar leaves such a pair. Extending the first would double every date. */
function takesOver(next: StaffEvent, ending: StaffEvent, lastStart: string): boolean {
  const isAlike = next.title === ending.title || next.start.slice(11) === ending.start.slice(11);
  const latestDate = addDays(lastStart.slice(0, 10), handoverDays);
  const beginsSoonAfter = next.start > lastStart && next.start.slice(0, 10) <= latestDate;

  return next.category === ending.category && isAlike && beginsSoonAfter;
}
