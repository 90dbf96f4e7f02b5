import { z } from 'zod';
import type { Context } from '../../../context';
import type { DeliveryState } from '../../../db/tables';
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

const optedOutCode = '21610';

/** Reports repeat and come out of order, so the first final state stands. */
export async function recordStatus(
  context: Context,
  sent: { messageId: string; userId: string },
  { MessageStatus, To, ErrorCode }: z.infer<typeof StatusReport>,
): Promise<void> {
  const state = finalStates.get(MessageStatus);
  if (!state) return;

  const userId = await currentUserId(context, sent.userId);

  await context.db
    .updateTable('deliveries')
    .set({ state, reason: state === 'failed' ? `Twilio ${ErrorCode ?? MessageStatus}` : null })
    .where((eb) => eb.and({ userId, messageId: sent.messageId, channel: 'sms' }))
    .where('state', 'in', ['pending', 'accepted'])
    .execute();

  if (ErrorCode === optedOutCode && To) await stopTexting(context, To);
}
