import type { Database } from '../../db/database';
import { startsOn } from './recurrence';
import type { StoredEvent } from './stored-event';

const notMoved = { movedStart: null, movedEnd: null };

/**
 * Hands a series' cancellations and moves, from `since` on, to the series that takes its place.
 * Each stays with its date, whatever the new time of day.
 */
export async function carryChanges(
  db: Database,
  before: StoredEvent,
  after: StoredEvent,
  since = '-infinity',
): Promise<void> {
  const changes = await db
    .deleteFrom('occurrenceChanges')
    .where('eventId', '=', before.id)
    .where('originalStart', '>=', since)
    .returningAll()
    .execute();

  // New times for an event that happens once are meant for that very occurrence.
  const isRetimed = before.localStart !== after.localStart || before.localEnd !== after.localEnd;
  const replacesMoves = after.rrule === null && isRetimed;

  for (const change of changes) {
    const successor = successorOf(change.originalStart, before, after);

    // A cancellation outlives its date, in case a later edit brings the date back.
    if (!successor && !change.cancelled) continue;

    await db
      .insertInto('occurrenceChanges')
      .values({
        ...change,
        ...((!successor || replacesMoves) && notMoved),
        eventId: after.id,
        originalStart: successor ?? change.originalStart,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Where a day has several starts, those that went are paired in order with those that came. */
function successorOf(originalStart: string, before: StoredEvent, after: StoredEvent) {
  const date = originalStart.slice(0, 10);
  const newStarts = startsOn(after, date);
  if (newStarts.includes(originalStart)) return originalStart;

  const oldStarts = startsOn(before, date);
  const came = newStarts.filter((start) => !oldStarts.includes(start));
  const went = oldStarts.filter((start) => !newStarts.includes(start));

  // A start that went in an earlier edit is paired last.
  const place = went.includes(originalStart) ? went.indexOf(originalStart) : went.length;

  return came[place];
}
