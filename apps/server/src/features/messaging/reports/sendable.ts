// Which of a message's failed copies "Send to those it missed" would send.
import { type Channel, channels } from '@parish/contract';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRecentTexts, loadAllowance } from '../allowances/allowances';
import { availableChannels } from '../channels/available-channels';
import { selectAudience } from '../delivery/audience';
import type { Part } from './parts';

const daysToResend = 7;

export function reasonNotToResend({ clock }: Context, parts: Part[]): string | undefined {
  const longAgo = minutesAgo(clock, daysToResend * 24 * 60);

  // A stop is final. Otherwise staff could undo the publisher's.
  if (parts.some(({ stoppedAt }) => stoppedAt)) return 'This message was stopped';
  if (parts.some(({ isWithdrawn }) => isWithdrawn)) return 'This bulletin has been withdrawn';
  if (parts.some(({ heldAt }) => heldAt)) return 'This message is held. Send it to the rest first.';
  if (parts.some(({ sentAt }) => sentAt < longAgo)) return 'This message is too old to send again';

  return undefined;
}

/** For each part and channel with any: those whose copy failed, and who can now be reached there. */
export async function listSendable(context: Context, parishId: string, parts: Part[]) {
  const sendable = [];

  for (const channel of await listUsableChannels(context, parishId)) {
    for (const part of parts) {
      const userIds = await findSendable(context, part, channel);
      if (userIds.length > 0) sendable.push({ part, channel, userIds });
    }
  }
  return sendable;
}

export async function countSendable(context: Context, parishId: string, parts: Part[]) {
  if (reasonNotToResend(context, parts)) return 0;

  const sendable = await listSendable(context, parishId, parts);
  return sendable.reduce((sum, { userIds }) => sum + userIds.length, 0);
}

async function findSendable({ db }: Context, part: Part, channel: Channel): Promise<string[]> {
  const failed = db
    .selectFrom('deliveries')
    .select('userId')
    .where((eb) => eb.and({ messageId: part.id, channel, state: 'failed' }))
    .where('failure', 'is distinct from', 'overtaken')
    .$narrowType<{ userId: string }>();

  const rows = await db
    .selectFrom(selectAudience(db, part).as('audience'))
    .select('userId')
    .where(channel, '=', true)
    .intersect(failed)
    .execute();

  return rows.map(({ userId }) => userId);
}

async function listUsableChannels(context: Context, parishId: string) {
  const { allowed } = await loadAllowance(context, parishId);
  const hasTextsLeft = (await countRecentTexts(context, parishId)) < allowed.texts;
  const available = availableChannels(context);

  return channels.filter((channel) => available[channel] && (channel !== 'sms' || hasTextsLeft));
}
