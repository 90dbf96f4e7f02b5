import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';

const minutesInAFortnight = 14 * 24 * 60;

/** Lets a newcomer read what the whole parish was lately sent. Nothing is delivered. */
export async function backfillInbox({ db, clock }: Context, userId: string, parishId: string) {
  const recent = db
    .selectFrom('messages')
    .select([sql.val(userId).as('userId'), 'id', 'number', sql.lit(true).as('isBackfilled')])
    .where('parishId', '=', parishId)
    .where('groupId', 'is', null)
    .where('bulletinId', 'is', null)
    .where('sentAt', '>=', minutesAgo(clock, minutesInAFortnight));

  await db
    .insertInto('inbox')
    .columns(['userId', 'messageId', 'messageNumber', 'isBackfilled'])
    .expression(recent)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
