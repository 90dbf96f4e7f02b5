// A held message waits for staff to send it to the rest, or to stop it.
import { sql } from 'kysely';
import { minutesAgo, type Clock } from '../../../clock';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { HoldCause } from '../../../db/tables';
import { stopMessage } from './stop';
import { tellStaffOfHold } from './tell-staff';

const hoursUntilLate = 12;

// Both must be reached. A few dead addresses are usual on any old list.
const manyDead = { count: 25, share: 0.1 };

/** For a query of `messages`. */
export function isLate(clock: Clock) {
  const longAgo = minutesAgo(clock, hoursUntilLate * 60);

  return sql<boolean>`coalesce(messages.resumed_at, messages.sent_at) <= ${longAgo}`;
}

export async function holdLateMessages(context: Context): Promise<void> {
  const late = await context.db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select(['messages.id', 'messages.bulletinId', 'messages.stoppedAt'])
    .distinct()
    .where('state', '=', 'pending')
    .where('dueAt', 'is not', null)
    .where('heldAt', 'is', null)
    .where(isLate(context.clock))
    .execute();

  for (const { id, bulletinId, stoppedAt } of late) {
    // A bulletin's push has no report on which staff could answer, and a stop was their answer.
    const isForStaff = bulletinId === null && stoppedAt === null;

    if (isForStaff) await holdMessage(context, id, 'late');
    else await stopMessage(context, id);
  }
}

/** Call it once a delivery has failed as `dead_address`. Staff are asked once for each message. */
export async function holdIfManyAreDead(context: Context, messageId: string): Promise<void> {
  const { dead, tried } = await context.db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select([
      sql<number>`count(*) filter (where failure = 'dead_address')::int`.as('dead'),
      sql<number>`count(*)::int`.as('tried'),
    ])
    .where('messageId', '=', messageId)
    .where('channel', '=', 'email')
    .where('state', '!=', 'pending')
    .where('goesDespiteDeadAddresses', '=', false)
    .executeTakeFirstOrThrow();

  if (dead >= manyDead.count && dead >= tried * manyDead.share) {
    await holdMessage(context, messageId, 'dead_addresses');
  }
}

/** Does nothing to a message that is already held, is stopped, or has all gone. */
export function holdMessage(context: Context, messageId: string, cause: HoldCause): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const unsent = db
      .selectFrom('deliveries')
      .select('userId')
      .where('messageId', '=', messageId)
      .where('state', '=', 'pending')
      .where('userId', 'is not', null);

    const held = await db
      .updateTable('messages')
      .set({ heldAt: clock.now(), holdCause: cause })
      .where('id', '=', messageId)
      .where('heldAt', 'is', null)
      .where('stoppedAt', 'is', null)
      .where((eb) => eb.exists(unsent))
      .returning(['id', 'parishId', 'title', 'sentBy'])
      .executeTakeFirst();
    if (!held) return;

    await db
      .updateTable('deliveries')
      .set({ dueAt: null })
      .where('messageId', '=', messageId)
      .where('state', '=', 'pending')
      .where('claimedBy', 'is', null)
      .execute();

    await tellStaffOfHold(transaction, held, cause);
  });
}
