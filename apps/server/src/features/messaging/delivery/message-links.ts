// The link that ends a cut text, for someone who has no app in which to read the rest.
import { randomInt } from 'node:crypto';
import { messageLinkPath, messageLinkTokenLength } from '@parish/contract';
import { hashToken } from '../../../auth/tokens';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { Recipient } from './notice';

const lifetimeMinutes = 30 * 24 * 60;

/** No hyphen or underscore, which phones drop from the end of a link. Twelve make 71 bits. */
const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Makes a link for each recipient who is not signed in to the app. Resolves to the URLs by user id. */
export async function createMessageLinks(
  { db, clock, settings }: Context,
  messageId: string,
  recipients: Recipient[],
): Promise<Map<string, string>> {
  const sessions = await db
    .selectFrom('sessions')
    .select('userId')
    .where('userId', '=', anyOf(recipients.map(({ userId }) => userId)))
    .where('isOffice', '=', false)
    .where('expiresAt', '>', clock.now())
    .execute();

  const urls = new Map<string, string>();
  const rows = [];

  for (const { userId, to: phone } of recipients) {
    if (sessions.some((session) => session.userId === userId)) continue;

    const token = createShortToken();
    urls.set(userId, settings.PUBLIC_URL + messageLinkPath(token));
    rows.push({ tokenHash: hashToken(token), userId, phone, messageId, createdAt: clock.now() });
  }

  if (rows.length > 0) await db.insertInto('messageLinks').values(rows).execute();
  return urls;
}

/** A link works until it expires, or its person gives up the number to which it was sent. */
export function findMessageLink({ db, clock }: Context, token: string) {
  return db
    .selectFrom('messageLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['messageId', 'userId', 'messageLinks.phone', 'language'])
    .where('tokenHash', '=', hashToken(token))
    .where('messageLinks.createdAt', '>', minutesAgo(clock, lifetimeMinutes))
    .whereRef('messageLinks.phone', '=', 'users.phone')
    .executeTakeFirst();
}

export async function forgetOldMessageLinks({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('messageLinks')
    .where('createdAt', '<=', minutesAgo(clock, lifetimeMinutes))
    .execute();
}

function createShortToken(): string {
  const randomCharacter = () => alphabet.charAt(randomInt(alphabet.length));

  return Array.from({ length: messageLinkTokenLength }, randomCharacter).join('');
}
