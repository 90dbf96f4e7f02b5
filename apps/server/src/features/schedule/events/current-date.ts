import type { CurrentDateQuery } from '@parish/contract';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { spanOfDates } from './span';

/** The date to which one date of a series was moved, or else that same date. */
export async function findCurrentDate(
  { db }: Context,
  parishId: string,
  { eventId, date }: CurrentDateQuery,
): Promise<{ date: string }> {
  const pieces = await db
    .selectFrom('events')
    .select(['id', 'localStart', 'rrule'])
    .where('parishId', '=', parishId)
    .where(({ eb, or }) => or([eb('id', '=', eventId), eb('firstEventId', '=', eventId)]))
    .execute();

  // An event that does not repeat is moved by changing its own start.
  const single = pieces.length === 1 ? pieces.find(({ rrule }) => rrule === null) : undefined;
  const originalDate = single?.localStart.slice(0, 10) ?? date;
  const { first, last } = spanOfDates(originalDate, originalDate);

  const move = await db
    .selectFrom('occurrenceChanges')
    .select('movedStart')
    .where('eventId', '=', anyOf(pieces.map(({ id }) => id)))
    .where(({ between }) => between('originalStart', first, last))
    .where('movedStart', 'is not', null)
    .orderBy('movedStart', 'desc')
    .executeTakeFirst();

  return { date: move?.movedStart?.slice(0, 10) ?? originalDate };
}
