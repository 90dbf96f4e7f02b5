import type { Context } from '../../context';

type Change = { cancelled: boolean } | { start: string; end: string };

/** All times are on the parish's wall clock. `originalStart` is where the rule put the occurrence. */
export async function changeOccurrence(
  { db }: Context,
  eventId: string,
  originalStart: string,
  change: Change,
): Promise<void> {
  const columns =
    'cancelled' in change
      ? { cancelled: change.cancelled }
      : { cancelled: false, movedStart: change.start, movedEnd: change.end };

  await db
    .insertInto('occurrenceChanges')
    .values({ eventId, originalStart, ...columns })
    .onConflict((conflict) => conflict.columns(['eventId', 'originalStart']).doUpdateSet(columns))
    .execute();
}
