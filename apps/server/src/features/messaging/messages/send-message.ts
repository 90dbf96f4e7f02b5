import { randomUUID } from 'node:crypto';
import type { NewMessage, SentMessage } from '@parish/contract';
import { noteUseOfScope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { recordActivity } from '../../parishes/activity/record-activity';
import { checkAllowances } from '../allowances/check-allowances';
import { checkAudiences, type Sender } from '../delivery/audience';
import { beginSending } from '../delivery/begin-sending';
import { attachFlyer, checkFlyer } from '../flyers/flyer-pages';
import { distribute } from './distribute';
import { findSentMessage } from './sent-messages';

/** A row for each audience, the inbox rows, the deliveries and their jobs all commit together. */
export async function sendMessage(
  context: Context,
  sender: Sender,
  parishId: string,
  message: NewMessage,
): Promise<SentMessage> {
  await inTransaction(context, (transaction) => send(transaction, sender, parishId, message));

  const sent = await findSentMessage(context, sender.scope, parishId, message.id);
  if (!sent) throw new Refusal('conflict', 'This ID is already in use');
  return sent;
}

/** Does nothing if the id is in use. */
async function send(transaction: Context, sender: Sender, parishId: string, message: NewMessage) {
  const { db, clock } = transaction;
  const { id: sendingId, title, body, flyer = [] } = message;
  const { userId } = sender;
  const shared = { sendingId, title, body, sentBy: userId, sentAt: clock.now() };

  const audiences = await checkAudiences(transaction, sender, parishId, message);
  const scopes = new Map(audiences.map((audience) => [audience.parishId, audience.scope]));

  await beginSending(transaction, [...scopes.keys()]);
  await checkFlyer(db, parishId, flyer);

  const rows = [];
  for (const [index, { scope, ...audience }] of audiences.entries()) {
    const id = index === 0 ? sendingId : randomUUID();
    const row = await db
      .insertInto('messages')
      .values({ ...shared, ...audience, id, byLeader: scope !== 'parish' })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(['id', 'number', 'kind', 'parishId', 'groupId'])
      .executeTakeFirst();
    if (!row) return;

    await attachFlyer(db, id, flyer);
    rows.push(row);
  }

  const outOfTexts = await checkAllowances(transaction, rows);
  await distribute(transaction, rows, outOfTexts);

  for (const [id, scope] of scopes) {
    if (userId) await noteUseOfScope(db, { userId, scope }, id);
    await recordActivity(transaction, sender, {
      parishId: id,
      action: 'sent the message',
      subject: title,
    });
  }
}
