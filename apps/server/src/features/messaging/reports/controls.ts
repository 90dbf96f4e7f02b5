// Each of these is safe to repeat: a second call finds nothing left to do, and logs nothing.
import { isInScope, scopeOf } from '../../../auth/scope';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { checkAllowances } from '../allowances/check-allowances';
import type { Sender } from '../delivery/audience';
import { beginSending, lockSending } from '../delivery/begin-sending';
import { sendToRest } from '../delivery/send-to-rest';
import { stopMessage } from '../delivery/stop';
import { getSentMessage } from '../messages/sent-messages';
import { getOwnParts, listParts, type Part } from './parts';
import { listSendable, reasonNotToResend } from './sendable';

/** Stops every part that the sender could have sent, also in their other parishes. */
export function stopSending(context: Context, sender: Sender, parishId: string, messageId: string) {
  return inTransaction(context, async (transaction) => {
    const parts = await getOwnParts(transaction, sender.scope, parishId, messageId);

    for (const part of await listParts(transaction, messageId)) {
      if (part.parishId === parishId) continue;

      const scope = await scopeOf(transaction.db, sender.userId, part.parishId);
      if (isInScope(scope, part.groupId)) parts.push(part);
    }
    await stopParts(transaction, sender, parts);

    return getSentMessage(transaction, sender.scope, parishId, messageId);
  });
}

export async function stopParts(transaction: Context, author: Author, parts: Part[]) {
  const going = parts.filter(({ isUnfinished, stoppedAt }) => isUnfinished && !stoppedAt);
  const parishIds = going.map(({ parishId }) => parishId);

  await lockSending(transaction, parishIds);
  for (const { id } of going) await stopMessage(transaction, id);
  await recordInEachParish(transaction, author, going, 'stopped the message');
}

export function releaseHold(context: Context, sender: Sender, parishId: string, messageId: string) {
  return inTransaction(context, async (transaction) => {
    await beginSending(transaction, [parishId]);

    const parts = await getOwnParts(transaction, sender.scope, parishId, messageId);
    const held = parts.filter(({ heldAt }) => heldAt);

    for (const { id } of held) await sendToRest(transaction, id);
    await recordInEachParish(transaction, sender, held, 'sent the rest of the held message');

    return getSentMessage(transaction, sender.scope, parishId, messageId);
  });
}

export function sendToMissed(
  context: Context,
  sender: Sender,
  parishId: string,
  messageId: string,
) {
  return inTransaction(context, async (transaction) => {
    await beginSending(transaction, [parishId]);

    const parts = await getOwnParts(transaction, sender.scope, parishId, messageId);
    const reason = reasonNotToResend(transaction, parts);
    if (reason) throw new Refusal('conflict', reason);

    await checkAllowances(transaction, parts);

    const resent = new Set<Part>();
    for (const { part, channel, userIds } of await listSendable(transaction, parishId, parts)) {
      await transaction.db
        .updateTable('deliveries')
        .set({ state: 'pending' })
        .where((eb) => eb.and({ messageId: part.id, channel, state: 'failed' }))
        .where('userId', '=', anyOf(userIds))
        .execute();

      resent.add(part);
    }

    for (const { id } of resent) await sendToRest(transaction, id);
    await recordInEachParish(transaction, sender, [...resent], 'sent the missed copies of');

    return getSentMessage(transaction, sender.scope, parishId, messageId);
  });
}

async function recordInEachParish(context: Context, author: Author, parts: Part[], action: string) {
  const titles = new Map(parts.map(({ parishId, title }) => [parishId, title]));

  for (const [parishId, subject] of titles) {
    await recordActivity(context, author, { parishId, action, subject });
  }
}
