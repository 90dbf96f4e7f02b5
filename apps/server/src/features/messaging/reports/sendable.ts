// Which of a message's failed copies "Send to those it missed" would send.
import { channels } from '@parish/contract';
import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { countRecentTexts, loadAllowance } from '../allowances/allowances';
import { availableChannels } from '../channels/available-channels';
import { selectAudience } from '../delivery/audience';
import type { Part } from './parts';

const daysToResend = 7;

export function reasonNotToResend({ clock }: Context, parts: Part[]): string | undefined {
  const longAgo = minutesAgo(clock, daysToResend * 24 * 60);

  // A stop is final. Otherwise staff could undo the publisher's.
  if (parts.some(({ stoppedAt }) => stoppedAt)) return 'This message was stopped';
  if (parts.some(({ heldAt }) => heldAt)) return 'This message is held. Send it to the rest first.';
  if (parts.some(({ sentAt }) => sentAt < longAgo)) return 'This message is too old to send again';

  return undefined;
}

/** For each part and channel, a condition on `deliveries`: it failed, and may now be sent. */
export async function listSendable(context: Context, parishId: string, parts: Part[]) {
  const { db } = context;
  const usable = await listUsableChannels(context, parishId);

  return parts.flatMap((part) =>
    usable.map((channel) => {
      const reachable = db
        .selectFrom(selectAudience(db, part).as('audience'))
        .select('userId')
        .where(channel, '=', true);

      const isSendable = sql<boolean>`message_id = ${part.id} and channel = ${channel}
        and state = 'failed' and failure is distinct from 'overtaken' and user_id in ${reachable}`;

      return { part, isSendable };
    }),
  );
}

export async function countSendable(context: Context, parishId: string, parts: Part[]) {
  if (reasonNotToResend(context, parts)) return 0;

  let count = 0;
  for (const { isSendable } of await listSendable(context, parishId, parts)) {
    count += await countRows(context.db.selectFrom('deliveries').where(isSendable));
  }
  return count;
}

async function listUsableChannels(context: Context, parishId: string) {
  const { allowed } = await loadAllowance(context, parishId);
  const hasTextsLeft = (await countRecentTexts(context, parishId)) < allowed.texts;
  const available = availableChannels(context);

  return channels.filter((channel) => available[channel] && (channel !== 'sms' || hasTextsLeft));
}
