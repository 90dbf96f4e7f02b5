import type { DirectoryEntry } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { stopParishMessages } from '../../messaging/delivery/stop';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { parishSummaryColumns, staffCount } from '../../parishes/details/columns';
import { changeSchedule } from '../../schedule/events/change-schedule';

export function getEntry(context: Context, id: string): Promise<DirectoryEntry> {
  return selectEntries(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));
}

/** Closing deletes nothing, so that reopening brings everything back. */
export function setClosed(
  context: Context,
  author: Author,
  id: string,
  closed: boolean,
): Promise<DirectoryEntry> {
  return changeSchedule(context, id, async (transaction) => {
    const entry = await getEntry(transaction, id);
    if (entry.closed === closed) return entry;

    if (closed) await stopParishMessages(transaction, id);

    await transaction.db
      .updateTable('parishes')
      .set({ closedAt: closed ? context.clock.now() : null })
      .where('id', '=', id)
      .execute();

    const action = closed ? 'closed the parish' : 'reopened the parish';
    await recordActivity(transaction, author, { parishId: id, action });

    return { ...entry, closed };
  });
}

export function selectEntries({ db }: Context) {
  return db
    .selectFrom('parishes')
    .select([...parishSummaryColumns, 'street'])
    .select([sql<boolean>`closed_at is not null`.as('closed'), staffCount.as('staffCount')]);
}
