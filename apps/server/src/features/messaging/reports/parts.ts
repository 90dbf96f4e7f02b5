// A part is one audience's row of a message.
import { sql } from 'kysely';
import { isInScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { isToGo } from '../messages/tallies';

export type Part = Awaited<ReturnType<typeof listParts>>[number];

const isWithdrawn = sql<boolean>`kind = 'bulletin_email' and not exists (
  select from bulletins where bulletins.id = bulletin_id and published_at is not null
)`;

/** Every part of the message, in any parish. There are none if there is no such message. */
export function listParts({ db }: Context, messageId: string) {
  const sendingId = db.selectFrom('messages').select('sendingId').where('id', '=', messageId);

  return db
    .selectFrom('messages')
    .select(['id', 'parishId', 'groupId', 'title', 'sentAt', 'heldAt', 'stoppedAt'])
    .select(isWithdrawn.as('isWithdrawn'))
    .select(({ exists, selectFrom }) => {
      const toGo = selectFrom('deliveries')
        .select('userId')
        .whereRef('messageId', '=', 'messages.id')
        .where(isToGo);

      return exists(toGo).as('isUnfinished');
    })
    .where('sendingId', '=', sendingId)
    .where('kind', '!=', 'bulletin_push')
    .orderBy('number')
    .execute();
}

/** The parts in this parish that are within the scope. */
export async function getOwnParts(
  context: Context,
  scope: Scope,
  parishId: string,
  messageId: string,
): Promise<Part[]> {
  const parts = await listParts(context, messageId);
  const own = parts.filter((part) => part.parishId === parishId && isInScope(scope, part.groupId));

  if (!own.some(({ id }) => id === messageId)) {
    throw new Refusal('not_found', 'There is no such message');
  }
  return own;
}
