import type { Audience } from '@parish/contract';
import type { Context } from '../../../context';

export interface LastText extends Audience {
  /** Undefined if it was the confirmation that their texts had begun. */
  message?: { title: string; body: string };
}

/** The last text that someone was sent in a parish's name. */
export async function findLastText({ db }: Context, userId: string): Promise<LastText | undefined> {
  const message = await db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['parishId', 'groupId', 'title', 'body', 'messages.sentAt'])
    .where('userId', '=', userId)
    .where('channel', '=', 'sms')
    .where('state', 'in', ['accepted', 'delivered'])
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

  const consent = await db
    .selectFrom('smsConsents')
    .select(['parishId', 'recordedAt'])
    .where((eb) => eb.and({ userId, consented: true }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

  const confirmation = consent && { parishId: consent.parishId, groupId: null };
  if (!message) return confirmation;

  const { parishId, groupId, sentAt } = message;
  const hasJoinedAnother = consent && consent.parishId !== parishId && consent.recordedAt > sentAt;

  return hasJoinedAnother ? confirmation : { parishId, groupId, message };
}
