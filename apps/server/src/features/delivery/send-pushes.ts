import { pushPreview } from '@parish/contract';
import type { Context } from '../../context';
import type { Outcome } from '../../gateways/outcome';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { forgetDevice, keepTickets, type Ticket } from './push-receipts';

const merit: Record<Outcome['status'], number> = { refused: 0, deferred: 1, accepted: 2 };

/** A person's outcome is the best of their devices', so that a retry never repeats a push. */
export async function sendPushes(context: Context, notice: Notice, recipients: Recipient[]) {
  const sentAt = context.clock.now();
  const preview = pushPreview(notice);
  const data = { messageId: notice.id, parishId: notice.parishId, type: 'message' };

  const pushes = recipients.map(({ to }) => ({ to, ...preview, data }));
  const outcomes = (await context.pushSender?.send(pushes)) ?? [];

  const tickets: Ticket[] = [];
  const attempts = new Map<string, Attempt>();

  for (const [index, { userId, to: token }] of recipients.entries()) {
    const outcome = outcomes[index] ?? channelOff;

    if (outcome.status === 'accepted' && outcome.providerId) {
      tickets.push({ id: outcome.providerId, userId, token });
    }
    if (outcome.status === 'refused' && outcome.gone) await forgetDevice(context, token, sentAt);

    const best = attempts.get(userId)?.outcome;
    if (!best || merit[outcome.status] > merit[best.status])
      attempts.set(userId, { userId, outcome });
  }

  await keepTickets(context, { messageId: notice.id, sentAt }, tickets);
  return [...attempts.values()];
}
