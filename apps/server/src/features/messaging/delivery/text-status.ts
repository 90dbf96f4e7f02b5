import { z } from 'zod';
import type { Context } from '../../../context';
import type { DeliveryState } from '../../../db/tables';
import { channelFaultOfTwilioCode, optedOutCode } from '../../../gateways/twilio-errors';
import { pauseChannel } from '../../../pacing/channel-faults';
import { currentUserId } from '../../people/accounts/fold-account';
import { stopTexting } from '../../people/single-texts/stopped-numbers';

export const StatusReport = z.object({
  MessageStatus: z.string(),
  To: z.string().optional(),
  ErrorCode: z.string().max(10).optional(),
});

const finalStates = new Map<string, DeliveryState>([
  ['delivered', 'delivered'],
  ['undelivered', 'failed'],
  ['failed', 'failed'],
]);

const pauseSeconds = 5 * 60;

/** Reports repeat and come out of order, so the first final state stands. */
export async function recordStatus(
  context: Context,
  sent: { messageId: string; userId: string },
  { MessageStatus, To, ErrorCode }: z.infer<typeof StatusReport>,
): Promise<void> {
  const state = finalStates.get(MessageStatus);
  if (!state) return;

  const userId = await currentUserId(context, sent.userId);
  const hasOptedOut = Number(ErrorCode) === optedOutCode;
  const failure = hasOptedOut ? 'said_no' : 'refused';
  const reason = `Twilio ${ErrorCode ?? MessageStatus}`;

  const changed = await context.db
    .updateTable('deliveries')
    .set({ claimedBy: null })
    .set(state === 'failed' ? { state, failure, reason } : { state, reason: null })
    .where((eb) => eb.and({ userId, messageId: sent.messageId, channel: 'sms' }))
    .where('state', 'in', ['pending', 'accepted'])
    .returning('state')
    .executeTakeFirst();

  if (hasOptedOut && To) await stopTexting(context, To);

  // Twilio accepts a text from an unregistered number, and says only here that none can arrive.
  const channelFault = channelFaultOfTwilioCode(Number(ErrorCode));
  if (changed && channelFault) await pauseChannel(context, 'sms', channelFault, pauseSeconds);
}
