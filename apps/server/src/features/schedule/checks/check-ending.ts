import { addMinutes, toWallTime, type EndingCheck } from '@parish/contract';
import { toStaffSeries } from '../events/pieces';
import { nextStarts, startsWithin } from '../events/recurrence';
import { spanOfDates } from '../events/span';
import type { StoredEvent } from '../events/stored-event';
import { lastCheckedDate } from './coming-weeks';

/** Finds a series under way whose last date is near. */
export function checkEnding(pieces: StoredEvent[], today: string): EndingCheck | undefined {
  const lastPiece = pieces.at(-1);
  const hasEnd = /COUNT=|UNTIL=/.test(lastPiece?.rrule ?? '');
  const hasBegun = pieces.some(({ localStart }) => localStart < `${today}T00:00`);
  if (!lastPiece || !hasEnd || !hasBegun) return undefined;

  const last = startsWithin(lastPiece, spanOfDates(today, lastCheckedDate(today)))
    .map(toWallTime)
    .at(-1);
  if (!last) return undefined;

  const goesOn = nextStarts(lastPiece, addMinutes(last, 1), 1).length > 0;
  if (goesOn) return undefined;

  return {
    kind: 'seriesEnding',
    event: toStaffSeries(lastPiece, pieces),
    lastDate: last.slice(0, 10),
  };
}
