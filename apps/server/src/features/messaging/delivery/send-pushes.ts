import type { Language } from '@parish/liturgy/vocabulary';
import { pushPreview } from '@parish/presentation';
import type { Context } from '../../../context';
import { bestOutcome } from '../../../gateways/outcome';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { forgetDevice, keepTickets, type Ticket } from './push-receipts';
import { wording } from './wording';

/** A person's outcome is the best of their devices', so that a retry never repeats a push. */
export async function sendPushes(context: Context, notice: Notice, recipients: Recipient[]) {
  const sentAt = context.clock.now();
  const pushes = recipients.map(({ to, language }) => ({ to, ...pushFor(notice, language) }));
  const outcomes = (await context.pushSender?.send(pushes)) ?? [];

  const tickets: Ticket[] = [];
  const attempts = new Map<string, Attempt>();

  for (const [index, { userId, to: token }] of recipients.entries()) {
    const outcome = outcomes[index] ?? channelOff;

    if (outcome.status === 'accepted' && outcome.providerId) {
      tickets.push({ id: outcome.providerId, userId, token });
    }
    if (outcome.status === 'refused' && outcome.gone) await forgetDevice(context, token, sentAt);

    const soFar = attempts.get(userId)?.outcome ?? outcome;
    attempts.set(userId, { userId, outcome: bestOutcome([soFar, outcome]) });
  }

  await keepTickets(context, { messageId: notice.id, sentAt }, tickets);
  return [...attempts.values()];
}

function pushFor(notice: Notice, language: Language) {
  const { id, parishId, bulletinId } = notice;
  if (!bulletinId) {
    return { ...pushPreview(notice), data: { messageId: id, parishId, type: 'message' } };
  }

  const words = { ...notice, title: wording[language].newBulletin, body: notice.title };
  return { ...pushPreview(words), data: { messageId: bulletinId, parishId, type: 'bulletin' } };
}
