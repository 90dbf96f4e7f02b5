import type { Context } from '../../../context';
import type { Outcome } from '../../../gateways/outcome';
import {
  adjustPace,
  asOwnFault,
  isRecipientsOwn,
  reserveSends,
  type Pace,
} from '../../../pacing/pace';
import type { Batch, Claimed } from './claims';
import { holdIfManyAreDead } from './holds';
import { loadRecipients } from './load-recipients';
import type { Notice, Recipient } from './notice';
import { findOvertaken } from './order';
import { afterAttempt, recordAttempts, withheld, type DeliveryUpdate } from './record-attempts';
import { selectMessages } from './select-messages';
import { sendEmails } from './send-emails';
import { sendPushes } from './send-pushes';
import { sendTexts } from './send-texts';

const senders = { push: sendPushes, email: sendEmails, sms: sendTexts };

// A failure would tell the parish that the address once had an account.
const suppressed: Outcome = { status: 'accepted' };

/** Safe to run again: only what was sent but not yet recorded is then repeated. */
export async function deliverBatch(context: Context, batch: Batch, pace: Pace): Promise<void> {
  const updates = await sendOrWithhold(context, batch, pace);

  await recordAttempts(context, batch, updates);

  if (batch.channel === 'email' && updates.some(({ failure }) => failure === 'dead_address')) {
    await holdIfManyAreDead(context, batch.messageId);
  }
}

async function sendOrWithhold(
  context: Context,
  batch: Batch,
  pace: Pace,
): Promise<DeliveryUpdate[]> {
  const { deliveries, channel } = batch;

  const notice = await selectMessages(context.db)
    .leftJoin('bulletins', 'bulletins.id', 'messages.bulletinId')
    .select(['kind', 'bulletinId', 'bulletins.publishedAt', 'stoppedAt', 'resumedAt'])
    .where('messages.id', '=', batch.messageId)
    .executeTakeFirst();
  if (!notice) return [];

  const isWithdrawn = notice.kind !== 'message' && notice.publishedAt === null;
  if (isWithdrawn) return deliveries.map((delivery) => withheld(delivery, 'withdrawn'));
  if (notice.stoppedAt) return deliveries.map((delivery) => withheld(delivery, 'stopped'));

  const { recipients, unreachable, suppressedIds } = await loadRecipients(context, notice, batch);
  const backInLine = deliveries.filter(({ attempts }) => notice.resumedAt !== null || attempts > 0);
  const overtakenIds = await findOvertaken(context, batch, idsOf(backInLine));

  const updates: DeliveryUpdate[] = [];
  const toSend: Claimed[] = [];

  for (const delivery of deliveries) {
    const failure = unreachable.get(delivery.userId);

    if (failure) {
      updates.push(withheld(delivery, failure));
    } else if (overtakenIds.includes(delivery.userId)) {
      updates.push(withheld(delivery, 'overtaken'));
    } else if (suppressedIds.includes(delivery.userId)) {
      updates.push(afterAttempt(context.clock, channel, delivery, suppressed));
    } else {
      toSend.push(delivery);
    }
  }

  const sent = await send(context, notice, { ...batch, deliveries: toSend }, recipients, pace);
  return [...updates, ...sent];
}

/** Sends to as many as the channel has room for. The others get no update. */
async function send(
  context: Context,
  notice: Notice,
  { channel, deliveries }: Batch,
  recipients: Recipient[],
  pace: Pace,
): Promise<DeliveryUpdate[]> {
  const wanted = deliveries.length;
  const room = pace === 'full' ? wanted : await reserveSends(context, channel, wanted);
  if (room === 0) return [];

  const goingIds = idsOf(deliveries.slice(0, room));
  const going = recipients.filter(({ userId }) => goingIds.includes(userId));
  const attempts = await senders[channel](context, notice, going);

  const updates: DeliveryUpdate[] = [];
  const aboutChannel: Outcome[] = [];

  for (const delivery of deliveries) {
    const outcome = attempts.find(({ userId }) => userId === delivery.userId)?.outcome;
    if (!outcome) continue;

    const isOwn = isRecipientsOwn(outcome, delivery.reason, pace);
    if (!isOwn) aboutChannel.push(outcome);

    updates.push(
      afterAttempt(context.clock, channel, delivery, isOwn ? asOwnFault(outcome) : outcome),
    );
  }

  await adjustPace(context, channel, pace, aboutChannel);
  return updates;
}

function idsOf(deliveries: Claimed[]): string[] {
  return deliveries.map(({ userId }) => userId);
}
