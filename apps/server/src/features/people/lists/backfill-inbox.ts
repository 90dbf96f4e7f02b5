import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';

const minutesInAFortnight = 14 * 24 * 60;

/** Lets a newcomer read what the whole parish was lately sent. Nothing is delivered. */
export async function backfillInbox({ db, clock }: Context, userId: string, parishId: string) {
  const throughAnotherAudience = db
    .selectFrom('inbox')
    .innerJoin('messages as received', 'received.id', 'messageId')
    .select('messageId')
    .where('userId', '=', userId)
    .where('received.sendingId', '=', sql.ref<string>('messages.sendingId'));

  const recent = db
    .selectFrom('messages')
    .select([sql.val(userId).as('userId'), 'id', 'number', sql.lit(true).as('isBackfilled')])
    .where('parishId', '=', parishId)
    .where('groupId', 'is', null)
    .where('kind', '=', 'message')
    .where('sentAt', '>=', minutesAgo(clock, minutesInAFortnight))
    .where(({ not, exists }) => not(exists(throughAnotherAudience)));

  await db
    .insertInto('inbox')
    .columns(['userId', 'messageId', 'messageNumber', 'isBackfilled'])
    .expression(recent)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
