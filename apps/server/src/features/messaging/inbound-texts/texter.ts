import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import type { SingleTextKind } from '../../../db/tables';
import { listSmsSubscriptions } from '../../people/accounts/sms-consents';
import { queueText } from '../../people/single-texts/queue-text';
import { wording } from './wording';

/** Whoever sent us a text. */
export interface Texter {
  phone: string;
  language: Language;
  /** Undefined for a number that is new to us. */
  userId: string | undefined;
}

export async function findTexter(
  { db }: Context,
  phone: string,
  languageOfText: Language | undefined,
): Promise<Texter> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('phone', '=', phone)
    .executeTakeFirst();

  return { phone, userId: user?.id, language: languageOfText ?? user?.language ?? 'en' };
}

/** The parishes whose texts they have on, for the whole parish or for a group. */
export async function listTextingParishIds(context: Context, { userId }: Texter) {
  const subscriptions = userId ? await listSmsSubscriptions(context, userId) : [];

  return [...new Set(subscriptions.map(({ parishId }) => parishId))];
}

export function replyTo(
  transaction: Context,
  { phone }: Texter,
  words: string,
  kind: SingleTextKind = 'reply',
): Promise<void> {
  return queueText(transaction, { kind, to: phone, body: `Parish Community: ${words}` });
}

/** For a text that we can neither obey nor pass on. */
export function hint(transaction: Context, texter: Texter): Promise<void> {
  return replyTo(transaction, texter, wording[texter.language].hint, 'hint');
}
