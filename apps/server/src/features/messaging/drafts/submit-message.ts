import type { MessageDraft, SentMessage, SubmittedMessage } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { recordActivity } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { checkDueTime } from '../../schedule/events/due-times';
import { recordTelling } from '../../schedule/special-days/record-telling';
import { checkAudiences, type Sender } from '../delivery/audience';
import { beginSending } from '../delivery/begin-sending';
import { sendMessage } from '../messages/send-message';
import { findSentMessage } from '../messages/sent-messages';
import { checkNotSent, checkUnchanged, storeDraft } from './edit-drafts';
import { lockDraft, mayOpen, type StoredDraft } from './read-drafts';

/** Sends a message, or schedules it. A repeat is answered with what has become of the first. */
export function submitMessage(
  context: Context,
  sender: Sender,
  parishId: string,
  { draftVersion, sendAt, ...message }: SubmittedMessage,
): Promise<SentMessage | MessageDraft> {
  return inTransaction(context, async (transaction) => {
    const draft = await lockDraft(transaction, message.id);

    const sent = await findSentMessage(transaction, sender.scope, parishId, message.id);
    if (sent) return sent;

    if (draft && draftVersion === undefined) {
      if (!mayOpen(sender, parishId, draft))
        throw new Refusal('conflict', 'This ID is already in use');
      return draft;
    }
    checkUnchanged(sender, parishId, draft, draftVersion ?? 0);

    return sendAt
      ? schedule(transaction, sender, parishId, { ...message, sendAt }, draft)
      : sendInPlaceOfDraft(transaction, sender, parishId, { told: draft?.told, ...message });
  });
}

/** The caller holds the draft's lock. */
export async function sendInPlaceOfDraft(
  transaction: Context,
  sender: Sender,
  parishId: string,
  { told, ...message }: SubmittedMessage,
): Promise<SentMessage> {
  const sent = await sendMessage(transaction, sender, parishId, message);
  await transaction.db.deleteFrom('messageDrafts').where('id', '=', message.id).execute();
  if (told) await recordTelling(transaction, sent, told);

  return sent;
}

async function schedule(
  transaction: Context,
  sender: Sender,
  parishId: string,
  message: SubmittedMessage & { sendAt: string },
  earlier: StoredDraft | undefined,
) {
  const { id, groupId = null, alsoTo = [], title, body, flyer = [], sendAt, told } = message;
  const { timezone } = await getParish(transaction, parishId);

  const audiences = await checkAudiences(transaction, sender, parishId, message);
  const parishIds = audiences.map((audience) => audience.parishId);

  await beginSending(transaction, parishIds);
  await checkNotSent(transaction, id);
  checkDueTime(transaction.clock, sendAt, timezone);

  const isChange = earlier?.status === 'scheduled';
  await recordActivity(transaction, sender, {
    parishId,
    action: isChange ? 'changed the scheduled message' : 'scheduled the message',
    subject: title,
  });

  const draft = { id, parishId, groupId, alsoTo, title, body, flyer, sendAt, told };
  return storeDraft(transaction, sender, { ...draft, status: 'scheduled' }, earlier);
}
