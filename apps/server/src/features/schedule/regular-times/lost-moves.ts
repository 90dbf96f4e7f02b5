import { type AffectedDate, limits, wallTimeAt } from '@parish/contract';
import type { Schedule } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { saveSchedule } from './edit-schedule';
import { keeperOf } from './stored-schedule';

/**
 * The coming dates that staff moved, and that saving this schedule would take off the calendar.
 * The save is made and undone, so that the answer cannot differ from what a save does.
 */
export function listLostMoves(
  context: Context,
  editor: Caller,
  parishId: string,
  schedule: Schedule,
): Promise<AffectedDate[]> {
  return changeParish(context, parishId, async (transaction) => {
    await keeperOf(transaction, editor, parishId);

    const before = await loadComingMoves(transaction, parishId);
    if (before.length === 0) return [];

    await sql`savepoint trial`.execute(transaction.db);
    await saveSchedule(transaction, editor, parishId, schedule);
    const after = await loadComingMoves(transaction, parishId);
    await sql`rollback to savepoint trial`.execute(transaction.db);

    const keptStarts = new Set(after.map(({ movedStart }) => movedStart));

    return before
      .filter(({ movedStart }) => !keptStarts.has(movedStart))
      .slice(0, limits.affectedDates)
      .map((move) => ({ ...move, newStart: null }));
  });
}

async function loadComingMoves(context: Context, parishId: string) {
  const { timezone } = await getParish(context, parishId);

  return context.db
    .selectFrom('occurrenceChanges')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['originalStart', 'cancelled', 'movedStart'])
    .where('events.parishId', '=', parishId)
    .where('cancelled', '=', false)
    .where('movedStart', '>=', wallTimeAt(context.clock.now(), timezone))
    .orderBy('originalStart')
    .execute();
}
