import type { Context } from '../../../context';
import type { Outcome } from '../../../gateways/outcome';
import { loadRecipients } from './load-recipients';
import type { Batch } from './queue-deliveries';
import { recordAttempts } from './record-attempts';
import { selectMessages } from './select-messages';
import { sendEmails } from './send-emails';
import { sendPushes } from './send-pushes';
import { sendTexts } from './send-texts';

const senders = { push: sendPushes, email: sendEmails, sms: sendTexts };

const optedOut: Outcome = { status: 'refused', reason: 'Opted out before it was sent' };
const withdrawn: Outcome = { status: 'refused', reason: 'The bulletin was withdrawn' };

// A failure would tell the parish that the address once had an account.
const suppressed: Outcome = { status: 'accepted' };

/** Safe to run again: only what was sent but not yet recorded is then repeated. */
export async function deliverBatch(context: Context, batch: Batch): Promise<void> {
  const notice = await selectMessages(context.db)
    .leftJoin('bulletins', 'bulletins.id', 'messages.bulletinId')
    .select(['messages.bulletinId', 'bulletins.publishedAt'])
    .where('messages.id', '=', batch.messageId)
    .executeTakeFirst();
  if (!notice) return;

  const { recipients, optedOutIds, suppressedIds } = await loadRecipients(context, notice, batch);

  const isWithdrawn = notice.bulletinId !== null && notice.publishedAt === null;
  const sent = isWithdrawn
    ? recipients.map(({ userId }) => ({ userId, outcome: withdrawn }))
    : await senders[batch.channel](context, notice, recipients);
  const withheld = optedOutIds.map((userId) => ({ userId, outcome: optedOut }));
  const dropped = suppressedIds.map((userId) => ({ userId, outcome: suppressed }));

  await recordAttempts(context, batch, [...sent, ...withheld, ...dropped]);
}
