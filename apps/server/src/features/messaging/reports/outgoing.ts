// The publisher sees how much each parish is sending, but not what it says or to whom.
import { type OutgoingList, type PageQuery, pageSize } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import { listedParish } from '../../parishes/details/columns';
import { matchesWords } from '../../parishes/search/by-words';
import { isToGo, tally } from '../messages/tallies';
import { stopParts } from './controls';
import { listParts } from './parts';

/** Newest first. A message to several parishes is listed under each. */
export async function listOutgoing({ db }: Context, { q, page }: PageQuery): Promise<OutgoingList> {
  const matching = db
    .selectFrom(selectUnfinished(db).as('unfinished'))
    .innerJoin('parishes', 'parishes.id', 'unfinished.parishId')
    .where(matchesWords(q));

  const rows = await matching
    .select(['unfinished.id', 'sentAt', 'heldFor', listedParish.as('parish')])
    .select(tally(sql.ref('unfinished.ids')).as('tally'))
    .orderBy('sentAt', 'desc')
    .orderBy('unfinished.id')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  return {
    messages: rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() })),
    total: await countRows(matching),
  };
}

function selectUnfinished(db: Database) {
  const toGo = db.selectFrom('deliveries').select('messageId').where(isToGo);

  return db
    .selectFrom('messages as going')
    .innerJoin('messages as part', (join) =>
      join
        .onRef('part.sendingId', '=', 'going.sendingId')
        .onRef('part.parishId', '=', 'going.parishId'),
    )
    .select(({ fn }) => [
      'part.parishId',
      fn.min('part.id').as('id'),
      fn.min('part.sentAt').as('sentAt'),
      fn.max('part.holdCause').as('heldFor'),
      sql<string[]>`array_agg(distinct part.id)`.as('ids'),
    ])
    .where('going.id', 'in', toGo)
    .where('going.kind', '!=', 'bulletin_push')
    .groupBy(['part.sendingId', 'part.parishId']);
}

/** Stops the message for all of its audiences in that one parish. */
export function stopOutgoing(context: Context, author: Author, messageId: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const parts = await listParts(transaction, messageId);
    const named = parts.find(({ id }) => id === messageId);
    if (!named) throw new Refusal('not_found', 'There is no such message');

    const inItsParish = parts.filter(({ parishId }) => parishId === named.parishId);
    await stopParts(transaction, author, inItsParish);
  });
}
