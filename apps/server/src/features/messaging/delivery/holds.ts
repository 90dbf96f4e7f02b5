// A held message waits for staff to send it to the rest, or to stop it.
import { sql } from 'kysely';
import { minutesAgo, type Clock } from '../../../clock';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import type { HoldCause } from '../../../db/tables';
import { lockSending } from './begin-sending';
import { stopMessage } from './stop';
import { tellStaffOfDroppedPush, tellStaffOfHold } from './tell-staff';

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
    .select(['messages.id', 'messages.kind', 'messages.stoppedAt'])
    .distinct()
    .where('state', '=', 'pending')
    .where('dueAt', 'is not', null)
    .where('heldAt', 'is', null)
    .where(isLate(context.clock))
    .execute();

  for (const { id, kind, stoppedAt } of late) {
    // Staff who have stopped a message are not asked about it again.
    if (stoppedAt) await stopMessage(context, id);
    else if (kind === 'bulletin_push') await dropPush(context, id);
    else await holdMessage(context, id, 'late');
  }
}

/** A bulletin's push has no report on which staff could answer, so they are only told. */
function dropPush(context: Context, messageId: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const push = await transaction.db
      .selectFrom('messages')
      .select(['parishId', 'title', 'sentBy'])
      .where('id', '=', messageId)
      .where('stoppedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!push) return;

    await stopMessage(transaction, messageId);
    await tellStaffOfDroppedPush(transaction, push);
  });
}

/** Call it once a delivery has failed as `dead_address`. Staff are asked once for each message. */
export async function holdIfManyAreDead(context: Context, messageId: string): Promise<void> {
  // One without a reason was known to be dead already, and was never offered to the provider.
  const wasFoundDead = sql`failure = 'dead_address' and reason is not null`;

  const { dead, tried, wasReleased } = await context.db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select([
      sql<number>`count(*) filter (where ${wasFoundDead})::int`.as('dead'),
      sql<number>`count(*) filter (where state != 'pending')::int`.as('tried'),
      sql<boolean>`bool_or(goes_despite_dead_addresses)`.as('wasReleased'),
    ])
    .where('messageId', 'in', selectPartIds(context.db, messageId))
    .where('channel', '=', 'email')
    .executeTakeFirstOrThrow();

  if (!wasReleased && dead >= manyDead.count && dead >= tried * manyDead.share) {
    await holdMessage(context, messageId, 'dead_addresses');
  }
}

/** Does nothing to a message that is already held, is stopped, or has all gone. */
export function holdMessage(context: Context, messageId: string, cause: HoldCause): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;

    const message = await db
      .selectFrom('messages')
      .select(['id', 'kind', 'parishId', 'title', 'sentBy'])
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    await lockSending(transaction, [message.parishId]);

    const unfinished = db
      .selectFrom('deliveries')
      .select('messageId')
      .where('messageId', 'in', selectPartIds(db, messageId))
      .where('state', '=', 'pending')
      .where('userId', 'is not', null);

    const held = await db
      .updateTable('messages')
      .set({ heldAt: clock.now(), holdCause: cause })
      .where('id', 'in', unfinished)
      .where('heldAt', 'is', null)
      .where('stoppedAt', 'is', null)
      .returning('id')
      .execute();
    if (held.length === 0) return;

    await db
      .updateTable('deliveries')
      .set({ dueAt: null })
      .where('messageId', '=', anyOf(held.map(({ id }) => id)))
      .where('state', '=', 'pending')
      .where('claimedBy', 'is', null)
      .execute();

    await tellStaffOfHold(transaction, message, cause);
  });
}

/** The message's row for each of its audiences in the same parish, which are held together. */
function selectPartIds(db: Database, messageId: string) {
  return db
    .selectFrom('messages as named')
    .innerJoin('messages as part', 'part.sendingId', 'named.sendingId')
    .select('part.id')
    .whereRef('part.parishId', '=', 'named.parishId')
    .where('named.id', '=', messageId);
}
